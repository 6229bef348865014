import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus({ status }: PermissionResponse): PermissionStatus {
  return `${status}`;
}

/**
 * Android reports a permission as denied although it can still prompt: before the first prompt for
 * notifications, and after an "Only this time" grant has ended.
 */
export function toPromptableStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
