import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import type { CountFilter, StockCount } from '@/models/stockCounts';
import { flattenPages } from '@/services/core/pagination';
import { useGetCountProductsInfiniteQuery } from '@/services/entities/stockCounts';

/** The list of a count. It shows what is left to count, and the result once nothing is. */
export function useCountProducts(count: StockCount) {
  const [chosenFilter, setFilter] = useState<CountFilter | null>(null);
  const [search, setSearch] = useState('');
  const searchTerm = useDebouncedValue(search.trim());

  const isComplete = count.counted_product_count === count.product_count;
  const filter = chosenFilter ?? (isComplete || count.status !== 'open' ? 'counted' : 'uncounted');
  const query = useGetCountProductsInfiniteQuery(
    searchTerm ? { countId: count.id, search: searchTerm } : { countId: count.id, filter },
  );
  const pages = searchTerm ? query.data : query.currentData;

  return {
    query,
    products: pages && flattenPages(pages),
    filter,
    setFilter,
    search,
    setSearch,
    isSearching: searchTerm !== '',
    isReviewing: isComplete || filter === 'differences',
  };
}
