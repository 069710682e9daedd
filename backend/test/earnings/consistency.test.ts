import fc from 'fast-check';
import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import {
  createJobEndedAt,
  DEFAULT_END_TIME,
  getEarnings,
  getEarningsJobs,
  getExportRows,
  getPayouts,
  getPendingPayout,
  payPendingPayout,
  requestPayment,
  setJobEndTime,
  sumField,
} from '../support/earnings.js';
import { createCategory, createCompletedJob, createOnlineWorker } from '../support/factories.js';

async function createWorkerWithRate(hourlyRate: number) {
  const category = await createCategory({ hourlyRate, taxRatePct: 8.2 });
  return createOnlineWorker({ categoryId: category.id });
}

it("reports the invoices' subtotal in earnings, the job list, payouts and the export", async () => {
  const worker = await createWorkerWithRate(1010);
  const first = await createJobEndedAt(DEFAULT_END_TIME, worker);
  await payPendingPayout(worker);
  const second = await createCompletedJob({ worker, elapsedMinutes: 100 });
  await setJobEndTime(second.job.id, DEFAULT_END_TIME);
  const expected = first.invoice.subtotal + second.invoice.subtotal;

  const exportRows = await getExportRows(worker);
  const totals = {
    earnings: (await getEarnings(worker)).total,
    jobs: sumField((await getEarningsJobs(worker)).items, 'subtotal'),
    payouts: sumField(await getPayouts(worker), 'amount'),
    csv: exportRows.reduce((sum, row) => sum + Math.round(Number(row.Subtotal) * 100), 0),
  };

  expect(totals).toEqual({ earnings: expected, jobs: expected, payouts: expected, csv: expected });
});

it('reports a payment in the invoice, the job list and the export', async () => {
  const { worker, job } = await createJobEndedAt(DEFAULT_END_TIME);
  await payPendingPayout(worker);

  const states = [
    (await worker.client.get(`/api/jobs/${job.id}/invoice`)).body.payoutState,
    (await getEarningsJobs(worker)).items[0].payoutState,
    (await getExportRows(worker))[0]?.['Payout state'],
  ];

  expect(states).toEqual(['paid', 'paid', 'paid']);
});

it('keeps pending plus paid payouts equal to all invoice subtotals', async () => {
  // A step completes a job, then pays the pending invoices at paidIndexes.
  const anyStep = fc.record({
    elapsedMinutes: fc.nat({ max: 150 }),
    paidIndexes: fc.subarray([0, 1, 2]),
  });
  const anySteps = fc.array(anyStep, { minLength: 2, maxLength: 5 });

  const property = fc.asyncProperty(
    fc.nat({ max: 100_000_000 }),
    anySteps,
    async (hourlyRate, steps) => {
      const worker = await createWorkerWithRate(hourlyRate);
      const invoices = [];
      for (const { elapsedMinutes, paidIndexes } of steps) {
        invoices.push((await createCompletedJob({ worker, elapsedMinutes })).invoice);
        const payout = await getPendingPayout(worker);
        const invoiceIds = paidIndexes.flatMap((index) => payout.invoiceIds[index] ?? []);
        if (invoiceIds.length > 0) {
          await requireSuccess(requestPayment(payout.id, invoiceIds));
        }
      }

      const { pendingPayoutTotal, paidPayoutTotal } = await getEarnings(worker);

      expect(pendingPayoutTotal + paidPayoutTotal).toBe(sumField(invoices, 'subtotal'));
    },
  );
  await fc.assert(property, { seed: 20260610, numRuns: 15 });
});
