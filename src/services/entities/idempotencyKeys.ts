import type { ResponseBody } from '@/models/api';

import { api } from '../core/api';

export const idempotencyKeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, because the answer must never come from a cache. */
    lookUpIdempotencyKey: build.mutation<ResponseBody<'/idempotency-keys/{key}', 'get'>, string>({
      query: (key) => `/idempotency-keys/${key}`,
    }),
  }),
});
