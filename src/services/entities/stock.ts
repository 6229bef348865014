import type {
  DiscardRequest,
  Lot,
  LotCorrectionRequest,
  Movement,
  MovementFilter,
  Operation,
  ReversalRequest,
  User,
} from '@/models/stock';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { cursorPagination, fetchAllPages, type Cursor, type Page } from '../core/pagination';
import { refreshProductsOnSuccess } from './products';

const RECENT_MOVEMENT_COUNT = 6;

/** The `onQueryStarted` of every mutation that returns an operation. */
export const refreshOperationProducts = refreshProductsOnSuccess((operation: Operation) =>
  operation.movements.map((movement) => movement.product_id),
);

const stockApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** One row per lot and expiry, in FEFO order. */
    getProductLots: build.query<Lot[], string>({
      queryFn: (productId, _queryApi, _options, sendRequest) =>
        fetchAllPages<Lot>(sendRequest, { url: '/lots', params: { product_id: productId } }),
      providesTags: ['Batch'],
    }),
    getRecentMovements: build.query<Page<Movement>, string>({
      query: (productId) => ({
        url: '/movements',
        params: { product_id: productId, limit: RECENT_MOVEMENT_COUNT },
      }),
      providesTags: ['Movement'],
    }),
    getMovements: build.infiniteQuery<Page<Movement>, MovementFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/movements',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Movement'],
    }),
    getUsers: build.query<User[], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<User>(sendRequest, { url: '/users' }),
    }),
    reverseOperation: build.mutation<Operation, IdempotentRequest<ReversalRequest>>({
      query: (request) => ({ url: '/movements/reversal', method: 'POST', ...request }),
      onQueryStarted: refreshOperationProducts,
    }),
    discardStock: build.mutation<Operation, IdempotentRequest<DiscardRequest>>({
      query: (request) => ({ url: '/movements/discard', method: 'POST', ...request }),
      onQueryStarted: refreshOperationProducts,
    }),
    correctLot: build.mutation<Operation, IdempotentRequest<LotCorrectionRequest>>({
      query: (request) => ({ url: '/movements/lot-correction', method: 'POST', ...request }),
      onQueryStarted: refreshOperationProducts,
    }),
  }),
});

export const {
  useGetProductLotsQuery,
  useGetRecentMovementsQuery,
  useGetMovementsInfiniteQuery,
  useGetUsersQuery,
  useReverseOperationMutation,
  useDiscardStockMutation,
  useCorrectLotMutation,
} = stockApi;
