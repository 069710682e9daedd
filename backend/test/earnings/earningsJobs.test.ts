import { expect, it } from 'vitest';

import { queryRows } from '../support/database.js';
import {
  createJobEndedAt,
  DEFAULT_END_TIME,
  getEarningsJobs,
  payPendingPayout,
} from '../support/earnings.js';
import { createWorker } from '../support/factories.js';

it('lists a job with its invoice fields and without its site', async () => {
  const { worker, job, invoice } = await createJobEndedAt(DEFAULT_END_TIME);

  const { items } = await getEarningsJobs(worker);

  expect(items).toEqual([
    {
      id: job.id,
      category: job.category,
      addressArea: 'Lawnton',
      endedAt: DEFAULT_END_TIME,
      currency: 'USD',
      rating: null,
      subtotal: 3000,
      payoutState: 'pending',
      invoiceNumber: invoice.number,
    },
  ]);
});

it("includes the job's rating", async () => {
  const { worker, job } = await createJobEndedAt(DEFAULT_END_TIME);
  await queryRows("insert into ratings (job_id, stars, comment) values ($1, 5, 'Tidy')", [job.id]);

  const { items } = await getEarningsJobs(worker);

  expect(items[0].rating).toMatchObject({ stars: 5, comment: 'Tidy' });
});

it('reports the payout state of each job', async () => {
  const { worker } = await createJobEndedAt('2026-06-10T09:00Z');
  await payPendingPayout(worker);
  await createJobEndedAt('2026-06-10T15:00Z', worker);

  const { items } = await getEarningsJobs(worker, { date: '2026-06-10' });

  expect(items).toMatchObject([{ payoutState: 'pending' }, { payoutState: 'paid' }]);
});

it('omits a job outside the period', async () => {
  const { worker } = await createJobEndedAt('2026-06-11T00:00Z');

  const { items } = await getEarningsJobs(worker, { date: '2026-06-10' });

  expect(items).toEqual([]);
});

it("omits another worker's jobs", async () => {
  await createJobEndedAt(DEFAULT_END_TIME);

  const { items } = await getEarningsJobs(await createWorker());

  expect(items).toEqual([]);
});

it('pages by end time, latest first', async () => {
  const { worker, job: laterJob } = await createJobEndedAt('2026-06-10T15:00Z');
  const { job: earlierJob } = await createJobEndedAt('2026-06-10T09:00Z', worker);

  const firstPage = await getEarningsJobs(worker, { limit: '1' });
  const secondPage = await getEarningsJobs(worker, { limit: '1', cursor: firstPage.nextCursor });

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ id: laterJob.id }] },
    { items: [{ id: earlierJob.id }], nextCursor: null },
  ]);
});
