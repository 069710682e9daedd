import { expect, it } from 'vitest';

import { getDatabaseTime, runTransaction } from '../../src/core/database.js';
import { findDueJobIds } from '../../src/modules/offers/dueJobs.service.js';
import { backdateRow, database } from '../support/database.js';
import { createOfferedJob } from '../support/factories.js';
import { runDispatchRound } from '../support/jobActions.js';

function fetchDueJobIds() {
  return runTransaction(database, async (transaction) =>
    findDueJobIds(transaction, await getDatabaseTime(transaction)),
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
