import { and, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import { getOnlyRow, type Executor } from '../../core/database.js';
import { createPage, getPageClauses, type Page } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { invoices } from '../invoices/invoices.model.js';
import { jobs } from '../jobs/jobs.model.js';
import { serializeJobCategory } from '../jobs/jobs.serializer.js';
import { payouts, type PayoutRow } from '../payouts/payouts.model.js';
import { getPayoutStateExpression } from '../payouts/pendingPayout.service.js';
import { ratings } from '../ratings/ratings.model.js';
import { workers } from '../workers/workers.model.js';
import type {
  Earnings,
  EarningsJob,
  EarningsJobsQuery,
  PeriodQuery,
} from './earnings.validation.js';
import { getBucketStarts, getPeriodInterval, toDate, type Interval } from './periods.js';

type PeriodTotals = Pick<Earnings, 'total' | 'jobCount' | 'buckets'>;
type AllTimeTotals = Omit<Earnings, keyof PeriodTotals | 'currency'>;

/** `jobs.endedAt`, typed as not null for a query that uses `getCompletedJobFilter`. */
export const completedJobEndTime = sql`${jobs.endedAt}`.mapWith(jobs.endedAt);

export function getCompletedJobFilter(workerId: string, { start, end }: Interval): SQL | undefined {
  return and(
    eq(jobs.workerId, workerId),
    eq(jobs.state, 'completed'),
    gte(jobs.endedAt, toDate(start)),
    lt(jobs.endedAt, toDate(end)),
  );
}

async function getPeriodTotals(
  executor: Executor,
  workerId: string,
  query: PeriodQuery,
): Promise<PeriodTotals> {
  const interval = getPeriodInterval(query);
  const bucketStarts = getBucketStarts(interval, query.period);
  const bucketIndex = sql<number | null>`
    width_bucket(${jobs.endedAt}, ${sql.param(bucketStarts)}::timestamptz[]) - 1`.as(
    'bucket_index',
  );
  const rows = await executor
    .select({
      bucketIndex,
      total: sql`coalesce(sum(${invoices.subtotal}), 0)`.mapWith(Number),
      jobCount: count(),
    })
    .from(jobs)
    .innerJoin(invoices, eq(invoices.jobId, jobs.id))
    .where(getCompletedJobFilter(workerId, interval))
    // ROLLUP adds one row for the whole period, with a null bucketIndex.
    .groupBy(sql`rollup (${bucketIndex})`);

  const { total, jobCount } = getOnlyRow(rows.filter((row) => row.bucketIndex === null));
  const buckets = bucketStarts.map((startsAt, index) => ({
    startsAt,
    total: rows.find((row) => row.bucketIndex === index)?.total ?? 0,
  }));
  return { total, jobCount, buckets };
}

function sumPayouts(state: PayoutRow['state']): SQL<number> {
  const hasState = eq(payouts.state, state);
  return sql`coalesce(sum(${payouts.amount}) filter (where ${hasState}), 0)`.mapWith(Number);
}

async function getAllTimeTotals(executor: Executor, workerId: string): Promise<AllTimeTotals> {
  return getOnlyRow(
    await executor
      .select({
        pendingPayoutTotal: sumPayouts('pending'),
        paidPayoutTotal: sumPayouts('paid'),
        ratingAvg: workers.ratingAvg,
        ratingCount: workers.ratingCount,
      })
      .from(workers)
      .leftJoin(payouts, eq(payouts.workerId, workers.id))
      .where(eq(workers.id, workerId))
      .groupBy(workers.id),
  );
}

export async function getEarnings(
  { config, database }: Runtime,
  workerId: string,
  query: PeriodQuery,
): Promise<Earnings> {
  const [periodTotals, allTimeTotals] = await Promise.all([
    getPeriodTotals(database, workerId, query),
    getAllTimeTotals(database, workerId),
  ]);
  return { currency: config.CURRENCY, ...periodTotals, ...allTimeTotals };
}

export async function listEarningsJobs(
  { database }: Runtime,
  workerId: string,
  query: EarningsJobsQuery,
): Promise<Page<EarningsJob>> {
  const clauses = getPageClauses(jobs.endedAt, jobs.id, query);
  const rows = await database
    .select({
      job: jobs,
      endedAt: completedJobEndTime,
      rating: ratings,
      subtotal: invoices.subtotal,
      payoutState: getPayoutStateExpression(workerId),
      invoiceNumber: invoices.number,
    })
    .from(jobs)
    .innerJoin(invoices, eq(invoices.jobId, jobs.id))
    .leftJoin(ratings, eq(ratings.jobId, jobs.id))
    .where(and(getCompletedJobFilter(workerId, getPeriodInterval(query)), clauses.where))
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  const items = rows.map(({ job, ...fields }) => ({
    id: job.id,
    category: serializeJobCategory(job),
    addressArea: job.addressArea,
    currency: job.currency,
    ...fields,
  }));
  return createPage(items, query, (job) => job.endedAt);
}
