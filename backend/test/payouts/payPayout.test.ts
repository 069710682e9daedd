import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { raceForWorkerLock } from '../support/concurrency.js';
import { getPayouts, getPendingPayout, requestPayment } from '../support/earnings.js';
import { createCompletedJob, createStartedJob, submitOtp } from '../support/factories.js';

/** The subtotals are 3000 and 4000. */
async function createPayoutOfTwoInvoices() {
  const { worker, invoice: first } = await createCompletedJob({ elapsedMinutes: 70 });
  const { invoice: second } = await createCompletedJob({ worker, elapsedMinutes: 100 });
  return { worker, payout: await getPendingPayout(worker), firstId: first.id, secondId: second.id };
}

it('leaves no pending payout once every invoice is paid', async () => {
  const { worker, payout } = await createPayoutOfTwoInvoices();

  await requestPayment(payout.id, payout.invoiceIds);

  expect(await getPayouts(worker)).toEqual([
    { ...payout, state: 'paid', paidAt: expect.any(String) },
  ]);
});

it('pays exactly the given invoices', async () => {
  const { payout, secondId } = await createPayoutOfTwoInvoices();

  const response = await requestPayment(payout.id, [secondId]);

  expect(response.body).toMatchObject({
    id: payout.id,
    state: 'paid',
    invoiceIds: [secondId],
    amount: 4000,
  });
});

it('moves the other invoices to a new pending payout', async () => {
  const { worker, payout, firstId, secondId } = await createPayoutOfTwoInvoices();

  await requestPayment(payout.id, [secondId]);

  expect(await getPendingPayout(worker)).toMatchObject({ invoiceIds: [firstId], amount: 3000 });
});

it('counts an invoice id once, whatever its letter case', async () => {
  const { payout, firstId } = await createPayoutOfTwoInvoices();

  const response = await requestPayment(payout.id, [firstId, firstId.toUpperCase()]);

  expect(response.body).toMatchObject({ invoiceIds: [firstId], amount: 3000 });
});

it('changes nothing on a repeat', async () => {
  const { worker, payout, firstId } = await createPayoutOfTwoInvoices();
  await requestPayment(payout.id, [firstId]);
  const expectedPayouts = await getPayouts(worker);

  await requireSuccess(requestPayment(payout.id, [firstId]));

  expect(await getPayouts(worker)).toEqual(expectedPayouts);
});

it('pays once when the same payment arrives concurrently', async () => {
  const { worker, payout, firstId } = await createPayoutOfTwoInvoices();

  await Promise.all(
    Array.from({ length: 5 }, () => requireSuccess(requestPayment(payout.id, [firstId]))),
  );

  expect(await getPayouts(worker)).toMatchObject([
    { state: 'pending', amount: 4000 },
    { state: 'paid', amount: 3000 },
  ]);
});

it('rejects different invoices for a paid payout', async () => {
  const { payout, firstId, secondId } = await createPayoutOfTwoInvoices();
  await requestPayment(payout.id, [firstId]);

  const response = await requestPayment(payout.id, [secondId]);

  expect(response.body.code).toBe('invalid_transition');
});

it('rejects an invoice from another payout, and names it', async () => {
  const { payout, firstId } = await createPayoutOfTwoInvoices();
  const { invoice } = await createCompletedJob();

  const response = await requestPayment(payout.id, [firstId, invoice.id]);

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(invoice.id) });
});

it('rejects a payment without invoices', async () => {
  const { payout } = await createPayoutOfTwoInvoices();

  const response = await requestPayment(payout.id, []);

  expect(response.body.code).toBe('validation_failed');
});

it('answers not_found for an unknown payout', async () => {
  const response = await requestPayment(randomUUID(), [randomUUID()]);

  expect(response.body.code).toBe('not_found');
});

it("rejects a payment with the worker's token", async () => {
  const { worker, payout } = await createPayoutOfTwoInvoices();

  const response = await worker.client.post(`/api/back-office/payouts/${payout.id}/pay`, {
    invoiceIds: payout.invoiceIds,
  });

  expect(response.body.code).toBe('unauthorized');
});

describe('while a job completes', () => {
  it.each(['payment', 'completion'])(
    'keeps the new invoice pending when the %s gets the lock first',
    async (firstRequest) => {
      const { worker, payout } = await createPayoutOfTwoInvoices();
      const scenario = await createStartedJob({ worker });
      const senders = [
        () => requireSuccess(requestPayment(payout.id, payout.invoiceIds)),
        () => requireSuccess(submitOtp(scenario, 'end', scenario.endOtp)),
      ];
      const [sendFirst, sendSecond] = firstRequest === 'payment' ? senders : senders.toReversed();

      await raceForWorkerLock(worker.id, sendFirst, sendSecond);

      expect(await getPayouts(worker)).toMatchObject([
        { state: 'pending', amount: 2500, invoices: [{ jobId: scenario.job.id }] },
        { state: 'paid', amount: 7000, invoiceIds: payout.invoiceIds },
      ]);
    },
  );
});
