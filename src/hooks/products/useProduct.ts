import { toApiError } from '@/services/core/apiError';
import { productsApi, refreshProducts, useGetProductQuery } from '@/services/entities/products';
import { useAppDispatch } from '@/store/hooks';

/** Loads one product. Until the server answers, and offline, it comes from the cached list. */
export function useProduct(productId: string) {
  const dispatch = useAppDispatch();
  const query = useGetProductQuery(productId);
  const { listedProduct } = productsApi.endpoints.getProducts.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ listedProduct: data?.find(({ id }) => id === productId) }),
  });
  const isDeleted = query.isError && toApiError(query.error).status === 404;
  const product = query.isError
    ? (listedProduct ?? query.currentData)
    : (query.currentData ?? listedProduct);

  function refresh() {
    dispatch(refreshProducts([productId]));
    return query.refetch();
  }

  return { product: isDeleted ? undefined : product, isDeleted, query, refresh };
}
