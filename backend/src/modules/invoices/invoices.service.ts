import { randomUUID } from 'node:crypto';

import { minutesInHour } from 'date-fns/constants';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { getLocalDate } from '../../core/calendar.js';
import { getDatabaseTime, getOnlyRow, type Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import { jobs, type JobRow } from '../jobs/jobs.model.js';
import { addToPendingPayout, invoicePayoutState } from '../payouts/pendingPayout.service.js';
import type { WorkerRow } from '../workers/workers.model.js';
import { calculateTimeCharge, type Charge } from './billing.js';
import { invoiceCounters, invoices, type InvoiceLine, type InvoiceRow } from './invoices.model.js';
import type { Invoice } from './invoices.validation.js';

const INVOICE_NUMBER_DIGIT_COUNT = 6;

interface NewInvoice {
  id: string;
  job: JobRow;
  worker: WorkerRow;
  charge: Charge;
  issuedAt: Date;
}

function createInvoiceLines(job: JobRow, billedMinutes: number): InvoiceLine[] {
  return [
    { label: 'Base fee', qty: 1, unit: job.baseFee, amount: job.baseFee },
    {
      label: job.categoryName,
      qty: Number((billedMinutes / minutesInHour).toFixed(4)),
      unit: job.hourlyRate,
      amount: calculateTimeCharge(job.hourlyRate, billedMinutes),
    },
  ];
}

async function allocateInvoiceNumber(transaction: Executor, year: number): Promise<string> {
  const { lastNumber } = getOnlyRow(
    await transaction
      .insert(invoiceCounters)
      .values({ year, lastNumber: 1 })
      .onConflictDoUpdate({
        target: invoiceCounters.year,
        set: { lastNumber: sql`${invoiceCounters.lastNumber} + 1` },
      })
      .returning(),
  );
  return `INV-${year}-${String(lastNumber).padStart(INVOICE_NUMBER_DIGIT_COUNT, '0')}`;
}

/** Stores the invoice under the next number of the year that holds `issuedAt`. */
export async function insertInvoice(
  { transaction, config }: UnitOfWork,
  { id, job, worker, charge, issuedAt }: NewInvoice,
): Promise<InvoiceRow> {
  const { year } = getLocalDate(issuedAt, config.BUSINESS_TIME_ZONE);
  const invoice = {
    id,
    jobId: job.id,
    number: await allocateInvoiceNumber(transaction, year),
    lines: createInvoiceLines(job, charge.billedMinutes),
    ...charge,
    taxRatePct: job.taxRatePct,
    currency: job.currency,
    businessName: config.BUSINESS_NAME,
    workerName: worker.name,
    issuedAt,
  };
  await transaction.insert(invoices).values(invoice);
  return invoice;
}

/** Call last, with the job and the worker locked: it blocks other completions until commit. */
export async function issueInvoice(
  unit: UnitOfWork,
  job: JobRow,
  worker: WorkerRow,
  charge: Charge,
): Promise<void> {
  const { transaction } = unit;
  const id = randomUUID();
  await addToPendingPayout(transaction, {
    workerId: worker.id,
    invoiceIds: [id],
    amount: charge.subtotal,
  });

  // Keeps issuedAt in number order. The counter's row lock cannot, as issuedAt selects that row.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('invoice_counters'))`);
  const issuedAt = await getDatabaseTime(transaction);
  const invoice = await insertInvoice(unit, { id, job, worker, charge, issuedAt });
  await enqueueWebhook(unit, 'invoice.issued', {
    ...invoice,
    payoutState: 'pending',
  } satisfies Invoice);
}

async function getInvoice(executor: Executor, jobId: string, accessFilter?: SQL): Promise<Invoice> {
  const [invoice] = await executor
    .select({ ...getTableColumns(invoices), payoutState: invoicePayoutState })
    .from(invoices)
    .innerJoin(jobs, eq(jobs.id, invoices.jobId))
    .where(and(eq(invoices.jobId, jobId), accessFilter));
  if (invoice === undefined) {
    throw createNotFoundError('The invoice of job', jobId);
  }
  return invoice;
}

export function getWorkerInvoice(
  { database }: Runtime,
  workerId: string,
  jobId: string,
): Promise<Invoice> {
  return getInvoice(database, jobId, eq(jobs.workerId, workerId));
}

export function getCustomerInvoice({ database }: Runtime, jobId: string): Promise<Invoice> {
  return getInvoice(database, jobId);
}
