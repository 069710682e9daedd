import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import type { ApiSchemas, Earnings, EarningsJob, Invoice, Payout } from '@/types/models';
import type { InvoicedJob } from '@/utils/invoiceDetails';

import { buildInvoice, buildJob, getTimestamp } from '../fakes/server/records';

/** A job worked from 2:00 PM to 3:10 PM in New York, and its invoice for 75 minutes. */
export function buildInvoicedJob(
  jobOverrides: Partial<ApiSchemas['Job']> = {},
  invoiceOverrides: Partial<Invoice> = {},
): InvoicedJob {
  const job = buildJob({
    state: 'completed',
    addressFull: null,
    lat: null,
    lng: null,
    startedAt: '2026-11-06T19:00:00.000Z',
    endedAt: '2026-11-06T20:10:00.000Z',
    maxBillableMinutes: 120,
    ...jobOverrides,
  });
  return { job, invoice: buildInvoice({ jobId: job.id, ...invoiceOverrides }) };
}

export function buildEarningsJob({ job, invoice }: InvoicedJob): EarningsJob {
  return {
    id: job.id,
    category: job.category,
    addressArea: job.addressArea,
    rating: job.rating,
    endedAt: invoice.issuedAt,
    currency: invoice.currency,
    subtotal: invoice.subtotal,
    payoutState: invoice.payoutState,
    invoiceNumber: invoice.number,
  };
}

export function buildPayout(invoices: Invoice[], overrides: Partial<Payout> = {}): Payout {
  return {
    id: randomUUID(),
    workerId: randomUUID(),
    invoiceIds: invoices.map(({ id }) => id),
    invoices: invoices.map(({ id, jobId, number, subtotal, issuedAt }) => ({
      id,
      jobId,
      number,
      subtotal,
      issuedAt,
    })),
    amount: invoices.reduce((sum, { subtotal }) => sum + subtotal, 0),
    currency: 'USD',
    state: 'pending',
    paidAt: null,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildBuckets(
  firstStart: string,
  hoursPerBucket: number,
  totals: number[],
): Earnings['buckets'] {
  return totals.map((total, index) => ({
    startsAt: addHours(firstStart, index * hoursPerBucket).toISOString(),
    total,
  }));
}
