import { isRejectedWithValue } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { api } from '@/services/core/api';
import { isConnectionError, toApiError } from '@/services/core/apiError';

import { storedDataShown } from './connectionSlice';
import { selectCacheScope } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

/** Gives each query that has no data, and failed for lack of a connection, its stored result. */
function restoreFailedQueries(): AppThunk {
  return (dispatch, getState, { queryStorage }) => {
    const state = getState();
    for (const [cacheKey, query] of Object.entries(state.api.queries)) {
      if (query?.status !== QueryStatus.rejected || query.data !== undefined) continue;
      if (!isConnectionError(toApiError(query.error))) continue;
      const stored = queryStorage.get(`${selectCacheScope(state)}/${cacheKey}`);
      if (!stored) continue;

      // Endpoints are injected, so `api` has no type for their names and arguments.
      const endpointName = query.endpointName as never;
      const replaceData = { op: 'replace' as const, path: [], value: stored.data };
      dispatch(api.util.patchQueryData(endpointName, query.originalArgs as never, [replaceData]));
      dispatch(storedDataShown({ timestamp: stored.timestamp }));
    }
  };
}

/**
 * Copies every query result to storage, keyed by user and center. A stored result is shown only
 * when the server cannot be reached, so no form starts from outdated values while online.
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
        if (query?.status === QueryStatus.fulfilled && query !== previousQueries[cacheKey]) {
          queryStorage.set(`${scope}/${cacheKey}`, query.data);
        }
      }
    },
  });

  startListening({
    matcher: isRejectedWithValue(),
    effect(_action, { dispatch }) {
      dispatch(restoreFailedQueries());
    },
  });
}
