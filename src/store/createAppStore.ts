import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from '@/services/core/api';
import { createHttpClient, type RequestContext } from '@/services/core/httpClient';
import type { AppDependencies } from '@/services/dependencies';

import { startCacheListeners } from './cacheListeners';
import { startConnectionListeners } from './connectionListeners';
import { QueryStorage } from './QueryStorage';
import { rootReducer } from './rootReducer';
import { startSessionListeners } from './sessionListeners';
import type { AppDispatch, RootState, StoreContext } from './types';

export function createAppStore(dependencies: AppDependencies) {
  function getRequestContext(): RequestContext {
    const { session, connection } = store.getState();
    return {
      token: session.token,
      centerId: session.account?.activeCenterId ?? null,
      isDeviceConnected: connection.isDeviceConnected,
    };
  }

  const context: StoreContext = {
    httpClient: createHttpClient(dependencies, getRequestContext),
    getRequestContext,
    device: dependencies.device,
    queryStorage: new QueryStorage(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({
    extra: context,
  });
  startSessionListeners(listeners.startListening);
  startConnectionListeners(listeners.startListening);
  startCacheListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks would traverse the whole product list on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}
