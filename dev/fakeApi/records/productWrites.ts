import type { ProductUpdate } from '@/models/products';
import { compareQuantities, parseQuantity } from '@/utils/quantities';

import { requireRole } from '../authorization';
import { FakeApiError } from '../errors';
import type { CenterContext } from './batches';
import { listProducts, type FakeProduct } from './products';
import { watchMinimums } from './pushes';

const MANAGER_FIELDS = ['min_level', 'max_level', 'supplier_id'] as const;

/** Converts the quantity of a request, which may be a number, to its stored form. */
export function readQuantity(value: string | number): string {
  const quantity = parseQuantity(String(value));
  if (quantity === null)
    throw new FakeApiError(422, 'invalid_input', `quantity must be a decimal, got ${value}`);
  return quantity;
}

/** Pads a GTIN to 14 digits. Other formats are stored as they are. */
export function normalizeBarcode(code: string): string {
  return /^(\d{8}|\d{12,13})$/.test(code) ? code.padStart(14, '0') : code;
}

function mergeFields(product: FakeProduct, body: ProductUpdate): FakeProduct {
  const { barcode, expected_updated_at, ...fields } = body;
  const merged = { ...product, ...fields };
  const barcodes = barcode
    ? [{ code: barcode, unit_count: '1' }, ...product.barcodes.slice(1)]
    : merged.barcodes;
  return {
    ...merged,
    sku: merged.sku || product.sku,
    barcodes: barcodes.map(({ code, unit_count }) => ({
      code: normalizeBarcode(code),
      unit_count: readQuantity(unit_count ?? 1),
    })),
    min_level: readQuantity(merged.min_level),
    max_level: merged.max_level === null ? null : readQuantity(merged.max_level),
    pack_size: merged.pack_size === null ? null : readQuantity(merged.pack_size),
    // Differs from the former value under fake timers too.
    updated_at: new Date(Math.max(Date.now(), Date.parse(product.updated_at) + 1)).toISOString(),
  };
}

function requireUnusedCodes(context: CenterContext, product: FakeProduct): void {
  for (const other of listProducts(context).filter(({ id }) => id !== product.id)) {
    const params = { product_id: other.id, product_name: other.name };
    if (other.sku.toLowerCase() === product.sku.toLowerCase()) {
      throw new FakeApiError(409, 'sku_in_use', 'SKU in use', {
        ...params,
        field: 'sku',
        sku: other.sku,
      });
    }
    const sharedBarcode = other.barcodes.find(({ code }) =>
      product.barcodes.some((own) => own.code === code),
    );
    if (sharedBarcode) {
      throw new FakeApiError(409, 'barcode_in_use', 'Barcode in use', {
        ...params,
        field: 'barcode',
        barcode: sharedBarcode.code,
      });
    }
  }
}

/** Validates `body` as the server does and applies it to `product`. */
export function applyProductFields(
  context: CenterContext,
  product: FakeProduct,
  body: ProductUpdate,
): void {
  const changed = mergeFields(product, body);
  if (MANAGER_FIELDS.some((name) => changed[name] !== product[name]))
    requireRole(context.user, context.centerId, 'manager');
  const { min_level, max_level } = changed;
  const hasValidLevels =
    max_level === null ? min_level === '0' : compareQuantities(max_level, min_level) > 0;
  if (!hasValidLevels)
    throw new FakeApiError(422, 'invalid_levels', 'Invalid levels', { field: 'max_level' });
  requireUnusedCodes(context, changed);
  const recordBelowMinPush = watchMinimums(context.state, [product.id]);
  Object.assign(product, changed);
  recordBelowMinPush();
}
