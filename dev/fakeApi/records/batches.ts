import type { Schemas } from '@/models/api';
import type { Lot } from '@/models/stock';
import { addDays, getToday } from '@/utils/dates';
import {
  addQuantities,
  compareQuantities,
  isPositiveQuantity,
  subtractQuantities,
} from '@/utils/quantities';

import { FakeApiError, requireFound } from '../errors';
import type { RouteContext } from '../route';
import type { FakeState } from '../state';
import type { FakeProduct } from './products';

export type FakeBatch = Schemas['BatchResponse'];
export type CenterContext = Pick<RouteContext, 'state' | 'user' | 'centerId'>;

const NO_EXPIRY = '9999-12-31';

export function getCenterToday({ state, centerId }: CenterContext): string {
  return getToday(requireFound(state.centers.find(({ id }) => id === centerId)).time_zone);
}

export function sumQuantities(records: { quantity: string }[]): string {
  return addQuantities(...records.map(({ quantity }) => quantity));
}

export function compareFefo(left: Omit<FakeBatch, 'id'>, right: Omit<FakeBatch, 'id'>): number {
  const byExpiry = (left.expiry_date ?? NO_EXPIRY).localeCompare(right.expiry_date ?? NO_EXPIRY);
  return byExpiry || left.received_at.localeCompare(right.received_at);
}

/** The product's non-empty batches in FEFO order. */
export function listBatches(state: FakeState, productId: string): FakeBatch[] {
  return state.batches
    .filter((batch) => batch.product_id === productId && isPositiveQuantity(batch.quantity))
    .sort(compareFefo);
}

export function getExpiryFlags(context: CenterContext, expiryDate: string | null) {
  if (expiryDate === null) return { is_expired: false, is_expiring: false };
  const today = getCenterToday(context);
  return {
    is_expired: expiryDate < today,
    is_expiring: expiryDate <= addDays(today, context.user.profile.expiry_warning_days),
  };
}

/** One row per lot and expiry, in FEFO order. */
export function listLots(context: CenterContext, product: FakeProduct): Lot[] {
  const lots = new Map<string, Lot>();
  for (const { lot, expiry_date, quantity, received_at } of listBatches(
    context.state,
    product.id,
  )) {
    const key = `${lot}/${expiry_date}`;
    const earlierRow = lots.get(key);
    lots.set(key, {
      product_id: product.id,
      product_name: product.name,
      unit: product.unit,
      lot,
      expiry_date,
      quantity: addQuantities(earlierRow?.quantity ?? '0', quantity),
      received_at: earlierRow?.received_at ?? received_at,
      ...getExpiryFlags(context, expiry_date),
    });
  }
  return [...lots.values()];
}

/** Takes `quantity` from `sources` in their order, or answers "Only X available". */
export function allocateQuantity<Source extends { quantity: string }>(
  sources: Source[],
  quantity: string,
) {
  const available = sumQuantities(sources);
  if (compareQuantities(available, quantity) < 0) {
    throw new FakeApiError(422, 'insufficient_stock', `Only ${available} available`, { available });
  }
  const allocation: { source: Source; quantity: string }[] = [];
  for (const source of sources) {
    const missing = subtractQuantities(quantity, sumQuantities(allocation));
    if (!isPositiveQuantity(missing)) break;
    allocation.push({
      source,
      quantity: compareQuantities(source.quantity, missing) < 0 ? source.quantity : missing,
    });
  }
  return allocation;
}
