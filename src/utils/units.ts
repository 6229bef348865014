import { t } from 'i18next';

import { formatQuantity, type Quantity } from './quantities';

export const unitCodes = [
  'unit',
  'box',
  'pack',
  'bag',
  'bottle',
  'vial',
  'ampoule',
  'syringe',
  'cartridge',
  'tube',
  'roll',
  'pair',
  'kit',
  'tablet',
  'ml',
  'l',
  'g',
  'kg',
  'm',
] as const;

/** Returns the name of `unit` that agrees with `quantity`. Free-text units are not translated. */
export function formatUnit(unit: string, quantity: Quantity = '1'): string {
  const unitCode = unitCodes.find((code) => code === unit);
  const isSingular = quantity === '1' || quantity === '-1';
  return unitCode ? t(`units.${unitCode}`, { count: isSingular ? 1 : 2 }) : unit;
}

export function formatQuantityWithUnit(quantity: Quantity, unit: string): string {
  return `${formatQuantity(quantity)} ${formatUnit(unit, quantity)}`;
}
