import { useCallback, useEffect, useRef } from 'react';

import { useIsForeground } from '@/hooks/core/useIsForeground';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { api, TAG_TYPES } from '@/services/core/api';
import { accessDenied } from '@/services/core/events';
import { LiveConnection } from '@/services/core/LiveConnection';
import { useDependencies } from '@/services/dependencies';
import { applyLiveChange } from '@/services/entities/liveChanges';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveCenter, selectToken } from '@/store/sessionSlice';

/** Keeps the queries of the active center current while the app is in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { apiUrl, createWebSocket } = useDependencies();
  const token = useAppSelector(selectToken);
  const centerId = useAppSelector((state) => selectActiveCenter(state)?.id);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const wasForeground = useRef(isForeground);

  const refetchQueries = useCallback(() => {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
  }, [dispatch]);

  // Going online needs no refetch here, because the store does that.
  useEffect(() => {
    if (isForeground && !wasForeground.current && isOnline) refetchQueries();
    wasForeground.current = isForeground;
  }, [isForeground, isOnline, refetchQueries]);

  useEffect(() => {
    if (!token || !centerId || !isOnline || !isForeground) return;
    const connection = new LiveConnection({
      apiUrl,
      token,
      centerId,
      createWebSocket,
      onChange: (change) => dispatch(applyLiveChange(change)),
      onResume: refetchQueries,
      onAccessDenied: () => dispatch(accessDenied()),
    });
    connection.open();
    return () => connection.close();
  }, [apiUrl, centerId, createWebSocket, dispatch, isForeground, isOnline, refetchQueries, token]);
}
