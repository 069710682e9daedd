import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatDate, formatIsoDate, formatTime } from './dateFormats';
import { getDeviceTimeZone } from './locale';

// These functions count calendar days, so a day of 23 or 25 hours is still one day.
const PERIOD_UNITS = {
  day: { getStart: startOfDay, addUnits: addDays, current: 'Today', previous: 'Yesterday' },
  week: {
    getStart: startOfISOWeek,
    addUnits: addWeeks,
    current: 'This week',
    previous: 'Last week',
  },
  month: {
    getStart: startOfMonth,
    addUnits: addMonths,
    current: 'This month',
    previous: 'Last month',
  },
};

export type PeriodUnit = keyof typeof PERIOD_UNITS;

/** Both days are included. Each is the start of a day in the device's time zone. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

export interface Period extends DayRange {
  unit: PeriodUnit;
}

interface PeriodQuery {
  period: PeriodUnit;
  date: string;
  timeZone: string;
}

/** The day, the week from Monday, or the month that holds `date`. */
export function getPeriod(unit: PeriodUnit, date: Date): Period {
  const { getStart, addUnits } = PERIOD_UNITS[unit];
  const firstDay = getStart(date);
  return { unit, firstDay, lastDay: startOfDay(addDays(addUnits(firstDay, 1), -1)) };
}

export function shiftPeriod({ unit, firstDay }: Period, periodCount: number): Period {
  return getPeriod(unit, PERIOD_UNITS[unit].addUnits(firstDay, periodCount));
}

export function isPastPeriod(period: Period, today: Date): boolean {
  return period.lastDay < startOfDay(today);
}

export function getPeriodQuery({ unit, firstDay }: Period): PeriodQuery {
  return { period: unit, date: formatIsoDate(firstDay), timeZone: getDeviceTimeZone() };
}

/** "Today" or "Last week". Older periods have no name. */
export function getPeriodName(period: Period, today: Date): string | undefined {
  const { current, previous } = PERIOD_UNITS[period.unit];
  const currentPeriod = getPeriod(period.unit, today);
  if (isSameDay(period.firstDay, currentPeriod.firstDay)) {
    return current;
  }
  return isSameDay(period.firstDay, shiftPeriod(currentPeriod, -1).firstDay) ? previous : undefined;
}

export function formatPeriodDates({ unit, firstDay, lastDay }: Period, today: Date): string {
  const lastDayFormat = lastDay.getFullYear() === today.getFullYear() ? 'monthDay' : 'fullDate';
  switch (unit) {
    case 'day':
      return formatDate(lastDay, lastDayFormat);
    case 'week':
      return `${formatDate(firstDay, 'monthDay')}–${formatDate(lastDay, lastDayFormat)}`;
    case 'month':
      return formatDate(firstDay, 'monthYear');
  }
}

/** "Wednesday · Jan 6", "This week · Jan 4–Jan 10" or "January 2027". */
export function formatPeriodTitle(period: Period, today: Date): string {
  const name = getPeriodName(period, today);
  const dates = formatPeriodDates(period, today);
  switch (period.unit) {
    case 'day':
      return `${name ?? formatDate(period.firstDay, 'fullWeekday')} · ${dates}`;
    case 'week':
      return name === undefined ? dates : `${name} · ${dates}`;
    case 'month':
      return dates;
  }
}

/** Omits what the period's title already says: "3:10 PM", "Fri 3:10 PM" or "Jan 8". */
export function formatTimeInPeriod(timestamp: string, unit: PeriodUnit): string {
  switch (unit) {
    case 'day':
      return formatTime(timestamp);
    case 'week':
      return `${formatDate(timestamp, 'weekday')} ${formatTime(timestamp)}`;
    case 'month':
      return formatDate(timestamp, 'monthDay');
  }
}
