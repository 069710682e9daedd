import { addMilliseconds } from 'date-fns/addMilliseconds';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateCharge, getBillingTiers } from '../../src/modules/invoices/billing.js';
import { requireSuccess } from '../support/apiClient.js';
import { backdateRow } from '../support/database.js';
import { createCategory, createOnlineWorker, createStartedJob } from '../support/factories.js';
import { fetchBackOfficeJob, fetchInvoice, type JobScenario } from '../support/jobActions.js';
import { backOffice, customer } from '../support/server.js';

const MINUTE_MS = 60_000;

async function createStartedJobWithPrices(prices: object, estMinutes: number) {
  const worker = await createOnlineWorker({ categoryId: (await createCategory(prices)).id });
  return createStartedJob({ worker, request: { estMinutes } });
}

/** The back office states the end time, which makes the elapsed time exact. */
async function invoiceElapsedTime(scenario: JobScenario, elapsedMs: number) {
  const jobId = scenario.job.id;
  await backdateRow('jobs.started_at', jobId, '2 days');
  const { startedAt } = await fetchBackOfficeJob(jobId);
  const completion = { reason: 'No code', endedAt: addMilliseconds(startedAt, elapsedMs) };
  await requireSuccess(backOffice.post(`/api/back-office/jobs/${jobId}/complete`, completion));
  return fetchInvoice(scenario);
}

it.each`
  hourlyRate | minMinutes | taxRatePct | elapsedMs             | estMinutes | billedMinutes | subtotal | tax    | total
  ${2000}    | ${60}      | ${10}      | ${70 * MINUTE_MS}     | ${120}     | ${75}         | ${3000}  | ${300} | ${3300}
  ${2000}    | ${60}      | ${10}      | ${75 * MINUTE_MS}     | ${120}     | ${75}         | ${3000}  | ${300} | ${3300}
  ${2000}    | ${60}      | ${10}      | ${75 * MINUTE_MS + 1} | ${120}     | ${90}         | ${3500}  | ${350} | ${3850}
  ${2000}    | ${60}      | ${10}      | ${0}                  | ${120}     | ${60}         | ${2500}  | ${250} | ${2750}
  ${2000}    | ${30}      | ${10}      | ${46 * MINUTE_MS}     | ${50}      | ${50}         | ${2167}  | ${217} | ${2384}
  ${2000}    | ${60}      | ${10}      | ${20 * MINUTE_MS}     | ${30}      | ${30}         | ${1500}  | ${150} | ${1650}
  ${1010}    | ${60}      | ${10}      | ${195 * MINUTE_MS}    | ${240}     | ${195}        | ${3783}  | ${378} | ${4161}
  ${1250}    | ${60}      | ${8.2}     | ${60 * MINUTE_MS}     | ${60}      | ${60}         | ${1750}  | ${144} | ${1894}
`(
  'charges $total for $elapsedMs ms at $hourlyRate per hour with a cap of $estMinutes min',
  async ({ hourlyRate, minMinutes, taxRatePct, elapsedMs, estMinutes, ...expectedCharge }) => {
    const scenario = await createStartedJobWithPrices(
      { baseFee: 500, hourlyRate, minMinutes, taxRatePct },
      estMinutes,
    );

    expect(await invoiceElapsedTime(scenario, elapsedMs)).toMatchObject(expectedCharge);
  },
);

it('raises the cap by the approved extensions', async () => {
  const scenario = await createStartedJob();
  for (const minutes of [30, 15]) {
    const { id } = await requireSuccess(
      scenario.worker.client.post(`/api/jobs/${scenario.job.id}/extensions`, { minutes }),
    );
    await customer.post(`/api/customer/extensions/${id}/decision`, { state: 'approved' });
  }

  const invoice = await invoiceElapsedTime(scenario, 170 * MINUTE_MS);

  expect(invoice).toMatchObject({ billedMinutes: 165, subtotal: 6000, tax: 600, total: 6600 });
});

it('does not overflow at the largest prices and duration', async () => {
  const prices = { baseFee: 100_000_000, hourlyRate: 100_000_000, taxRatePct: 100 };
  const scenario = await createStartedJobWithPrices(prices, 1440);

  const invoice = await invoiceElapsedTime(scenario, 1440 * MINUTE_MS);

  expect(invoice.total).toBe(5_000_000_000);
});

it('keeps the prices that were in force when the job was created', async () => {
  const scenario = await createStartedJob();
  const newPrices = { baseFee: 1, hourlyRate: 1, minMinutes: 120, taxRatePct: 1 };
  await requireSuccess(
    backOffice.patch(`/api/back-office/categories/${scenario.job.categoryId}`, newPrices),
  );

  const invoice = await invoiceElapsedTime(scenario, 70 * MINUTE_MS);

  expect(invoice.total).toBe(3300);
});

describe('billingTiers', () => {
  const SEED = 1;
  const billingCaseArbitrary = fc.record({
    prices: fc.record({
      baseFee: fc.nat(100_000_000),
      hourlyRate: fc.nat(100_000_000),
      minMinutes: fc.oneof(fc.nat(90), fc.nat(1440)),
      taxRatePct: fc.nat(100_000).map((thousandths) => thousandths / 1000),
    }),
    estMinutes: fc.integer({ min: 1, max: 1440 }),
    elapsedMs: fc.oneof(
      fc.integer({ min: 1, max: 1500 * MINUTE_MS }),
      // Within 1 ms of a billing step.
      fc
        .tuple(fc.integer({ min: 1, max: 100 }), fc.integer({ min: -1, max: 1 }))
        .map(([stepCount, offsetMs]) => stepCount * 15 * MINUTE_MS + offsetMs),
    ),
  });

  function findTierSubtotal(tiers: ReturnType<typeof getBillingTiers>, elapsedMs: number) {
    return tiers.findLast((tier) => elapsedMs > tier.afterMinutes * MINUTE_MS)?.subtotal;
  }

  it('give the charged subtotal for every elapsed time', () => {
    const property = fc.property(billingCaseArbitrary, ({ prices, estMinutes, elapsedMs }) => {
      const { subtotal } = calculateCharge(prices, elapsedMs, estMinutes);

      expect(findTierSubtotal(getBillingTiers(prices, estMinutes), elapsedMs)).toBe(subtotal);
    });
    fc.assert(property, { seed: SEED, numRuns: 5000 });
  });

  it("in a job's reply give the subtotal of its invoice", async () => {
    const property = fc.asyncProperty(
      billingCaseArbitrary,
      async ({ prices, estMinutes, elapsedMs }) => {
        const scenario = await createStartedJobWithPrices(prices, estMinutes);

        const { subtotal } = await invoiceElapsedTime(scenario, elapsedMs);

        expect(findTierSubtotal(scenario.job.billingTiers, elapsedMs)).toBe(subtotal);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 15 });
  });
});
