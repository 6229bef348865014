import type {
  Transfer,
  TransferConfirmationRequest,
  TransferDestination,
  TransferFilter,
  TransferRequest,
  TransferSummary,
} from '@/models/transfers';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { type Cursor, cursorPagination, fetchAllPages, type Page } from '../core/pagination';
import { refreshProductsOnSuccess } from './products';

const refreshSentProducts = refreshProductsOnSuccess((transfer: Transfer) =>
  transfer.lines.map((line) => line.product_id),
);

const transfersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTransfers: build.infiniteQuery<Page<TransferSummary>, TransferFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/transfers',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Transfer'],
    }),
    getTransfer: build.query<Transfer, string>({
      query: (transferId) => `/transfers/${transferId}`,
      providesTags: ['Transfer'],
    }),
    getTransferDestinations: build.query<TransferDestination[], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<TransferDestination>(sendRequest, { url: '/transfers/destinations' }),
      providesTags: ['Center'],
    }),
    sendTransfer: build.mutation<Transfer, IdempotentRequest<TransferRequest>>({
      query: (request) => ({ url: '/transfers', method: 'POST', ...request }),
      invalidatesTags: ['Transfer'],
      onQueryStarted: refreshSentProducts,
    }),
    /** The response names only the sender's products, so the caller refreshes the receiver's. */
    confirmTransfer: build.mutation<
      Transfer,
      IdempotentRequest<TransferConfirmationRequest> & { transferId: string }
    >({
      query: ({ transferId, ...request }) => ({
        url: `/transfers/${transferId}/confirm`,
        method: 'POST',
        ...request,
      }),
      invalidatesTags: ['Transfer', 'Recall'],
    }),
    cancelTransfer: build.mutation<Transfer, { transferId: string; idempotencyKey: string }>({
      query: ({ transferId, idempotencyKey }) => ({
        url: `/transfers/${transferId}/cancel`,
        method: 'POST',
        idempotencyKey,
      }),
      invalidatesTags: ['Transfer', 'Recall'],
      onQueryStarted: refreshSentProducts,
    }),
  }),
});

export const {
  useGetTransfersInfiniteQuery,
  useGetTransferQuery,
  useGetTransferDestinationsQuery,
  useSendTransferMutation,
  useConfirmTransferMutation,
  useCancelTransferMutation,
} = transfersApi;
