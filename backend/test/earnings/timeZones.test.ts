import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createJobEndedAt, getEarnings, setJobEndTime, sumField } from '../support/earnings.js';
import { createCompletedJob, createWorker } from '../support/factories.js';

describe('the 25-hour Sunday in New York', () => {
  const sunday = { date: '2026-11-01', timeZone: 'America/New_York' };

  async function createWorkerWithSundayJobs() {
    const { worker } = await createJobEndedAt('2026-11-01T04:30Z');
    await createJobEndedAt('2026-11-02T04:30Z', worker);
    return worker;
  }

  it('holds two jobs that end 24 hours apart, in its first and last bucket', async () => {
    const worker = await createWorkerWithSundayJobs();

    const { buckets } = await getEarnings(worker, { period: 'day', ...sunday });

    expect([buckets[0].total, buckets[24].total]).toEqual([3000, 3000]);
  });

  it('is the last day of the week of 26 October', async () => {
    const worker = await createWorkerWithSundayJobs();

    const { buckets } = await getEarnings(worker, { period: 'week', ...sunday });

    expect([buckets[0], buckets[6]]).toEqual([
      { startsAt: '2026-10-26T04:00:00.000Z', total: 0 },
      { startsAt: '2026-11-01T04:00:00.000Z', total: 6000 },
    ]);
  });
});

it.each([
  ['2026-03-08', 'America/New_York', 23],
  ['2026-11-01', 'America/New_York', 25],
  ['2026-03-08', 'America/Havana', 23],
  ['2026-11-01', 'America/Havana', 25],
  ['2026-04-04', 'America/Santiago', 25],
  ['2026-10-04', 'Australia/Lord_Howe', 23],
  ['2026-04-05', 'Australia/Lord_Howe', 24],
  ['2026-06-10', 'Asia/Kathmandu', 24],
  ['2011-12-30', 'Pacific/Apia', 0],
])('divides %s in %s into %i buckets', async (date, timeZone, bucketCount) => {
  const { buckets } = await getEarnings(await createWorker(), { date, timeZone });

  expect(buckets).toHaveLength(bucketCount);
});

it.each([
  ['a skipped midnight', '2026-03-08', 'America/Havana', '2026-03-08T05:00:00.000Z'],
  ['a repeated midnight', '2021-10-29', 'Asia/Amman', '2021-10-28T21:00:00.000Z'],
  ['a legacy alias', '2026-06-10', 'Asia/Calcutta', '2026-06-09T18:30:00.000Z'],
  ['a renamed zone', '2026-06-10', 'Europe/Kyiv', '2026-06-09T21:00:00.000Z'],
  ['a lower-case name', '2026-06-10', 'america/new_york', '2026-06-10T04:00:00.000Z'],
  ['a name that is also an abbreviation', '2026-06-10', 'CET', '2026-06-09T22:00:00.000Z'],
  ['a fixed offset', '2026-06-10', 'Etc/GMT+3', '2026-06-10T03:00:00.000Z'],
])('starts the day at its first instant for %s', async (_description, date, timeZone, startsAt) => {
  const { buckets } = await getEarnings(await createWorker(), { date, timeZone });

  expect(buckets[0].startsAt).toBe(startsAt);
});

it('starts buckets on the full local hour after a half-hour DST shift', async () => {
  const query = { date: '2026-10-04', timeZone: 'Australia/Lord_Howe' };

  const { buckets } = await getEarnings(await createWorker(), query);

  expect(new Date(buckets.at(-1).startsAt)).toEqual(new Date('2026-10-04T23:00+11:00'));
});

describe('in any time zone', () => {
  const parameters = { seed: 20261101, numRuns: 150 };
  const anyPeriod = fc.constantFrom('day', 'week', 'month');
  const anyTimeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const anyTime = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });

  function getLocalDate(time: Date, timeZone: string) {
    return time.toLocaleDateString('sv-SE', { timeZone });
  }

  it('adds the buckets up to the total', async () => {
    const { worker, job } = await createCompletedJob();
    const { job: laterJob } = await createCompletedJob({ worker, elapsedMinutes: 100 });
    const anyDelayMs = fc.nat({ max: 48 * 3_600_000 });

    const property = fc.asyncProperty(
      anyPeriod,
      anyTimeZone,
      anyTime,
      anyDelayMs,
      async (period, timeZone, endedAt, delayMs) => {
        await setJobEndTime(job.id, endedAt);
        await setJobEndTime(laterJob.id, new Date(endedAt.getTime() + delayMs));
        const date = getLocalDate(endedAt, timeZone);

        const { buckets, total } = await getEarnings(worker, { period, date, timeZone });

        expect(sumField(buckets, 'total')).toBe(total);
      },
    );
    await fc.assert(property, parameters);
  });

  it('puts a job in the bucket of its local date', async () => {
    const { worker, job } = await createCompletedJob();

    const property = fc.asyncProperty(anyTimeZone, anyTime, async (timeZone, endedAt) => {
      await setJobEndTime(job.id, endedAt);
      const date = getLocalDate(endedAt, timeZone);
      const dayIndex = Number(date.slice(-2)) - 1;

      const { buckets } = await getEarnings(worker, { period: 'month', date, timeZone });

      expect(buckets[dayIndex].total).toBe(3000);
    });
    await fc.assert(property, parameters);
  });
});
