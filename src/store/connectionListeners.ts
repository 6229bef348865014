import { isAnyOf } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { api } from '@/services/core/api';
import { connectionFailed } from '@/services/core/events';

import { selectIsOnline, serverChecked } from './connectionSlice';
import { signedIn } from './sessionSlice';
import type { StartListening } from './types';

const HEALTH_CHECK_INTERVAL_MS = 2_000;
const HEALTH_CHECK_TIMEOUT_MS = 5_000;

function checkServerHealth(httpClient: AxiosInstance): Promise<boolean> {
  return httpClient.get('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

export function startConnectionListeners(startListening: StartListening) {
  startListening({
    // At start-up the check detects a silent server before the first query times out.
    matcher: isAnyOf(connectionFailed, signedIn),
    async effect(_action, { dispatch, delay, subscribe, unsubscribe, extra }) {
      unsubscribe();
      let isReachable = false;
      while (!isReachable) {
        await delay(HEALTH_CHECK_INTERVAL_MS);
        isReachable = await checkServerHealth(extra.httpClient);
        dispatch(serverChecked({ isReachable }));
      }
      subscribe();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect(_action, { dispatch }) {
      dispatch(api.internalActions.onOnline());
    },
  });
}
