import type {
  LotTrace,
  Recall,
  RecallCoverage,
  RecallRequest,
  RecallSummary,
  TracedMovement,
} from '@/models/recalls';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { type Cursor, cursorPagination, type Page } from '../core/pagination';
import { refreshProductsOnSuccess } from './products';

/** A trace spans centers, so its recalls may belong to another center than the active one. */
export interface RecallAddress {
  recallId: string;
  centerId?: string;
}

const refreshRecalledProducts = refreshProductsOnSuccess(({ covered, uncovered }: Recall) =>
  [...covered, ...uncovered.flatMap(({ target }) => target ?? [])].map(
    (target) => target.product_id,
  ),
);

const recallsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLotTrace: build.query<LotTrace, string>({
      query: (lot) => ({ url: '/lot-trace', params: { lot } }),
      providesTags: ['Movement', 'Recall'],
    }),
    getTracedMovements: build.infiniteQuery<Page<TracedMovement>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: lot, pageParam }) => ({
        url: '/lot-trace/movements',
        params: { lot, cursor: pageParam },
      }),
      providesTags: ['Movement', 'Recall'],
    }),
    getRecalls: build.infiniteQuery<Page<RecallSummary>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/recalls', params: { cursor: pageParam } }),
      providesTags: ['Recall'],
    }),
    getRecall: build.query<Recall, RecallAddress>({
      query: ({ recallId, centerId }) => ({ url: `/recalls/${recallId}`, centerId }),
      providesTags: ['Recall'],
    }),
    previewRecall: build.query<RecallCoverage, { body: RecallRequest; centerId: string }>({
      query: (request) => ({ url: '/recalls/preview', method: 'POST', ...request }),
      keepUnusedDataFor: 0,
    }),
    createRecall: build.mutation<Recall, IdempotentRequest<RecallRequest> & { centerId: string }>({
      query: (request) => ({ url: '/recalls', method: 'POST', ...request }),
      invalidatesTags: ['Recall', 'Transfer'],
      onQueryStarted: refreshRecalledProducts,
    }),
    liftRecall: build.mutation<Recall, RecallAddress & { idempotencyKey: string }>({
      query: ({ recallId, ...request }) => ({
        url: `/recalls/${recallId}/lift`,
        method: 'POST',
        ...request,
      }),
      invalidatesTags: ['Recall', 'Transfer'],
      onQueryStarted: refreshRecalledProducts,
    }),
  }),
});

export const {
  useGetLotTraceQuery,
  useGetTracedMovementsInfiniteQuery,
  useGetRecallsInfiniteQuery,
  useGetRecallQuery,
  usePreviewRecallQuery,
  useCreateRecallMutation,
  useLiftRecallMutation,
} = recallsApi;
