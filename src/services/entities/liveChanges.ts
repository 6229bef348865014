import type { LiveChange } from '@/models/live';

import { api, TAG_TYPES, type TagType } from '../core/api';
import { refreshProducts } from './products';

/** The queries that show each resource, besides those that `refreshProducts` reloads. */
const RESOURCE_TAGS: Record<LiveChange['resource'], readonly TagType[]> = {
  centers: TAG_TYPES,
  delivery_notes: ['DeliveryNote', 'Order', 'Dashboard'],
  orders: ['Order', 'Alert', 'Dashboard'],
  products: [],
  recalls: ['Recall'],
  stock: ['Recall'],
  stock_counts: ['StockCount'],
  suppliers: ['Supplier', 'Order', 'DeliveryNote', 'Product'],
  transfers: ['Transfer', 'Forecast'],
};

/** Reloads the queries that `change` affects. */
export function applyLiveChange({ resource, ids }: LiveChange): ReturnType<typeof refreshProducts> {
  return (dispatch) => {
    if (resource === 'products' || resource === 'stock') dispatch(refreshProducts(ids));
    // A newer server can announce a resource that this version of the app does not show.
    dispatch(api.util.invalidateTags([...(RESOURCE_TAGS[resource] ?? [])]));
  };
}
