import { isPending } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { api } from '@/services/core/api';
import { isConnectionError, toApiError } from '@/services/core/apiError';
import { productsApi } from '@/services/entities/products';

import { selectIsOnline, storedDataShown } from './connectionSlice';
import { selectCacheScope } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

/**
 * The lists that a cold start shows first. Only the product editor can start from one of them, and
 * the server refuses its save if the product has changed.
 */
const START_UP_ENDPOINT_NAMES = [
  'getDashboard',
  'getAlerts',
  'getProducts',
  'getOrders',
  'getDeliveryNotes',
];

/** Gives a query that has no data its stored result, unless the server has refused the query. */
function restoreQuery(cacheKey: string): AppThunk {
  return (dispatch, getState, { queryStorage }) => {
    const state = getState();
    const query = state.api.queries[cacheKey];
    if (!query || query.data !== undefined) return;
    if (query.error && !isConnectionError(toApiError(query.error))) return;
    const stored = queryStorage.get(`${selectCacheScope(state)}/${cacheKey}`);
    if (!stored) return;

    // Endpoints are injected, so `api` has no type for their names and arguments.
    const endpointName = query.endpointName as never;
    const replaceData = { op: 'replace' as const, path: [], value: stored.data };
    dispatch(api.util.patchQueryData(endpointName, query.originalArgs as never, [replaceData]));
    dispatch(storedDataShown({ timestamp: stored.timestamp }));
  };
}

/**
 * Copies every query result to storage, keyed by user and center. Online, only the start-up lists
 * show their stored result while they load, so that no document is edited from an old copy.
 */
export function startCacheListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCacheScope(state) !== selectCacheScope(previousState),
    effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect(_action, { getState, getOriginalState, extra: { queryStorage } }) {
      const scope = selectCacheScope(getState());
      if (scope === null) return;
      const previousQueries = getOriginalState().api.queries;
      for (const [cacheKey, query] of Object.entries(getState().api.queries)) {
        if (query?.status !== QueryStatus.fulfilled || query === previousQueries[cacheKey])
          continue;
        const key = `${scope}/${cacheKey}`;
        queryStorage.set(key, query.data);
        if (query.endpointName === productsApi.endpoints.getProducts.name) queryStorage.pin(key);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsOnline(state) &&
      (selectIsOnline(previousState) || state.api.queries !== previousState.api.queries),
    effect(_action, { dispatch, getState }) {
      Object.keys(getState().api.queries).forEach((cacheKey) => dispatch(restoreQuery(cacheKey)));
    },
  });

  startListening({
    predicate: (action) => isPending(action),
    effect(_action, { dispatch, getState }) {
      for (const [cacheKey, query] of Object.entries(getState().api.queries)) {
        const isLoading = query?.status === QueryStatus.pending;
        if (isLoading && START_UP_ENDPOINT_NAMES.includes(query.endpointName))
          dispatch(restoreQuery(cacheKey));
      }
    },
  });
}
