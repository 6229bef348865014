import { api, TAG_TYPES } from '@/services/core/api';
import { idempotencyKeysApi } from '@/services/entities/idempotencyKeys';

import { selectCacheScope } from './sessionSlice';
import type { AppThunk } from './types';
import { type OpenWrite, writeResolved } from './writesSlice';

/**
 * Asks the server about the unanswered writes of the active center. Resolves to the first that it
 * did apply, if any. Rejects with an `ApiError` if a lookup fails.
 */
export function findAppliedWrite(): AppThunk<Promise<OpenWrite | undefined>> {
  return async (dispatch, getState) => {
    const scope = selectCacheScope(getState());
    const writes = getState().writes.filter((write) => write.scope === scope && !write.isPending);
    for (const write of writes) {
      const { is_used } = await dispatch(
        idempotencyKeysApi.endpoints.lookUpIdempotencyKey.initiate(write.idempotencyKey, {
          track: false,
        }),
      ).unwrap();
      dispatch(writeResolved(write.idempotencyKey));
      if (is_used) {
        dispatch(api.util.invalidateTags([...TAG_TYPES]));
        return write;
      }
    }
    return undefined;
  };
}
