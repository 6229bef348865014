import { useEffect } from 'react';

import { useDevice } from '@/services/dependencies';
import { deviceConnectionChanged } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionStatus } from '@/store/sessionSlice';
import { restoreSession } from '@/store/sessionThunks';

/** Restores the stored session behind the splash screen. Returns true once that is done. */
export function useAppStartup(): boolean {
  const dispatch = useAppDispatch();
  const { connectivity, system } = useDevice();
  const isReady = useAppSelector((state) => selectSessionStatus(state) !== 'restoring');

  useEffect(() => {
    void dispatch(restoreSession());
    return connectivity.subscribe((isConnected) => dispatch(deviceConnectionChanged(isConnected)));
  }, [connectivity, dispatch]);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return isReady;
}
