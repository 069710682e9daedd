import fc from 'fast-check';

import { calculateCharge, getBillingTiers } from '@/backend/src/modules/invoices/billing';
import { buildJob } from '@/dev/fakes/server/records';

import type { RunningJob } from './jobState';
import { getPaidTime } from './paidTime';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2027-01-05T14:00:00Z');

function buildStartedJob(overrides: Partial<RunningJob> = {}): RunningJob {
  const startedAt = new Date(START_MS).toISOString();
  return { ...buildJob(), state: 'in_progress', startedAt, clockOffsetMs: 0, ...overrides };
}

it('gives the subtotal that the invoice would have at that moment', () => {
  const scenarios = fc.record({
    prices: fc.record({
      baseFee: fc.nat(100_000),
      hourlyRate: fc.nat(100_000),
      minMinutes: fc.nat(240),
      taxRatePct: fc.nat(30),
    }),
    maxBillableMinutes: fc.integer({ min: 1, max: 600 }),
    clockOffsetMs: fc.integer({ min: -10 * MINUTE_MS, max: 10 * MINUTE_MS }),
    // billingTiers cover times above 0: an end code cannot share the start code's millisecond.
    elapsedMs: fc.oneof(
      fc.integer({ min: 1, max: 660 * MINUTE_MS }),
      // The subtotal changes 1 ms after a quarter hour, which uniform sampling would never hit.
      fc
        .tuple(fc.nat(44), fc.integer({ min: -1, max: 1 }))
        .map(([stepCount, offsetMs]) => Math.max(1, stepCount * 15 * MINUTE_MS + offsetMs)),
    ),
  });

  fc.assert(
    fc.property(scenarios, ({ prices, maxBillableMinutes, clockOffsetMs, elapsedMs }) => {
      const billingTiers = getBillingTiers(prices, maxBillableMinutes);
      const job = buildStartedJob({ billingTiers, maxBillableMinutes, clockOffsetMs });

      const { subtotal } = getPaidTime(job, START_MS + elapsedMs - clockOffsetMs);

      expect(subtotal).toBe(calculateCharge(prices, elapsedMs, maxBillableMinutes).subtotal);
    }),
    { seed: 20270105, numRuns: 2000 },
  );
});

it.each([
  { elapsedMs: 45 * MINUTE_MS - 1, phase: 'paid' },
  { elapsedMs: 45 * MINUTE_MS, phase: 'ending' },
  { elapsedMs: 60 * MINUTE_MS - 1, phase: 'ending' },
  { elapsedMs: 60 * MINUTE_MS, phase: 'unpaid' },
])('is in phase $phase after $elapsedMs ms of a 60 min limit', ({ elapsedMs, phase }) => {
  expect(getPaidTime(buildStartedJob(), START_MS + elapsedMs).phase).toBe(phase);
});

it('never gives a negative elapsed time', () => {
  expect(getPaidTime(buildStartedJob(), START_MS - 500).elapsedMinutes).toBe(0);
});
