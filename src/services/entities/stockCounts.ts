import type {
  CountFilter,
  CountLine,
  CountProduct,
  StockCount,
  StockCountCreate,
} from '@/models/stockCounts';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { cursorPagination, type Cursor, type Page } from '../core/pagination';
import { refreshProductsOnSuccess } from './products';

interface CountRequest {
  countId: string;
  idempotencyKey: string;
}

const stockCountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStockCounts: build.infiniteQuery<Page<StockCount>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/stock-counts', params: { cursor: pageParam } }),
      providesTags: ['StockCount'],
    }),
    getStockCount: build.query<StockCount, string>({
      query: (countId) => `/stock-counts/${countId}`,
      providesTags: ['StockCount', 'Batch'],
    }),
    getCountProducts: build.infiniteQuery<
      Page<CountProduct>,
      { countId: string; filter?: CountFilter; search?: string },
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { countId, ...params }, pageParam }) => ({
        url: `/stock-counts/${countId}/products`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ['StockCount', 'Batch'],
    }),
    /** Null if the count does not cover the product. */
    getCountProduct: build.query<CountProduct | null, { countId: string; productId: string }>({
      query: ({ countId, productId }) => ({
        url: `/stock-counts/${countId}/products`,
        params: { product_id: productId },
      }),
      transformResponse: (page: Page<CountProduct>) => page.items[0] ?? null,
      // The form starts from the stock of this moment.
      keepUnusedDataFor: 0,
    }),
    startStockCount: build.mutation<StockCount, IdempotentRequest<StockCountCreate>>({
      query: (request) => ({ url: '/stock-counts', method: 'POST', ...request }),
      invalidatesTags: ['StockCount'],
    }),
    recordCountLines: build.mutation<StockCount, CountRequest & { lines: CountLine[] }>({
      query: ({ countId, lines, idempotencyKey }) => ({
        url: `/stock-counts/${countId}/lines`,
        method: 'POST',
        body: { lines },
        idempotencyKey,
      }),
      invalidatesTags: ['StockCount'],
    }),
    postStockCount: build.mutation<StockCount, CountRequest>({
      query: ({ countId, idempotencyKey }) => ({
        url: `/stock-counts/${countId}/post`,
        method: 'POST',
        idempotencyKey,
      }),
      invalidatesTags: ['StockCount'],
      onQueryStarted: refreshProductsOnSuccess(() => null),
    }),
    cancelStockCount: build.mutation<StockCount, CountRequest>({
      query: ({ countId, idempotencyKey }) => ({
        url: `/stock-counts/${countId}/cancel`,
        method: 'POST',
        idempotencyKey,
      }),
      invalidatesTags: ['StockCount'],
    }),
  }),
});

export const {
  useGetStockCountsInfiniteQuery,
  useGetStockCountQuery,
  useGetCountProductsInfiniteQuery,
  useGetCountProductQuery,
  useStartStockCountMutation,
  useRecordCountLinesMutation,
  usePostStockCountMutation,
  useCancelStockCountMutation,
} = stockCountsApi;
