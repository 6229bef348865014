import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/services/core/api';
import { accessDenied, sessionExpired } from '@/services/core/events';

import { selectAccount, signedOut } from './sessionSlice';
import { deleteAccount, saveAccount, saveOpenWrites } from './sessionStorage';
import type { StartListening } from './types';

const ROLE_REFRESH_INTERVAL_MS = 5_000;

export function startSessionListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectAccount(state) !== selectAccount(previousState),
    async effect(_action, { getState }) {
      const account = selectAccount(getState());
      if (account) await saveAccount(account);
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.writes !== previousState.writes,
    effect: (_action, { getState }) => saveOpenWrites(getState().writes),
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    async effect(_action, { extra: { device, queryStorage } }) {
      await Promise.all([device.tokenStorage.deleteToken(), deleteAccount(), queryStorage.clear()]);
      device.sharing.deleteSharedFiles();
    },
  });

  startListening({
    actionCreator: accessDenied,
    async effect(_action, { dispatch, delay, subscribe, unsubscribe }) {
      unsubscribe();
      dispatch(api.util.invalidateTags(['Center']));
      await delay(ROLE_REFRESH_INTERVAL_MS);
      subscribe();
    },
  });
}
