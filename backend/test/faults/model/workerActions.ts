import { expect } from 'vitest';

import { requireSuccess } from '../../support/apiClient.js';
import { queryRows } from '../../support/database.js';
import { requestPayment } from '../../support/earnings.js';
import { createWorker, requestJob } from '../../support/factories.js';
import { expectOutcome, selectItem, sumAmounts, type Model } from './model.js';

export async function createJob({ categoryId, workers, jobs }: Model) {
  const { job, startOtp, endOtp } = await requestJob(categoryId, { estMinutes: 60 });
  const rows = await queryRows('select id, worker_id from offers where job_id = $1', [job.id]);
  const offerIdByWorkerId = new Map(rows.map((row) => [row.worker_id, row.id]));
  const onlineWorkers = workers.filter(({ status }) => status === 'online');
  expect(new Set(offerIdByWorkerId.keys())).toEqual(new Set(onlineWorkers.map(({ id }) => id)));

  jobs.push({
    id: job.id,
    state: 'unassigned',
    offers: onlineWorkers.map((worker) => ({
      id: offerIdByWorkerId.get(worker.id),
      worker,
      isDeclined: false,
    })),
    codes: { start: startOtp, end: endOtp },
    wrongAttemptCount: 0,
    isLocked: false,
    isExtended: false,
    messageClientIds: new Set(),
  });
}

export async function setStatus({ workers }: Model, index: number, status: 'online' | 'offline') {
  const worker = selectItem(workers, index);
  const refusals = { unauthorized: !worker.isSignedIn, worker_busy: worker.status === 'busy' };
  if (await expectOutcome(worker.client.put('/api/me/status', { status }), refusals)) {
    worker.status = status;
  }
}

export async function signOutWorker({ workers }: Model, index: number) {
  const worker = selectItem(workers, index);
  await expectOutcome(worker.client.delete('/api/auth/sessions/current'), {
    unauthorized: !worker.isSignedIn,
  });
  worker.isSignedIn = false;
  worker.status = worker.status === 'busy' ? 'busy' : 'offline';
}

export async function signInWorker({ workers }: Model, index: number) {
  const worker = workers.find(({ isSignedIn }) => !isSignedIn) ?? selectItem(workers, index);
  Object.assign(worker, await createWorker(worker.email), { isSignedIn: true });
}

/** Pays some or all of one worker's pending invoices. */
export async function payInvoices({ workers }: Model, index: number) {
  const worker = selectItem(
    workers.filter(({ pendingSubtotals }) => pendingSubtotals.length > 0),
    index,
  );
  if (worker === undefined) {
    return;
  }
  const invoiceCount = 1 + (index % worker.pendingSubtotals.length);
  const [payout] = await queryRows(
    `select id, invoice_ids from payouts where worker_id = $1 and state = 'pending'`,
    [worker.id],
  );
  await requireSuccess(requestPayment(payout.id, payout.invoice_ids.slice(0, invoiceCount)));
  worker.paidAmount += sumAmounts(worker.pendingSubtotals.splice(0, invoiceCount));
}
