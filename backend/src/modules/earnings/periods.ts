// Time zones are resolved here, and PostgreSQL receives instants only: it reads names such as CET
// as fixed offsets, may lack legacy aliases, and takes the later of two repeated midnights.
import { Temporal } from 'temporal-polyfill';

import type { ExportQuery, PeriodQuery } from './earnings.validation.js';

/** Includes `start` and excludes `end`. */
export interface Interval {
  start: Temporal.ZonedDateTime;
  end: Temporal.ZonedDateTime;
}

export function toDate(time: Temporal.ZonedDateTime): Date {
  return new Date(time.epochMilliseconds);
}

function createInterval(
  firstDay: Temporal.PlainDate,
  dayCount: number,
  timeZone: string,
): Interval {
  return {
    start: firstDay.toZonedDateTime(timeZone),
    end: firstDay.add({ days: dayCount }).toZonedDateTime(timeZone),
  };
}

export function getExportInterval({ from, to, timeZone }: ExportQuery): Interval {
  const firstDay = Temporal.PlainDate.from(from);
  return createInterval(firstDay, firstDay.until(to).days + 1, timeZone);
}

export function getPeriodInterval({ period, date, timeZone }: PeriodQuery): Interval {
  const day = Temporal.PlainDate.from(date);
  switch (period) {
    case 'day':
      return createInterval(day, 1, timeZone);
    case 'week':
      return createInterval(day.subtract({ days: day.dayOfWeek - 1 }), day.daysInWeek, timeZone);
    case 'month':
      return createInterval(day.with({ day: 1 }), day.daysInMonth, timeZone);
  }
}

/** Rounding returns to the full hour after a half-hour DST shift. */
function getNextHourStart(time: Temporal.ZonedDateTime): Temporal.ZonedDateTime {
  return time.add({ hours: 1 }).round({ smallestUnit: 'hour', roundingMode: 'ceil' });
}

function getNextDayStart(time: Temporal.ZonedDateTime): Temporal.ZonedDateTime {
  return time.add({ days: 1 }).startOfDay();
}

export function getBucketStarts({ start, end }: Interval, period: PeriodQuery['period']): Date[] {
  const getNextStart = period === 'day' ? getNextHourStart : getNextDayStart;
  const bucketStarts: Date[] = [];
  for (
    let time = start;
    time.epochMilliseconds < end.epochMilliseconds;
    time = getNextStart(time)
  ) {
    bucketStarts.push(toDate(time));
  }
  return bucketStarts;
}
