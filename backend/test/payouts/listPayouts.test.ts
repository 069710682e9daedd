import { expect, it } from 'vitest';

import { getPayouts, payPendingPayout } from '../support/earnings.js';
import { createCompletedJob, createWorker } from '../support/factories.js';
import { backOffice } from '../support/server.js';

async function createWorkerWithPaidAndPendingPayouts() {
  const { worker } = await createCompletedJob();
  await payPendingPayout(worker);
  await createCompletedJob({ worker });
  return worker;
}

it('collects invoices in one pending payout, without tax', async () => {
  const { worker, invoice: firstInvoice } = await createCompletedJob();
  const { invoice: secondInvoice } = await createCompletedJob({ worker });

  expect(await getPayouts(worker)).toMatchObject([
    {
      workerId: worker.id,
      invoiceIds: [firstInvoice.id, secondInvoice.id],
      amount: 6000,
      currency: 'USD',
      state: 'pending',
      paidAt: null,
    },
  ]);
});

it("lists each of a payout's invoices with its amount", async () => {
  const { worker, invoice } = await createCompletedJob();
  const { id, jobId, number, issuedAt } = invoice;

  const [payout] = await getPayouts(worker);

  expect(payout.invoices).toEqual([{ id, jobId, number, subtotal: 3000, issuedAt }]);
});

it("omits another worker's payouts", async () => {
  await createCompletedJob();

  expect(await getPayouts(await createWorker())).toEqual([]);
});

it.each(['pending', 'paid'])('filters by the state %s', async (state) => {
  const worker = await createWorkerWithPaidAndPendingPayouts();

  expect(await getPayouts(worker, { state })).toMatchObject([{ state }]);
});

it('pages payouts, newest first', async () => {
  const { client } = await createWorkerWithPaidAndPendingPayouts();

  const firstPage = await client.get('/api/payouts?limit=1');
  const secondPage = await client.get(`/api/payouts?limit=1&cursor=${firstPage.body.nextCursor}`);

  expect([firstPage.body, secondPage.body]).toMatchObject([
    { items: [{ state: 'pending' }] },
    { items: [{ state: 'paid' }], nextCursor: null },
  ]);
});

it("lists every worker's payouts for the back office", async () => {
  const first = await createCompletedJob();
  const second = await createCompletedJob();

  const response = await backOffice.get('/api/back-office/payouts?state=pending&limit=2');

  expect(response.body.items).toMatchObject([
    { workerId: second.worker.id },
    { workerId: first.worker.id },
  ]);
});
