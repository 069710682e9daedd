import { expect, it } from 'vitest';

import { queryRows } from '../support/database.js';
import {
  createJobEndedAt,
  DEFAULT_END_TIME,
  getEarnings,
  payPendingPayout,
  requestEarnings,
} from '../support/earnings.js';
import { createStartedJob, createWorker } from '../support/factories.js';

it('reports zero for a new worker', async () => {
  const earnings = await getEarnings(await createWorker());

  expect(earnings).toMatchObject({
    total: 0,
    jobCount: 0,
    currency: 'USD',
    pendingPayoutTotal: 0,
    paidPayoutTotal: 0,
    ratingAvg: null,
    ratingCount: 0,
  });
});

it("sums the day's jobs without tax", async () => {
  const { worker } = await createJobEndedAt('2026-06-10T09:00Z');
  await createJobEndedAt('2026-06-10T15:00Z', worker);

  const earnings = await getEarnings(worker, { period: 'day', date: '2026-06-10' });

  expect(earnings).toMatchObject({ total: 6000, jobCount: 2, pendingPayoutTotal: 6000 });
});

it('excludes a job in progress', async () => {
  const { worker, job } = await createStartedJob();

  const earnings = await getEarnings(worker, { date: job.startedAt.slice(0, 10) });

  expect(earnings.jobCount).toBe(0);
});

it("excludes another worker's jobs", async () => {
  await createJobEndedAt(DEFAULT_END_TIME);

  const earnings = await getEarnings(await createWorker());

  expect(earnings).toMatchObject({ total: 0, pendingPayoutTotal: 0 });
});

it('puts a job in the hourly bucket of its end time', async () => {
  const { worker } = await createJobEndedAt('2026-06-10T09:59:59.999Z');

  const { buckets } = await getEarnings(worker, { period: 'day', date: '2026-06-10' });

  expect(buckets.slice(8, 11)).toEqual([
    { startsAt: '2026-06-10T08:00:00.000Z', total: 0 },
    { startsAt: '2026-06-10T09:00:00.000Z', total: 3000 },
    { startsAt: '2026-06-10T10:00:00.000Z', total: 0 },
  ]);
});

it.each([
  ['2026-06-09', 0],
  ['2026-06-10', 1],
])('counts a job that ends at midnight in the new day only (%s: %i)', async (date, jobCount) => {
  const { worker } = await createJobEndedAt('2026-06-10T00:00Z');

  expect(await getEarnings(worker, { date })).toMatchObject({ jobCount });
});

it.each(['2026-06-08', '2026-06-14'])('starts the week of %s on Monday 8 June', async (date) => {
  const { buckets } = await getEarnings(await createWorker(), { period: 'week', date });

  expect(buckets[0].startsAt).toBe('2026-06-08T00:00:00.000Z');
});

it.each([
  ['day', '2026-06-10', 24],
  ['week', '2026-12-31', 7],
  ['month', '2026-01-31', 31],
  ['month', '2026-02-01', 28],
  ['month', '2028-02-15', 29],
])('gives the empty %s of %s %i buckets', async (period, date, bucketCount) => {
  const { buckets } = await getEarnings(await createWorker(), { period, date });

  expect(buckets).toHaveLength(bucketCount);
});

it('reports all-time payout totals for any period', async () => {
  const { worker } = await createJobEndedAt('2026-01-05T12:00Z');
  await createJobEndedAt('2026-02-05T12:00Z', worker);
  await payPendingPayout(worker);
  await createJobEndedAt('2026-03-05T12:00Z', worker);

  const earnings = await getEarnings(worker, { date: '2026-06-10' });

  expect(earnings).toMatchObject({ total: 0, paidPayoutTotal: 6000, pendingPayoutTotal: 3000 });
});

it("reports the worker's rating", async () => {
  const worker = await createWorker();
  await queryRows('update workers set rating_avg = 4.8, rating_count = 10 where id = $1', [
    worker.id,
  ]);

  expect(await getEarnings(worker)).toMatchObject({ ratingAvg: 4.8, ratingCount: 10 });
});

it.each([
  ['period', 'year'],
  ['date', '2026-02-30'],
  ['date', '0000-01-01'],
  ['date', '9999-12-31'],
  ['date', '10/06/2026'],
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', 'UTC+3'],
  ['timeZone', 'UTC\0'],
  ['timeZone', ''],
])('rejects the %s %j', async (path, value) => {
  const response = await requestEarnings(await createWorker(), { [path]: value });

  expect(response.body).toMatchObject({
    status: 400,
    errors: expect.arrayContaining([expect.objectContaining({ path })]),
  });
});
