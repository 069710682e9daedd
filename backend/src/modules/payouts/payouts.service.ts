import { and, eq, sql, type SQL } from 'drizzle-orm';

import { getOnlyRow } from '../../core/database.js';
import { createPage, getPageClauses, type Page } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { invoices } from '../invoices/invoices.model.js';
import { payouts, type PayoutRow } from './payouts.model.js';
import type { Payout, PayoutListQuery } from './payouts.validation.js';

async function attachInvoices({ config, database }: Runtime, rows: PayoutRow[]): Promise<Payout[]> {
  const invoiceIds = rows.flatMap((payout) => payout.invoiceIds);
  const invoiceRows = await database
    .select({
      id: invoices.id,
      jobId: invoices.jobId,
      number: invoices.number,
      subtotal: invoices.subtotal,
      issuedAt: invoices.issuedAt,
    })
    .from(invoices)
    // One array parameter, because a page can hold more ids than a statement has parameters.
    .where(sql`${invoices.id} = any(${sql.param(invoiceIds)}::uuid[])`);
  const invoiceById = new Map(invoiceRows.map((invoice) => [invoice.id, invoice]));

  return rows.map((payout) => ({
    ...payout,
    currency: config.CURRENCY,
    invoices: payout.invoiceIds.flatMap((invoiceId) => invoiceById.get(invoiceId) ?? []),
  }));
}

export async function getPayoutDetails(runtime: Runtime, payout: PayoutRow): Promise<Payout> {
  return getOnlyRow(await attachInvoices(runtime, [payout]));
}

export async function listPayouts(
  runtime: Runtime,
  query: PayoutListQuery,
  accessFilter?: SQL,
): Promise<Page<Payout>> {
  const clauses = getPageClauses(payouts.createdAt, payouts.id, query);
  const rows = await runtime.database
    .select()
    .from(payouts)
    .where(and(accessFilter, query.state && eq(payouts.state, query.state), clauses.where))
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  const page = createPage(rows, query, (payout) => payout.createdAt);
  return { ...page, items: await attachInvoices(runtime, page.items) };
}

export function listWorkerPayouts(
  runtime: Runtime,
  workerId: string,
  query: PayoutListQuery,
): Promise<Page<Payout>> {
  return listPayouts(runtime, query, eq(payouts.workerId, workerId));
}
