import Big from 'big.js';
import { t } from 'i18next';

/** Quantities are exact decimal strings, as the API sends them: "9", "0.3". */
export type Quantity = string;

const TYPED_QUANTITY = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns the quantity for typed `text` with either decimal separator, or null if malformed. */
export function parseQuantity(text: string): Quantity | null {
  const trimmedText = text.trim();
  return TYPED_QUANTITY.test(trimmedText) ? Big(trimmedText.replace(',', '.')).toFixed() : null;
}

export function addQuantities(...quantities: Quantity[]): Quantity {
  return quantities.reduce((sum, quantity) => sum.plus(quantity), Big(0)).toFixed();
}

export function subtractQuantities(minuend: Quantity, subtrahend: Quantity): Quantity {
  return Big(minuend).minus(subtrahend).toFixed();
}

export function multiplyQuantities(left: Quantity, right: Quantity): Quantity {
  return Big(left).times(right).toFixed();
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareQuantities(left: Quantity, right: Quantity): number {
  return Big(left).cmp(right);
}

export function isPositiveQuantity(quantity: Quantity): boolean {
  return Big(quantity).gt(0);
}

/** Returns `part / whole` as a float for drawing bars, or 0 when `whole` is 0. */
export function getQuantityRatio(part: Quantity, whole: Quantity): number {
  return Big(whole).eq(0) ? 0 : Big(part).div(whole).toNumber();
}

/** Digits are not grouped, because "1,500" means 1.5 when it is typed. */
export function formatQuantity(quantity: Quantity): string {
  return quantity.replace('.', t('numbers.decimalSeparator')).replace('-', '−');
}

export function formatSignedQuantity(quantity: Quantity): string {
  return `${isPositiveQuantity(quantity) ? '+' : ''}${formatQuantity(quantity)}`;
}
