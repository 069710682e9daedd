import { describe, expect, it } from 'vitest';

import { purgeFailedTasksTask, unlockAbandonedTasksTask } from '../../src/core/taskMaintenance.js';
import { purgeOldOffersTask } from '../../src/modules/offers/offerCleanup.service.js';
import { backdateRow, queryRows } from '../support/database.js';
import { createAcceptedJob, createCompletedJob } from '../support/factories.js';
import { sendAccept } from '../support/jobActions.js';
import { server } from '../support/server.js';

it.each([
  'purge_expired_credentials',
  'purge_old_offers',
  'purge_failed_tasks',
  'purge_stale_pushes',
])('schedules %s', async (identifier) => {
  await expect
    .poll(() => queryRows('select identifier from graphile_worker._private_known_crontabs'))
    .toContainEqual({ identifier });
});

describe('offers', () => {
  function findOffers(jobId: string) {
    return queryRows('select from offers where job_id = $1', [jobId]);
  }

  it.each([
    ['are kept', '6 days', 1],
    ['are deleted', '8 days', 0],
  ])('%s %s after their expiry', async (_outcome, age, expectedCount) => {
    const { job, offer } = await createCompletedJob();
    await backdateRow('offers.expires_at', offer.id, age);

    await purgeOldOffersTask.run(server.runtime, {});

    expect(await findOffers(job.id)).toHaveLength(expectedCount);
  });

  it('of an active job are kept, so that the winner can repeat Accept', async () => {
    const scenario = await createAcceptedJob();
    await backdateRow('offers.expires_at', scenario.offer.id, '30 days');

    await purgeOldOffersTask.run(server.runtime, {});

    expect(await sendAccept(scenario)).toMatchObject({
      status: 200,
      body: { id: scenario.job.id },
    });
  });

  it('are all deleted when they exceed one batch', async () => {
    const { job, worker } = await createCompletedJob();
    await queryRows(
      `insert into offers (job_id, worker_id, distance_km, sent_at, expires_at, response)
       select $1, $2, 3, '2020-01-01', '2020-01-01', 'expired' from generate_series(1, 4500)`,
      [job.id, worker.id],
    );

    await purgeOldOffersTask.run(server.runtime, {});

    await expect.poll(() => findOffers(job.id)).toHaveLength(1);
  });
});

describe('a task', () => {
  /** No runner handles this task, so only the maintenance tasks change it. */
  async function insertTask(assignments: string) {
    const [{ id }] = await queryRows(`select id from graphile_worker.add_job('unhandled')`);
    await queryRows(`update graphile_worker._private_jobs set ${assignments} where id = $1`, [id]);
    return () => queryRows('select locked_by from graphile_worker.jobs where id = $1', [id]);
  }

  it.each([
    ['is deleted 8 days after it used its attempts', 'max_attempts', '8 days', 0],
    ['is kept 6 days after it used its attempts', 'max_attempts', '6 days', 1],
    ['is kept while it has attempts left', '1', '8 days', 1],
  ])('%s', async (_title, attempts, age, expectedCount) => {
    const findTask = await insertTask(
      `attempts = ${attempts}, created_at = now() - interval '${age}'`,
    );

    await purgeFailedTasksTask.run(server.runtime, {});

    expect(await findTask()).toHaveLength(expectedCount);
  });

  it('stays locked while its process may still be running it', async () => {
    const findTask = await insertTask(`locked_by = 'other_process', locked_at = now()`);

    await unlockAbandonedTasksTask.run(server.runtime, {});

    expect(await findTask()).toEqual([{ locked_by: 'other_process' }]);
  });
});
