import Big from 'big.js';
import { t } from 'i18next';
import { string } from 'yup';

import { isCalendarDate } from './dates';
import { isPositiveQuantity, parseQuantity } from './quantities';

// Every rule takes a string and yields a string; an empty optional field yields "".
// Messages are functions, so that they follow a change of language.

const MAX_QUANTITY = '999999999.999';
const MAX_DECIMAL_COUNT = 3;

export function optionalTextRule(maxLength: number) {
  return string()
    .trim()
    .defined()
    .max(maxLength, () => t('validation.tooLong'));
}

export function requiredTextRule(maxLength: number) {
  return optionalTextRule(maxLength).required(() => t('validation.required'));
}

/** Returns the message for typed `text` that is not a valid quantity. */
export function getQuantityError(text: string, { allowZero = false } = {}): string | undefined {
  const quantity = parseQuantity(text);
  if (quantity === null) return t('validation.quantity');
  if (!Big(quantity).round(MAX_DECIMAL_COUNT).eq(quantity)) return t('validation.quantityDecimals');
  if (Big(quantity).gt(MAX_QUANTITY)) return t('validation.quantityTooLarge');
  if (!allowZero && !isPositiveQuantity(quantity)) return t('validation.quantityPositive');
  return undefined;
}

/** Validates a typed quantity and yields it in the API's form: "1,50" becomes "1.5". */
export function quantityRule({ allowZero = false, optional = false } = {}) {
  return string()
    .defined()
    .transform((text: string) => parseQuantity(text) ?? text.trim())
    .test('quantity', (text, { createError }) => {
      const message = optional && text === '' ? undefined : getQuantityError(text, { allowZero });
      return message === undefined || createError({ message });
    });
}

/** Validates the optional value of an `ExpiryInput`. */
export function expiryRule() {
  return string()
    .trim()
    .defined()
    .test(
      'date',
      () => t('validation.date'),
      (text) => text === '' || isCalendarDate(text),
    );
}
