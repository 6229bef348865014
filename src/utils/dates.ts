import 'dayjs/locale/es';

import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import i18n, { t } from 'i18next';

dayjs.extend(customParseFormat);
dayjs.extend(utc);
dayjs.extend(timezone);

/** A day without a time or a zone, as the API sends it: "2027-01-29". */
export type CalendarDate = string;

const ISO_FORMAT = 'YYYY-MM-DD';
const MIN_DATE = '1990-01-01';
const MAX_DATE = '2199-12-31';
const MAX_RELATIVE_DAY_COUNT = 90;

/** Returns the day on which `timestamp` falls in `timeZone`. */
export function toCalendarDate(timestamp: string | number, timeZone: string): CalendarDate {
  return dayjs(timestamp).tz(timeZone).format(ISO_FORMAT);
}

export function getToday(timeZone: string): CalendarDate {
  return toCalendarDate(Date.now(), timeZone);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(ISO_FORMAT);
}

/** Negative when `date` is before `today`. */
export function getDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return dayjs.utc(date).diff(dayjs.utc(today), 'day');
}

/** True for an existing day in the range that the API accepts. */
export function isCalendarDate(text: string): boolean {
  return text >= MIN_DATE && text <= MAX_DATE && dayjs.utc(text, ISO_FORMAT, true).isValid();
}

/** "29 Jan 2027", or the given dayjs `format`. */
export function formatCalendarDate(date: CalendarDate, format = 'D MMM YYYY'): string {
  return dayjs.utc(date).locale(i18n.language).format(format);
}

/** "in 18 days", "today", "3 days ago". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = getDaysUntil(date, today);
  if (dayCount === 0) return t('dates.today');
  if (dayCount === 1) return t('dates.tomorrow');
  if (dayCount === -1) return t('dates.yesterday');
  return t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
}

/** "29 Jan 2027 · in 18 days". A distant date has no relative part. */
export function formatExpiryDate(expiryDate: CalendarDate | null, today: CalendarDate): string {
  if (expiryDate === null) return t('lots.noExpiry');
  const dateText = formatCalendarDate(expiryDate);
  const isDistant = getDaysUntil(expiryDate, today) > MAX_RELATIVE_DAY_COUNT;
  return isDistant ? dateText : `${dateText} · ${formatRelativeDate(expiryDate, today)}`;
}

/** "Today 09:12", "Yesterday 17:40", "8 Jan 09:12" or "28 Nov 2026 09:12", in `timeZone`. */
export function formatTimestamp(timestamp: string | number, timeZone: string): string {
  const localTime = dayjs(timestamp).tz(timeZone);
  const date = localTime.format(ISO_FORMAT);
  const time = localTime.format('HH:mm');
  const today = getToday(timeZone);
  if (date === today) return t('dates.todayAt', { time });
  if (date === addDays(today, -1)) return t('dates.yesterdayAt', { time });
  const isThisYear = dayjs.utc(date).isSame(dayjs.utc(today), 'year');
  return `${formatCalendarDate(date, isThisYear ? 'D MMM' : 'D MMM YYYY')} ${time}`;
}

/** "09:41" for today, otherwise "8 Jan 09:41", in the phone's time zone. */
export function formatDeviceTime(timestamp: number): string {
  const time = dayjs(timestamp).locale(i18n.language);
  return time.format(time.isSame(dayjs(), 'day') ? 'HH:mm' : 'D MMM HH:mm');
}
