import { stringify, type Options } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';

import { getLocalDate } from '../../core/calendar.js';
import { getDecimalCount } from '../../core/currency.js';
import type { Runtime } from '../../core/runtime.js';
import { invoices } from '../invoices/invoices.model.js';
import { jobs } from '../jobs/jobs.model.js';
import { getPayoutStateExpression } from '../payouts/pendingPayout.service.js';
import { completedJobEndTime, getCompletedJobFilter } from './earnings.service.js';
import type { ExportQuery } from './earnings.validation.js';
import { getExportInterval } from './periods.js';

const CSV_OPTIONS: Options = {
  header: true,
  columns: {
    date: 'Date',
    invoiceNumber: 'Invoice number',
    category: 'Category',
    area: 'Area',
    billedMinutes: 'Billed minutes',
    subtotal: 'Subtotal',
    tax: 'Tax',
    total: 'Total',
    currency: 'Currency',
    payoutState: 'Payout state',
  },
  // Excel reads a file without a byte order mark in a legacy encoding.
  bom: true,
  escape_formulas: true,
  // A spreadsheet may also split at these, and the remainder could start a formula.
  quoted_match: /[;\t]/,
};

/** Exact, because the input bounds keep an invoice's amounts below 15 significant digits. */
function formatMajorUnits(minorUnits: number, decimalCount: number): string {
  return (minorUnits / 10 ** decimalCount).toFixed(decimalCount);
}

/** One row per invoice, oldest first, dated by the end of its job like the earnings. */
export async function exportEarnings(
  { config, database }: Runtime,
  workerId: string,
  query: ExportQuery,
): Promise<string> {
  const rows = await database
    .select({
      endedAt: completedJobEndTime,
      invoiceNumber: invoices.number,
      category: jobs.categoryName,
      area: jobs.addressArea,
      billedMinutes: invoices.billedMinutes,
      subtotal: invoices.subtotal,
      tax: invoices.tax,
      total: invoices.total,
      currency: invoices.currency,
      payoutState: getPayoutStateExpression(workerId),
    })
    .from(jobs)
    .innerJoin(invoices, eq(invoices.jobId, jobs.id))
    .where(getCompletedJobFilter(workerId, getExportInterval(query)))
    .orderBy(jobs.endedAt, jobs.id);

  const decimalCount = getDecimalCount(config.CURRENCY);
  const records = rows.map((row) => ({
    ...row,
    date: getLocalDate(row.endedAt, query.timeZone).toString(),
    subtotal: formatMajorUnits(row.subtotal, decimalCount),
    tax: formatMajorUnits(row.tax, decimalCount),
    total: formatMajorUnits(row.total, decimalCount),
  }));
  return stringify(records, CSV_OPTIONS);
}
