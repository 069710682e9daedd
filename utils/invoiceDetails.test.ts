import { buildCategory } from '@/dev/fakes/server/records';
import { buildInvoicedJob } from '@/dev/testing/moneyFixtures';

import { formatTaxLabel, formatWorkedTime, getChargeLines } from './invoiceDetails';

const STARTED_AT = '2026-11-06T14:00:00-05:00';

function buildTimes(endTime: string) {
  return { startedAt: STARTED_AT, endedAt: `2026-11-06T${endTime}-05:00` };
}

describe('the hint of a job that started at 14:00', () => {
  it.each([
    ['15:10:00', 60, 75, 'Rounded up to the next 15 min'],
    ['15:15:00', 60, 75, undefined],
    ['15:15:00.001', 60, 90, 'Just over 75 min, rounded up to the next 15 min'],
    ['14:00:00', 60, 60, '60 min minimum'],
    ['14:48:00', 50, 60, 'Rounded up to the next 15 min'],
    ['16:50:00', 60, 165, 'Limited to the agreed 165 min'],
    ['15:20:00', 60, 60, 'Limited to the agreed 60 min'],
    ['14:46:00', 30, 50, 'Rounded up to the agreed 50 min'],
    ['14:05:00', 60, 30, '60 min minimum, limited to the agreed 30 min'],
  ])(
    'ending at %s with minMinutes %i and billedMinutes %i is: %s',
    (endTime, minMinutes, billedMinutes, expectedHint) => {
      const invoicedJob = buildInvoicedJob(
        { ...buildTimes(endTime), category: buildCategory({ minMinutes }) },
        { billedMinutes },
      );

      expect(getChargeLines(invoicedJob).at(-1)?.hint).toBe(expectedHint);
    },
  );
});

describe('formatWorkedTime', () => {
  it('gives the start, the end and the whole minutes between them', () => {
    const { job } = buildInvoicedJob(buildTimes('15:10:40'));

    expect(formatWorkedTime(job)).toMatch(/^2:00\sPM–3:10\sPM · 70 min$/);
  });

  it('does not call a job of a few seconds 0 min', () => {
    const { job } = buildInvoicedJob(buildTimes('14:00:20'));

    expect(formatWorkedTime(job)).toContain('under 1 min');
  });

  it('returns undefined for a cached job without endedAt', () => {
    const { job } = buildInvoicedJob({ endedAt: null });

    expect(formatWorkedTime(job)).toBeUndefined();
  });
});

it('keeps all three decimals of a tax rate', () => {
  const { invoice } = buildInvoicedJob({}, { taxRatePct: 8.875 });

  expect(formatTaxLabel(invoice)).toBe('Tax 8.875%');
});
