import { formatCalendarDate, isCalendarDate, type CalendarDate } from './dates';

const TYPED_DATE_PATTERNS = [
  /^(?<year>\d{4})\/(?<month>\d{1,2})(?:\/(?<day>\d{1,2}))?$/,
  /^(?:(?<day>\d{1,2})\/)?(?<month>\d{1,2})\/(?<year>\d{2}|\d{4})$/,
  /^(?<month>\d{2})(?<year>\d{2})$/,
];
const MONTH_LENGTHS = ['31', '30', '29', '28'];

/**
 * Parses "04/29", "0429", "2029-04", "30/04/2029" or "2029-04-30", with any of the separators
 * `/ . -` and space. A date without a day is the month's last day. Returns null if malformed.
 */
export function parseTypedDate(text: string): CalendarDate | null {
  const normalizedText = text.trim().replace(/[/.\-\s]+/g, '/');
  const { year, month, day } =
    TYPED_DATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean) ?? {};
  if (!year || !month) return null;
  const yearAndMonth = `${year.padStart(4, '20')}-${month.padStart(2, '0')}`;
  const candidateDays = day ? [day.padStart(2, '0')] : MONTH_LENGTHS;
  return candidateDays.map((dayText) => `${yearAndMonth}-${dayText}`).find(isCalendarDate) ?? null;
}

/** Returns `date` in a form that `parseTypedDate` accepts. */
export function formatTypedDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'DD/MM/YYYY');
}
