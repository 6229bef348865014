import '@/locales/i18n';

import { formatExpiryDate, formatTimestamp, getToday } from './dates';
import { parseTypedDate } from './typedDates';

afterEach(() => jest.useRealTimers());

describe('parseTypedDate', () => {
  it.each([
    ['04/29', '2029-04-30'],
    ['0429', '2029-04-30'],
    ['2/2028', '2028-02-29'],
    ['2029-02', '2029-02-28'],
    ['3.4.29', '2029-04-03'],
    ['30/04/2029', '2029-04-30'],
    ['2029-04-30', '2029-04-30'],
    ['30 Apr 2029', '2029-04-30'],
    ['APR 29', '2029-04-30'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTypedDate(text)).toBe(expected);
  });

  it.each(['', '13/29', '31/04/2029', '04/', '04/202', '2029', '04/2929', 'soon'])(
    'rejects %j',
    (text) => {
      expect(parseTypedDate(text)).toBeNull();
    },
  );
});

it.each([
  ['2027-01-29', '29 Jan 2027 · in 18 days'],
  ['2027-01-11', '11 Jan 2027 · today'],
  ['2027-01-08', '8 Jan 2027 · 3 days ago'],
  ['2027-09-30', '30 Sep 2027'],
  [null, 'No expiry date'],
])('formats the expiry date %s as %s', (expiryDate, expected) => {
  expect(formatExpiryDate(expiryDate, '2027-01-11')).toBe(expected);
});

it.each([
  ['2027-03-31T21:30:00Z', '2027-03-31'],
  ['2027-03-31T22:30:00Z', '2027-04-01'],
])('takes today at %s from the time zone of the center', (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });
  expect(getToday('Europe/Madrid')).toBe(expected);
});

it.each([
  ['2027-01-11T08:12:00Z', 'Today 09:12'],
  ['2027-01-10T22:59:00Z', 'Yesterday 23:59'],
  ['2026-11-28T10:00:00Z', '28 Nov 2026 11:00'],
])('formats the timestamp %s as %s', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
  expect(formatTimestamp(timestamp, 'Europe/Madrid')).toBe(expected);
});
