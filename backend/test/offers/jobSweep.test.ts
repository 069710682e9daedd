import { addMinutes } from 'date-fns/addMinutes';
import { expect, it } from 'vitest';

import { getDatabaseTime, runTransaction } from '../../src/core/database.js';
import { findDueJobIds } from '../../src/modules/offers/jobSweep.service.js';
import { backdateRow, database } from '../support/database.js';
import { createOfferedJob, createOnlineWorker } from '../support/factories.js';
import { runDispatchRound } from '../support/jobActions.js';

function fetchDueJobIds(offsetMinutes = 0) {
  return runTransaction(database, async (transaction) =>
    findDueJobIds(transaction, addMinutes(await getDatabaseTime(transaction), offsetMinutes)),
  );
}

it('starts no round for a job whose eligible workers all have a pending offer', async () => {
  const { job } = await createOfferedJob();

  expect(await fetchDueJobIds()).not.toContain(job.id);
});

it('starts no round for a job that is waiting to repeat an expired offer', async () => {
  const { job, offer } = await createOfferedJob();
  await backdateRow('offers.expires_at', offer.id, '60 s');
  await runDispatchRound(job.id);

  expect(await fetchDueJobIds()).not.toContain(job.id);
});

it('starts one round for an overdue job that also has an eligible worker', async () => {
  const { job, worker } = await createOfferedJob();
  await createOnlineWorker({ categoryId: worker.categoryId });

  const jobIds = await fetchDueJobIds(2);

  expect(jobIds.filter((jobId) => jobId === job.id)).toHaveLength(1);
});
