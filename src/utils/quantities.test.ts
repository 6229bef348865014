import '@/locales/i18n';

import {
  addQuantities,
  formatQuantity,
  formatQuantityInput,
  formatSignedQuantity,
  parseQuantity,
} from './quantities';
import { formatQuantityWithUnit } from './units';
import { quantityRule } from './validation';

describe('parseQuantity', () => {
  it.each([
    ['1,5', '1.5'],
    ['1.5', '1.5'],
    [' 007.50 ', '7.5'],
    [',5', '0.5'],
    ['3.', '3'],
    ['12\u202f500', '12500'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['1,2,3', '', '.', '-1', '1e3', '1 000', 'abc'])('rejects %j', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });
});

it('adds quantities exactly', () => {
  expect(addQuantities('0.1', '0.2')).toBe('0.3');
});

it.each([
  ['1500', '1500'],
  ['12500', '12\u202f500'],
  ['-123456', '−123\u202f456'],
  ['1234567.125', '1\u202f234\u202f567.125'],
])('groups the digits of %s from five on', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

it('groups no digits in an input', () => {
  expect(formatQuantityInput('123456.5')).toBe('123456.5');
});

it.each([
  ['10', '+10'],
  ['-2', '−2'],
])('signs %s as %s', (quantity, expected) => {
  expect(formatSignedQuantity(quantity)).toBe(expected);
});

it.each([
  ['1', 'box', '1 box'],
  ['0', 'box', '0 boxes'],
  ['1.5', 'box', '1.5 boxes'],
  ['250', 'ml', '250 ml'],
  ['3', 'sachet 5 g', '3 sachet 5 g'],
])('formats %s of unit %s as %s', (quantity, unit, expected) => {
  expect(formatQuantityWithUnit(quantity, unit)).toBe(expected);
});

describe('quantityRule', () => {
  it("yields the API's form of a typed quantity", () => {
    expect(quantityRule().validateSync('1,50')).toBe('1.5');
  });

  it.each([
    ['', 'Enter a number such as 3 or 1.5'],
    ['0', 'Enter more than 0'],
    ['0.0001', 'Use at most 3 decimals'],
    ['1000000000', 'This number is too large'],
  ])('rejects %j', (text, message) => {
    expect(() => quantityRule().validateSync(text)).toThrow(message);
  });

  it('accepts 0 with allowZero', () => {
    expect(quantityRule({ allowZero: true }).validateSync('0')).toBe('0');
  });

  it('accepts empty text when optional', () => {
    expect(quantityRule({ optional: true }).validateSync(' ')).toBe('');
  });
});
