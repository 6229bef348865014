import type { ProductLot } from '@/models/stock';
import { lotIndexApi } from '@/services/entities/lotIndex';
import { useGetProductLotsQuery } from '@/services/entities/stock';

/** Loads the lots of one product. Until the server answers, and offline, they come from the index. */
export function useProductLots(productId: string) {
  const query = useGetProductLotsQuery(productId);
  const { data: index } = lotIndexApi.endpoints.getLotIndex.useQueryState();
  const indexedLots = index && (index[productId] ?? []);
  const lots: ProductLot[] | undefined = query.isError
    ? (indexedLots ?? query.currentData)
    : (query.currentData ?? indexedLots);
  return { lots, query };
}
