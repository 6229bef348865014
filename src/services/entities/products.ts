import { original } from '@reduxjs/toolkit';

import type { Product, ProductCreate, ProductUpdate } from '@/models/products';
import { sortProducts } from '@/utils/productSearch';

import { api, type TagType } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { fetchAllPages, type Page } from '../core/pagination';
import { LatestRequests } from './LatestRequests';
import { patchLotIndex, type ApiThunk } from './lotIndex';

/** The limit of the `ids` parameter of `GET /products`. */
const MAX_ID_COUNT = 100;

/** What else depends on a product's stock, name or levels. */
const DEPENDENT_TAGS: TagType[] = ['Batch', 'Movement', 'Alert', 'Dashboard', 'Forecast'];

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The whole list, which the app searches and filters itself, offline too. */
    getProducts: build.query<Product[], void>({
      async queryFn(_argument, _queryApi, _options, sendRequest) {
        const result = await fetchAllPages<Product>(sendRequest, { url: '/products' });
        return 'data' in result ? { data: sortProducts(result.data) } : result;
      },
      providesTags: [{ type: 'Product', id: 'LIST' }],
    }),
    getProduct: build.query<Product, string>({
      query: (productId) => `/products/${productId}`,
      providesTags: (_product, _error, id) => [{ type: 'Product', id }],
    }),
    /** A mutation, because its result is merged into `getProducts` and not cached on its own. */
    fetchProductsByIds: build.mutation<Page<Product>, string[]>({
      query: (ids) => ({ url: '/products', params: { ids, limit: MAX_ID_COUNT } }),
    }),
    createProduct: build.mutation<Product, IdempotentRequest<ProductCreate>>({
      query: (request) => ({ url: '/products', method: 'POST', ...request }),
      onQueryStarted: refreshProductsOnSuccess((product: Product) => [product.id]),
    }),
    updateProduct: build.mutation<Product, { productId: string; body: ProductUpdate }>({
      query: ({ productId, body }) => ({ url: `/products/${productId}`, method: 'PATCH', body }),
      onQueryStarted: refreshProductsOnSuccess((product: Product) => [product.id]),
    }),
    deleteProduct: build.mutation<string, string>({
      query: (productId) => ({ url: `/products/${productId}`, method: 'DELETE' }),
      transformResponse: (_response, _meta, productId) => productId,
      onQueryStarted: refreshProductsOnSuccess((productId: string) => [productId]),
    }),
  }),
});

export const {
  useGetProductsQuery,
  useGetProductQuery,
  useLazyGetProductQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
} = productsApi;

const latestRequests = new LatestRequests();

function patchProductList(productIds: string[]): ApiThunk {
  return async (dispatch) => {
    // A download that is in progress may have read these products before they changed.
    await dispatch(productsApi.util.getRunningQueryThunk('getProducts', undefined));

    const request = dispatch(
      productsApi.endpoints.fetchProductsByIds.initiate(productIds, { track: false }),
    );
    latestRequests.track(request.requestId, productIds);
    const { data: page } = await request;
    if (!page) {
      dispatch(api.util.invalidateTags([{ type: 'Product', id: 'LIST' }]));
      return;
    }

    const changedIds = new Set(latestRequests.filterCurrent(request.requestId, productIds));
    dispatch(
      productsApi.util.updateQueryData('getProducts', undefined, (draft) =>
        sortProducts([
          ...(original(draft) ?? []).filter((product) => !changedIds.has(product.id)),
          ...page.items.filter((product) => changedIds.has(product.id)),
        ]),
      ),
    );
  };
}

/**
 * Reloads the given products and everything that depends on them, without downloading the whole
 * list. Null stands for all products.
 */
export function refreshProducts(productIds: string[] | null): ApiThunk {
  return (dispatch) => {
    const ids = [...new Set(productIds)];
    if (productIds === null || ids.length > MAX_ID_COUNT) {
      dispatch(api.util.invalidateTags(['Product', ...DEPENDENT_TAGS]));
    } else if (ids.length > 0) {
      const productTags = ids.map((id) => ({ type: 'Product' as const, id }));
      dispatch(api.util.invalidateTags([...productTags, ...DEPENDENT_TAGS]));
      dispatch(patchProductList(ids));
      dispatch(patchLotIndex(ids));
    }
  };
}

/** Builds the `onQueryStarted` of a mutation that changes the products that `getIds` returns. */
export function refreshProductsOnSuccess<Result>(getIds: (result: Result) => string[] | null) {
  return async (
    _argument: unknown,
    {
      dispatch,
      queryFulfilled,
    }: { dispatch: (thunk: ApiThunk) => void; queryFulfilled: Promise<{ data: Result }> },
  ): Promise<void> => {
    // The caller of the mutation reports a failure.
    const response = await queryFulfilled.catch(() => null);
    if (response) dispatch(refreshProducts(getIds(response.data)));
  };
}
