import Big from 'big.js';
import { t } from 'i18next';

/** Quantities are exact decimal strings, as the API sends them: "9", "0.3". */
export type Quantity = string;

const TYPED_QUANTITY = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** A narrow no-break space. A point or a comma could be read as the decimal separator. */
const GROUP_SEPARATOR = '\u202f';
const LONG_INTEGER_PART = /^-?\d{5,}/;
const GROUP_BOUNDARIES = /\B(?=(\d{3})+$)/g;

/** Returns the quantity for typed `text` with either decimal separator, or null if malformed. */
export function parseQuantity(text: string): Quantity | null {
  const trimmedText = text.trim().replaceAll(GROUP_SEPARATOR, '');
  return TYPED_QUANTITY.test(trimmedText) ? Big(trimmedText.replace(',', '.')).toFixed() : null;
}

export function addQuantities(...quantities: Quantity[]): Quantity {
  return quantities.reduce((sum, quantity) => sum.plus(quantity), Big(0)).toFixed();
}

export function subtractQuantities(minuend: Quantity, subtrahend: Quantity): Quantity {
  return Big(minuend).minus(subtrahend).toFixed();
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

/** Formats the text of an input, whose digits are not grouped. */
export function formatQuantityInput(quantity: Quantity): string {
  return quantity.replace('.', t('numbers.decimalSeparator'));
}

/** "1500", "12 500.5". An integer part of five or more digits is grouped. */
export function formatQuantity(quantity: Quantity): string {
  return formatQuantityInput(quantity)
    .replace(LONG_INTEGER_PART, (digits) => digits.replace(GROUP_BOUNDARIES, GROUP_SEPARATOR))
    .replace('-', '−');
}

export function formatSignedQuantity(quantity: Quantity): string {
  return `${isPositiveQuantity(quantity) ? '+' : ''}${formatQuantity(quantity)}`;
}
