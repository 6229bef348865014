import { formatCalendarDate, isCalendarDate, type CalendarDate } from './dates';

const TYPED_DATE_PATTERNS = [
  /^(?<year>\d{4})\/(?<month>\d{1,2})(?:\/(?<day>\d{1,2}))?$/,
  /^(?:(?<day>\d{1,2})\/)?(?<month>\d{1,2})\/(?<year>\d{2}|\d{4})$/,
  /^(?<month>\d{2})(?<year>\d{2})$/,
];
const MONTH_LENGTHS = ['31', '30', '29', '28'];

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Returns "04" for "apr" in the app's language, and `name` itself if it is no month. */
function replaceMonthName(name: string): string {
  const isNamedMonth = (month: string) =>
    formatCalendarDate(`2000-${month}-01`, 'MMM').toLowerCase() === name;
  return MONTH_NUMBERS.find(isNamedMonth) ?? name;
}

/**
 * Parses "04/29", "0429", "2029-04", "30/04/2029", "30 Apr 2029" or "2029-04-30", with any of the
 * separators `/ . -` and space. A date without a day is the month's last day. Returns null if
 * malformed.
 */
export function parseTypedDate(text: string): CalendarDate | null {
  const normalizedText = text
    .trim()
    .toLowerCase()
    .replace(/[a-z]+/, replaceMonthName)
    .replace(/[/.\-\s]+/g, '/');
  const { year, month, day } =
    TYPED_DATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean) ?? {};
  if (!year || !month) return null;
  const yearAndMonth = `${year.padStart(4, '20')}-${month.padStart(2, '0')}`;
  const candidateDays = day ? [day.padStart(2, '0')] : MONTH_LENGTHS;
  return candidateDays.map((dayText) => `${yearAndMonth}-${dayText}`).find(isCalendarDate) ?? null;
}
