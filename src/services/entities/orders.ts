import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type {
  DraftsBySupplier,
  Order,
  OrderCreate,
  OrderDetail,
  OrderFilter,
  OrderSend,
  OrderSuggestion,
  OrderUpdate,
  ProductAddition,
} from '@/models/orders';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { type Cursor, cursorPagination, fetchAllPages, type Page } from '../core/pagination';
import { refreshProductsOnSuccess } from './products';

/** Sending, cancelling and closing change what is on order for the order's products. */
const refreshOrderedProducts = refreshProductsOnSuccess((order: OrderDetail) =>
  order.lines.map((line) => line.product_id),
);

interface OrderLifecycle {
  dispatch: ThunkDispatch<{ api: ReturnType<typeof api.reducer> }, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: OrderDetail }>;
}

/** Shows the order that a write returned, so that the next screen does not open on the old one. */
async function cacheReturnedOrder(
  _request: unknown,
  { dispatch, queryFulfilled }: OrderLifecycle,
): Promise<void> {
  const response = await queryFulfilled.catch(() => null);
  if (!response) return;
  dispatch(ordersApi.util.updateQueryData('getOrder', response.data.id, () => response.data));
}

async function applyStatusChange(request: unknown, lifecycle: OrderLifecycle): Promise<void> {
  await Promise.all([
    cacheReturnedOrder(request, lifecycle),
    refreshOrderedProducts(request, lifecycle),
  ]);
}

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: build.infiniteQuery<Page<Order>, { status?: OrderFilter }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/orders',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Order'],
    }),
    getOrder: build.query<OrderDetail, string>({
      query: (orderId) => `/orders/${orderId}`,
      // The response includes the supplier, the notes and each product's stock.
      providesTags: ['Order', 'Supplier', 'DeliveryNote', 'Batch'],
    }),
    getOrderSuggestions: build.query<OrderSuggestion[], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<OrderSuggestion>(sendRequest, { url: '/orders/suggestions' }),
      keepUnusedDataFor: 0,
    }),
    getProductSuggestion: build.query<OrderSuggestion, string>({
      query: (productId) => `/orders/suggestions/${productId}`,
      keepUnusedDataFor: 0,
    }),
    createOrder: build.mutation<OrderDetail, IdempotentRequest<OrderCreate>>({
      query: (request) => ({ url: '/orders', method: 'POST', ...request }),
      invalidatesTags: ['Order'],
    }),
    updateOrder: build.mutation<OrderDetail, { orderId: string; body: OrderUpdate }>({
      query: ({ orderId, body }) => ({ url: `/orders/${orderId}`, method: 'PATCH', body }),
      invalidatesTags: ['Order'],
      onQueryStarted: cacheReturnedOrder,
    }),
    deleteOrder: build.mutation<null, string>({
      query: (orderId) => ({ url: `/orders/${orderId}`, method: 'DELETE' }),
      invalidatesTags: ['Order'],
    }),
    addProductToOrder: build.mutation<OrderDetail, IdempotentRequest<ProductAddition>>({
      query: (request) => ({ url: '/orders/add-product', method: 'POST', ...request }),
      invalidatesTags: ['Order'],
    }),
    draftOrdersBySupplier: build.mutation<DraftsBySupplier, { idempotencyKey: string }>({
      query: (request) => ({ url: '/orders/draft-by-supplier', method: 'POST', ...request }),
      invalidatesTags: ['Order'],
    }),
    sendOrder: build.mutation<OrderDetail, { orderId: string; body: OrderSend }>({
      query: ({ orderId, body }) => ({ url: `/orders/${orderId}/send`, method: 'POST', body }),
      invalidatesTags: ['Order'],
      onQueryStarted: applyStatusChange,
    }),
    resendOrderEmail: build.mutation<OrderDetail, { orderId: string; idempotencyKey: string }>({
      query: ({ orderId, idempotencyKey }) => ({
        url: `/orders/${orderId}/resend`,
        method: 'POST',
        idempotencyKey,
      }),
      invalidatesTags: ['Order'],
    }),
    endOrder: build.mutation<OrderDetail, { orderId: string; action: 'cancel' | 'close' }>({
      query: ({ orderId, action }) => ({ url: `/orders/${orderId}/${action}`, method: 'POST' }),
      invalidatesTags: ['Order'],
      onQueryStarted: applyStatusChange,
    }),
  }),
});

export const {
  useGetOrdersInfiniteQuery,
  useGetOrderQuery,
  useLazyGetOrderSuggestionsQuery,
  useGetProductSuggestionQuery,
  useLazyGetProductSuggestionQuery,
  useCreateOrderMutation,
  useUpdateOrderMutation,
  useDeleteOrderMutation,
  useAddProductToOrderMutation,
  useDraftOrdersBySupplierMutation,
  useSendOrderMutation,
  useResendOrderEmailMutation,
  useEndOrderMutation,
} = ordersApi;
