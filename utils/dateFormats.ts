import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { DEVICE_LOCALE } from './locale';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'short' },
  fullWeekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatterByKey = new Map<string, Intl.DateTimeFormat>();

/** Formats in the device's locale and time zone. The calendar is Gregorian, as the periods are. */
export function formatDate(instant: Instant, formatName: keyof typeof FORMAT_OPTIONS): string {
  const date = new Date(instant);
  // A formatter keeps the time zone that it was built in, so a changed offset needs a new one.
  const key = `${formatName} ${date.getTimezoneOffset()}`;
  const formatter =
    formatterByKey.get(key) ??
    new Intl.DateTimeFormat(DEVICE_LOCALE, { ...FORMAT_OPTIONS[formatName], calendar: 'gregory' });
  formatterByKey.set(key, formatter);
  return formatter.format(date);
}

export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatTime(instant: Instant): string {
  return formatDate(instant, 'time');
}

/** "Today", "Yesterday", "Tomorrow", "Jan 5", or with the year when it is not the current one. */
export function formatDay(instant: Instant): string {
  const now = new Date();
  const isCurrentYear = new Date(instant).getFullYear() === now.getFullYear();
  return (
    DAY_NAME_BY_OFFSET[differenceInCalendarDays(instant, now)] ??
    formatDate(instant, isCurrentYear ? 'monthDay' : 'fullDate')
  );
}

export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}
