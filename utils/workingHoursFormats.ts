import { minutesInHour } from 'date-fns/constants';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import type { TimeRange } from '@/types/models';

import { formatDate, formatTime } from './dateFormats';
import { formatCount } from './text';
import {
  END_OF_DAY_MIN,
  getDurationMinutes,
  getWeekdayRanges,
  WEEKDAYS,
  type WeeklyHours,
} from './workingHours';

const MIN_WEEKDAY_SPAN_LENGTH = 3;

/** 7 January 2024 is a Sunday, in a week without a daylight saving change. */
function getReferenceDate(weekday: number, minutes = 0): Date {
  return new Date(2024, 0, 7 + weekday, 0, minutes);
}

export function formatWeekday(weekday: number): string {
  return formatDate(getReferenceDate(weekday), 'weekday');
}

export function formatFullWeekday(weekday: number): string {
  return formatDate(getReferenceDate(weekday), 'fullWeekday');
}

export function formatHourOfDay(hour: number): string {
  return formatDate(getReferenceDate(0, hour * minutesInHour), 'hour');
}

export function formatRangeBound(range: TimeRange, bound: keyof TimeRange): string {
  return bound === 'endMin' && range.endMin === END_OF_DAY_MIN
    ? 'Midnight'
    : formatTime(getReferenceDate(0, range[bound]));
}

export function formatRanges(ranges: TimeRange[]): string {
  if (ranges.length === 0) {
    return 'Day off';
  }
  return ranges
    .map((range) => `${formatRangeBound(range, 'startMin')}–${formatRangeBound(range, 'endMin')}`)
    .join(', ');
}

export function formatOverrideDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return isThisYear(date)
    ? formatDate(date, 'weekdayMonthDay')
    : `${formatDate(date, 'weekday')}, ${formatDate(date, 'fullDate')}`;
}

/** "49 hours a week" or "37 h 30 min a week". The ranges must not overlap. */
export function formatWeeklyTotal(weeklyHours: WeeklyHours): string {
  const totalMinutes = weeklyHours
    .flatMap(({ ranges }) => ranges)
    .reduce((sum, range) => sum + getDurationMinutes(range), 0);
  if (totalMinutes === 0) {
    return 'No hours set';
  }
  const hourCount = Math.floor(totalMinutes / minutesInHour);
  const minuteCount = totalMinutes % minutesInHour;
  return minuteCount === 0
    ? `${formatCount(hourCount, 'hour')} a week`
    : `${hourCount} h ${minuteCount} min a week`;
}

/** "Mon–Sat · 49 hours a week" or "Mon, Wed · 16 hours a week". */
export function formatWeekSummary(weeklyHours: WeeklyHours): string {
  const workdays = WEEKDAYS.filter((weekday) => getWeekdayRanges(weeklyHours, weekday).length > 0);
  const total = formatWeeklyTotal(weeklyHours);
  if (workdays.length === 0) {
    return total;
  }
  const names = workdays.map(formatWeekday);
  const indexes = workdays.map((weekday) => WEEKDAYS.indexOf(weekday));
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) + 1 === workdays.length;
  return isConsecutive && workdays.length >= MIN_WEEKDAY_SPAN_LENGTH
    ? `${names[0]}–${names.at(-1)} · ${total}`
    : `${names.join(', ')} · ${total}`;
}
