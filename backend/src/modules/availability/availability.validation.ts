import { z } from '@hono/zod-openapi';
import { daysInWeek } from 'date-fns/constants';

import { calendarDateSchema } from '../../core/calendar.js';
import { mergeRanges } from './timeRanges.js';

const LAST_MINUTE_OF_DAY = 1439;
const MAX_RANGES_PER_DAY = 4;
const MAX_RANGES_BEFORE_MERGING = 100;

const minuteSchema = z.int().min(0).max(LAST_MINUTE_OF_DAY);
const weekdaySchema = z.int().min(0).max(6).openapi({ description: '0 is Sunday' });

const timeRangeSchema = z
  .object({ startMin: minuteSchema, endMin: minuteSchema })
  .refine(({ startMin, endMin }) => startMin < endMin, {
    path: ['endMin'],
    error:
      'The end must be after the start. For a night shift, end this range at 23:59 and add one from 00:00 on the next day.',
  })
  .openapi('TimeRange');

const rangesInputSchema = z
  .array(timeRangeSchema)
  .max(MAX_RANGES_BEFORE_MERGING)
  .transform(mergeRanges)
  .refine(
    (ranges) => ranges.length <= MAX_RANGES_PER_DAY,
    `A day can have at most ${MAX_RANGES_PER_DAY} separate ranges.`,
  );

export const weekUpdateSchema = z.object({
  weekdays: z
    .array(z.object({ weekday: weekdaySchema, ranges: rangesInputSchema }))
    .max(daysInWeek)
    .refine(
      (days) => new Set(days.map((day) => day.weekday)).size === days.length,
      'Must hold each weekday at most once',
    ),
});

export const dateParamsSchema = z.object({ date: calendarDateSchema });

export const dateUpdateSchema = z.object({ ranges: rangesInputSchema });

export const dateOverrideSchema = z
  .object({ date: z.iso.date(), ranges: z.array(timeRangeSchema) })
  .openapi('DateOverride');

export const availabilitySchema = z
  .object({
    weekdays: z.array(z.object({ weekday: weekdaySchema, ranges: z.array(timeRangeSchema) })),
    dates: z.array(dateOverrideSchema),
  })
  .openapi('Availability');

export type WeekUpdate = z.infer<typeof weekUpdateSchema>;
export type DateOverride = z.infer<typeof dateOverrideSchema>;
export type Availability = z.infer<typeof availabilitySchema>;
