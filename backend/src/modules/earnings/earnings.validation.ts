import { z } from '@hono/zod-openapi';

import { calendarDateSchema, timeZoneSchema } from '../../core/calendar.js';
import { pageQuerySchema } from '../../core/pagination.js';
import { categorySchema } from '../categories/categories.validation.js';
import { payoutState } from '../payouts/payouts.model.js';
import { ratingSchema } from '../ratings/ratings.validation.js';

export const periodQuerySchema = z.object({
  period: z.enum(['day', 'week', 'month']),
  date: calendarDateSchema,
  timeZone: timeZoneSchema,
});

export const earningsJobsQuerySchema = periodQuerySchema.extend(pageQuerySchema.shape);

export const exportQuerySchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema, timeZone: timeZoneSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before from' });

export const earningsSchema = z
  .object({
    total: z.int(),
    jobCount: z.int(),
    currency: z.string(),
    buckets: z.array(z.object({ startsAt: z.date(), total: z.int() })),
    pendingPayoutTotal: z.int(),
    paidPayoutTotal: z.int(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
  })
  .openapi('Earnings');

export const earningsJobSchema = z
  .object({
    id: z.uuid(),
    category: categorySchema,
    addressArea: z.string(),
    endedAt: z.date(),
    currency: z.string(),
    rating: z.union([ratingSchema, z.null()]),
    subtotal: z.int(),
    payoutState: z.enum(payoutState.enumValues),
    invoiceNumber: z.string(),
  })
  .openapi('EarningsJob');

export type PeriodQuery = z.infer<typeof periodQuerySchema>;
export type EarningsJobsQuery = z.infer<typeof earningsJobsQuerySchema>;
export type ExportQuery = z.infer<typeof exportQuerySchema>;
export type Earnings = z.infer<typeof earningsSchema>;
export type EarningsJob = z.infer<typeof earningsJobSchema>;
