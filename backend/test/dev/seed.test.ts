import { describe, expect, it } from 'vitest';

import { seedDatabase, TEST_WORKER_EMAIL } from '../../dev/seed/seedDatabase.js';
import { requireSuccess } from '../support/apiClient.js';
import { queryRows } from '../support/database.js';
import { createWorker } from '../support/factories.js';
import { server } from '../support/server.js';

await seedDatabase(server.runtime);
const { client } = await createWorker(TEST_WORKER_EMAIL);

describe('the dev seed', () => {
  it('gives the test worker a complete profile', async () => {
    expect((await client.get('/api/me')).body.isProfileComplete).toBe(true);
  });

  it('changes nothing when it runs again', async () => {
    const expectedJobs = await queryRows('select id from jobs order by id');

    await seedDatabase(server.runtime);

    expect(await queryRows('select id from jobs order by id')).toEqual(expectedJobs);
  });

  it('spans the last two months', async () => {
    const [span] = await queryRows(`
      select min(ended_at) < now() - interval '55 days' as has_old_job,
             max(ended_at) between now() - interval '3 days' and now() as has_recent_job
      from jobs`);

    expect(span).toEqual({ has_old_job: true, has_recent_job: true });
  });

  it("numbers each year's invoices without gaps, in order of issue", async () => {
    const rows = await queryRows(`
      select number, format('INV-%s-%s', issue_year,
        to_char(row_number() over (partition by issue_year order by issued_at), 'FM000000')
      ) as expected_number
      from invoices, extract(year from issued_at at time zone 'UTC') as issue_year`);

    expect(rows.map((row) => row.number)).toEqual(rows.map((row) => row.expected_number));
  });

  it('has payouts that add up to the invoice subtotals', async () => {
    const [totals] = await queryRows(`
      select (select sum(amount) from payouts) as payouts,
             (select sum(subtotal) from invoices) as invoices`);

    expect(totals.payouts).toBe(totals.invoices);
  });

  it('leaves only the newest payout pending', async () => {
    const { items } = await requireSuccess(client.get('/api/payouts?limit=3'));

    expect(items).toMatchObject([{ state: 'pending' }, { state: 'paid' }, { state: 'paid' }]);
  });

  it("derives the worker's rating from the jobs' ratings", async () => {
    const [expectedRating] = await queryRows(
      'select round(avg(stars), 1)::float as "ratingAvg", count(*)::int as "ratingCount" from ratings',
    );

    expect((await client.get('/api/me')).body).toMatchObject(expectedRating);
  });

  it('has a ticket in each state', async () => {
    const { items } = await requireSuccess(client.get('/api/tickets'));

    const expectedStates = ['open', 'in_progress', 'resolved', 'closed'];
    expect(items).toMatchObject(expectedStates.map((state) => ({ state })));
  });
});
