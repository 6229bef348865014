import { randomUUID } from 'node:crypto';

import type { Product } from '@/models/products';
import type { LotStock } from '@/models/stock';
import { compareQuantities } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import type { FakeState } from '../state';
import { listLots, sumQuantities, type CenterContext } from './batches';
import { createBatch, postOperation } from './movements';
import { isOpenOrder, listOrders, sumOutstandingQuantities } from './orders';

type ComputedField =
  | 'barcode'
  | 'total_quantity'
  | 'on_order_quantity'
  | 'expired_quantity'
  | 'next_expiry_date'
  | 'is_below_min'
  | 'is_above_max'
  | 'is_expiring'
  | 'has_movements';

export type FakeProduct = Omit<Product, ComputedField>;

export function buildProduct(state: FakeState, fields: Partial<FakeProduct>): FakeProduct {
  return {
    id: randomUUID(),
    center_id: state.centers[0].id,
    name: 'Nitrile gloves, size M',
    sku: `P-${state.products.length + 1}`,
    unit: 'unit',
    barcodes: [],
    min_level: '0',
    max_level: null,
    pack_size: null,
    supplier_id: null,
    supplier_name: null,
    supplier_sku: '',
    updated_at: new Date().toISOString(),
    ...fields,
  };
}

/** Stores a product, in the first center by default, with an entry by the manager for each of `lots`. */
export function addProduct(
  state: FakeState,
  { lots = [], ...fields }: Partial<FakeProduct> & { lots?: Partial<LotStock>[] } = {},
): FakeProduct {
  const product = buildProduct(state, fields);
  state.products.push(product);
  const context = { state, user: state.users.manager, centerId: product.center_id };
  for (const { lot, expiry_date, quantity = '1' } of lots) {
    postOperation(context, [
      { batch: createBatch(product.id, lot, expiry_date), quantity, type: 'entry' },
    ]);
  }
  return product;
}

export function listProducts({ state, centerId }: CenterContext): FakeProduct[] {
  return state.products.filter(
    ({ id, center_id }) => center_id === centerId && !state.archivedProductIds.has(id),
  );
}

export function requireProduct(context: CenterContext, productId: string): FakeProduct {
  const product = listProducts(context).find(({ id }) => id === productId);
  if (!product) throw new FakeApiError(404, 'product_not_found');
  return product;
}

/** Adds the fields that the server computes from the stock. */
export function describeProduct(context: CenterContext, product: FakeProduct): Product {
  const lots = listLots(context, product);
  const totalQuantity = sumQuantities(lots);
  return {
    ...product,
    barcode: product.barcodes[0]?.code ?? null,
    total_quantity: totalQuantity,
    on_order_quantity: sumOutstandingQuantities(
      listOrders(context).filter(isOpenOrder),
      product.id,
    ),
    expired_quantity: sumQuantities(lots.filter((lot) => lot.is_expired)),
    next_expiry_date: lots[0]?.expiry_date ?? null,
    is_below_min: compareQuantities(totalQuantity, product.min_level) < 0,
    is_above_max:
      product.max_level !== null && compareQuantities(totalQuantity, product.max_level) > 0,
    is_expiring: lots.some((lot) => lot.is_expiring),
    has_movements: context.state.movements.some((movement) => movement.product_id === product.id),
  };
}
