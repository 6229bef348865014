import { useDeferredValue, useMemo, useState } from 'react';

import { useGetProductsQuery } from '@/services/entities/products';
import { searchProducts } from '@/utils/productSearch';

/** Searches the cached product list. `matches` is undefined until the list has loaded. */
export function useProductSearch() {
  const query = useGetProductsQuery();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const products = query.data;
  const matches = useMemo(
    () => products && searchProducts(products, deferredSearch),
    [products, deferredSearch],
  );
  return { query, search, setSearch, matches };
}
