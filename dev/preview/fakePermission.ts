import type { PermissionStatus } from '@/services/device/types';

/** A permission whose initial status is a query parameter of the page, such as `?camera=denied`. */
export function createFakePermission(parameterName: string) {
  let status = (new URLSearchParams(location.search).get(parameterName) ??
    'granted') as PermissionStatus;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
  };
}
