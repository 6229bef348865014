import type { CountLine, CountLot, CountProduct } from '@/models/stockCounts';
import { parseQuantity } from '@/utils/quantities';

export type LotIdentity = Pick<CountLot, 'lot' | 'expiry_date'>;

/** One lot of the form that counts a product. */
export interface CountRow extends LotIdentity {
  recordedQuantity: string;
  /** As typed; null leaves the lot uncounted. */
  quantityText: string | null;
  /**
   * False for an earlier count that the user has not touched. Sending it again would compare it
   * with the stock of now, and so undo the movements since.
   */
  needsSaving: boolean;
}

function createRow(lot: CountLot): CountRow {
  const hasValidCount = lot.counted_quantity !== null && !lot.needs_recount;
  return {
    lot: lot.lot,
    expiry_date: lot.expiry_date,
    recordedQuantity: hasValidCount ? lot.recorded_quantity : lot.current_quantity,
    quantityText: hasValidCount ? lot.counted_quantity : lot.current_quantity,
    needsSaving: !hasValidCount,
  };
}

export function createFoundRow({ lot, expiry_date }: LotIdentity, quantity: string): CountRow {
  return { lot, expiry_date, recordedQuantity: '0', quantityText: quantity, needsSaving: true };
}

/** Each lot starts at its recorded quantity. A product without stock starts as counted at zero. */
export function createRows(product: CountProduct): CountRow[] {
  if (product.lots.length === 0) return [createFoundRow({ lot: '', expiry_date: null }, '0')];
  return product.lots.map(createRow);
}

export function hasLot(rows: CountRow[], { lot, expiry_date }: LotIdentity): boolean {
  return rows.some(
    (row) => row.lot.toLowerCase() === lot.toLowerCase() && row.expiry_date === expiry_date,
  );
}

export function buildLines(productId: string, rows: CountRow[]): CountLine[] {
  return rows
    .filter((row) => row.needsSaving)
    .map(({ lot, expiry_date, quantityText }) => ({
      product_id: productId,
      lot,
      expiry_date,
      counted_quantity: quantityText === null ? null : parseQuantity(quantityText),
    }));
}
