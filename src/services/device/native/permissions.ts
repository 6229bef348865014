import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus({ status }: PermissionResponse): PermissionStatus {
  return `${status}`;
}
