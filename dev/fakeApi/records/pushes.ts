import { compareQuantities } from '@/utils/quantities';

import type { FakeState } from '../state';
import { listBatches, sumQuantities } from './batches';
import type { FakeProduct } from './products';

export interface FakePush {
  to: string;
  data: { kind: string; center_id: string; product_id?: string };
}

function isBelowMin(state: FakeState, { id, min_level }: FakeProduct): boolean {
  return compareQuantities(sumQuantities(listBatches(state, id)), min_level) < 0;
}

/** Records one push for each device of a manager or admin of the center in `data`. */
function recordPush(state: FakeState, data: FakePush['data']): void {
  for (const [pushToken, sessionToken] of state.devices) {
    const role = state.loginSessions.get(sessionToken)?.roles[data.center_id];
    if (role === 'manager' || role === 'admin') state.pushes.push({ to: pushToken, data });
  }
}

/** Returns the function to call after a change, which notifies of products that fell below minimum. */
export function watchMinimums(state: FakeState, productIds: string[]): () => void {
  const stockedProducts = state.products.filter(
    (product) => productIds.includes(product.id) && !isBelowMin(state, product),
  );
  return function recordBelowMinPush() {
    const [product, ...others] = stockedProducts.filter((item) => isBelowMin(state, item));
    if (!product) return;
    const { center_id, id: product_id } = product;
    recordPush(
      state,
      others.length > 0
        ? { kind: 'below_min_summary', center_id }
        : { kind: 'below_min', center_id, product_id },
    );
  };
}
