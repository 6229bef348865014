import { useDevice } from '@/services/dependencies';
import type { PermissionStatus } from '@/services/device/types';
import { useGetPushPermissionQuery, useRegisterDeviceMutation } from '@/services/entities/push';

export type PushStatus = PermissionStatus | 'unavailable' | 'unregistered';

/** Whether this phone receives pushes. `status` is undefined until the permission is read. */
export function usePushStatus() {
  const { push } = useDevice();
  const { data: permission, refetch: refreshPermission } = useGetPushPermissionQuery();
  const [registerDevice, registration] = useRegisterDeviceMutation({ fixedCacheKey: 'device' });

  function getStatus(): PushStatus | undefined {
    if (!push.isAvailable) return 'unavailable';
    return permission === 'granted' && registration.isError ? 'unregistered' : permission;
  }

  async function requestPermission() {
    await push.requestPermission();
    await refreshPermission();
  }

  return {
    status: getStatus(),
    isPermitted: push.isAvailable && permission === 'granted',
    requestPermission,
    refreshPermission,
    registerDevice,
  };
}
