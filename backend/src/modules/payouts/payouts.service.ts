import { and, eq, sql, type SQL } from 'drizzle-orm';

import { getOnlyRow } from '../../core/database.js';
import { createPage, getPageClauses, type Page, type PageClauses } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { invoices } from '../invoices/invoices.model.js';
import { payouts } from './payouts.model.js';
import type { Payout, PayoutListQuery } from './payouts.validation.js';

// PostgreSQL builds the list, because a page holds over 1,000 invoices and mapping rows costs more.
const invoiceList = sql<Payout['invoices']>`(
  select coalesce(json_agg(entry order by sort_index), '[]')
  from unnest(invoice_ids) with ordinality as member (invoice_id, sort_index),
  lateral (
    select id, job_id as "jobId", number, subtotal,
      to_char(issued_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "issuedAt"
    from ${invoices} where id = member.invoice_id
  ) as entry
)`;

async function findPayouts({ config, database }: Runtime, clauses: PageClauses): Promise<Payout[]> {
  const { id, workerId, amount, state, paidAt, createdAt } = payouts;
  const rows = await database
    .select({ id, workerId, amount, state, paidAt, createdAt, invoices: invoiceList })
    .from(payouts)
    .where(clauses.where)
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  return rows.map((payout) => ({
    ...payout,
    currency: config.CURRENCY,
    invoiceIds: payout.invoices.map((invoice) => invoice.id),
  }));
}

export async function getPayout(runtime: Runtime, payoutId: string): Promise<Payout> {
  return getOnlyRow(
    await findPayouts(runtime, { where: eq(payouts.id, payoutId), orderBy: [], limit: 1 }),
  );
}

export async function listPayouts(
  runtime: Runtime,
  query: PayoutListQuery,
  accessFilter?: SQL,
): Promise<Page<Payout>> {
  const clauses = getPageClauses(payouts.createdAt, payouts.id, query);
  const items = await findPayouts(runtime, {
    ...clauses,
    where: and(accessFilter, query.state && eq(payouts.state, query.state), clauses.where),
  });
  return createPage(items, query, (payout) => payout.createdAt);
}

export function listWorkerPayouts(
  runtime: Runtime,
  workerId: string,
  query: PayoutListQuery,
): Promise<Page<Payout>> {
  return listPayouts(runtime, query, eq(payouts.workerId, workerId));
}
