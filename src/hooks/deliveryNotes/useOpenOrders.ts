import { useEffect } from 'react';

import { flattenPages } from '@/services/core/pagination';
import { useGetOrdersInfiniteQuery } from '@/services/entities/orders';

/** Every order that waits for a delivery. `orders` is undefined until the last page has loaded. */
export function useOpenOrders() {
  const query = useGetOrdersInfiniteQuery({ status: 'open' });
  const { data, hasNextPage, isSuccess, isFetching, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && isSuccess && !isFetching) void fetchNextPage();
  }, [hasNextPage, isSuccess, isFetching, fetchNextPage]);

  return { query, orders: data && !hasNextPage ? flattenPages(data) : undefined };
}
