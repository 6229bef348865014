import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/services/dependencies';
import type { PermissionStatus } from '@/services/device/types';

/** Asks for the camera, and follows a change made in the system settings. Null while asking. */
export function useCameraPermission(): PermissionStatus | null {
  const { camera } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera
      .getPermission()
      .then((current) => (current === 'undetermined' ? camera.requestPermission() : current))
      .then(setStatus);

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [camera]);

  return status;
}
