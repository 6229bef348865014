import { alertsApi } from '@/services/entities/alerts';
import { lotIndexApi } from '@/services/entities/lotIndex';
import { productsApi } from '@/services/entities/products';
import { useAppSelector } from '@/store/hooks';
import { selectActiveCenter } from '@/store/sessionSlice';

/** Keeps products, lots and alerts cached, so that they show offline without an earlier visit. */
export function useOfflinePrefetch(): void {
  const skip = useAppSelector((state) => selectActiveCenter(state) === undefined);
  productsApi.endpoints.getProducts.useQuerySubscription(undefined, { skip });
  lotIndexApi.endpoints.getLotIndex.useQuerySubscription(undefined, { skip });
  alertsApi.endpoints.getAlerts.useInfiniteQuerySubscription({}, { skip });
}
