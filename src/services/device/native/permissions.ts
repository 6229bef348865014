import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus({ status }: PermissionResponse): PermissionStatus {
  return `${status}`;
}

/** Android 13 reports the notification permission as denied before its first prompt. */
export function toPromptableStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
