import type { Order } from '@/models/orders';
import type { ScannedProduct } from '@/models/scan';
import { addQuantities, isPositiveQuantity, parseQuantity } from '@/utils/quantities';

import { isSameLot } from './lineSelection';
import type { NewLineValues } from './schemas';

interface LineProduct {
  id: string;
  name: string;
  unit: string;
}

export function buildNewLine(
  { id, name, unit }: LineProduct,
  quantity: string,
  source: NewLineValues['source'],
): NewLineValues {
  return { product_id: id, product_name: name, unit, quantity, lot: '', expiry_date: null, source };
}

export function hasProduct(lines: NewLineValues[], productId: string): boolean {
  return lines.some((line) => line.product_id === productId);
}

/** Returns a line for each product that `order` still expects and `lines` lack. */
export function buildMissingOrderLines(lines: NewLineValues[], order: Order): NewLineValues[] {
  return order.lines
    .filter(
      (line) =>
        isPositiveQuantity(line.outstanding_quantity) && !hasProduct(lines, line.product_id),
    )
    .map(({ product_id, product_name, unit, outstanding_quantity }) =>
      buildNewLine({ id: product_id, name: product_name, unit }, outstanding_quantity, 'order'),
    );
}

/** Adds `quantity` to the line of the scanned lot and expiry, or starts that line. */
export function addScannedPackage(
  lines: NewLineValues[],
  product: ScannedProduct,
  quantity: string,
): NewLineValues[] {
  const lot = product.scan.lot ?? '';
  const { expiry_date } = product.scan;
  const index = lines.findIndex(
    (line) =>
      line.product_id === product.id &&
      isSameLot(line.lot, lot) &&
      line.expiry_date === expiry_date,
  );
  if (index === -1) {
    return [...lines, { ...buildNewLine(product, quantity, 'scan'), lot, expiry_date }];
  }
  return lines.map((line, lineIndex) =>
    lineIndex === index
      ? { ...line, quantity: addQuantities(parseQuantity(line.quantity) ?? '0', quantity) }
      : line,
  );
}
