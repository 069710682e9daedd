import { minutesInDay, minutesInHour } from 'date-fns/constants';
import Joi from 'joi';

import type { Availability, TimeRange } from '@/types/models';

import { formatIsoDate } from './dateFormats';

export type WeeklyHours = Availability['weekdays'];
export type DateOverride = Availability['dates'][number];

/** As a range's `endMin`, this means the end of the day. */
export const END_OF_DAY_MIN = 1439;
export const MAX_RANGES_PER_DAY = 4;
/** In display order. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const DEFAULT_RANGE: TimeRange = { startMin: 9 * minutesInHour, endMin: 17 * minutesInHour };

const timeRangeSchema = Joi.object<TimeRange>({
  startMin: Joi.number(),
  endMin: Joi.number().greater(Joi.ref('startMin')).messages({
    'number.greater':
      'The end must be after the start. For a night shift, end at midnight, then add the remaining hours to the next day.',
  }),
});

export function getRangeErrorMessage(range: TimeRange): string | null {
  return timeRangeSchema.validate(range).error?.message ?? null;
}

export function isValidRange(range: TimeRange): boolean {
  return getRangeErrorMessage(range) === null;
}

function getExclusiveEndMin({ endMin }: TimeRange): number {
  return endMin === END_OF_DAY_MIN ? minutesInDay : endMin;
}

export function getDurationMinutes(range: TimeRange): number {
  return getExclusiveEndMin(range) - range.startMin;
}

/** Sets one bound. A picker has no 24:00, so an end of 00:00 means the end of the day. */
export function setRangeBound(
  range: TimeRange,
  bound: keyof TimeRange,
  minutes: number,
): TimeRange {
  return { ...range, [bound]: bound === 'endMin' && minutes === 0 ? END_OF_DAY_MIN : minutes };
}

/** Returns office hours for an empty day, and otherwise the first full hour after the last range. */
export function suggestNextRange(ranges: TimeRange[]): TimeRange {
  const lastRange = ranges.at(-1);
  if (lastRange === undefined) {
    return DEFAULT_RANGE;
  }
  const startHour = Math.floor(getExclusiveEndMin(lastRange) / minutesInHour) + 1;
  const startMin = (startHour * minutesInHour) % minutesInDay;
  return { startMin, endMin: Math.min(startMin + minutesInHour, END_OF_DAY_MIN) };
}

export function getWeekdayRanges(weeklyHours: WeeklyHours, weekday: number): TimeRange[] {
  return weeklyHours.find((day) => day.weekday === weekday)?.ranges ?? [];
}

/** Returns the week as the backend lists it: in ascending order, without the days off. */
export function setWeekdayRanges(
  weeklyHours: WeeklyHours,
  weekdays: number[],
  ranges: TimeRange[],
): WeeklyHours {
  return weeklyHours
    .filter((day) => !weekdays.includes(day.weekday))
    .concat(weekdays.map((weekday) => ({ weekday, ranges })))
    .filter((day) => day.ranges.length > 0)
    .sort((left, right) => left.weekday - right.weekday);
}

function findOverride(overrides: DateOverride[], date: Date): DateOverride | undefined {
  const isoDate = formatIsoDate(date);
  return overrides.find((override) => override.date === isoDate);
}

/** An override replaces the hours of its date's weekday. */
export function getDateRanges({ weekdays, dates }: Availability, date: Date): TimeRange[] {
  return findOverride(dates, date)?.ranges ?? getWeekdayRanges(weekdays, date.getDay());
}

/** Compares in the device's time zone. False when no weekly hours or override apply to `now`. */
export function isOutsideWorkingHours(availability: Availability, now: Date): boolean {
  if (availability.weekdays.length === 0 && findOverride(availability.dates, now) === undefined) {
    return false;
  }
  const nowMin = now.getHours() * minutesInHour + now.getMinutes();
  return !getDateRanges(availability, now).some(
    (range) => range.startMin <= nowMin && nowMin < getExclusiveEndMin(range),
  );
}
