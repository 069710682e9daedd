import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { invoices } from '../invoices/invoices.model.js';
import { jobs } from '../jobs/jobs.model.js';
import { payouts, type PayoutRow } from './payouts.model.js';

/**
 * An invoice outside its worker's pending payout is paid. In a list, pass `workerId` as a value:
 * PostgreSQL then hashes the pending ids once, rather than reading the array for each row.
 */
export function getPayoutStateExpression(workerId: string | Column): SQL<PayoutRow['state']> {
  return sql`
    case when ${invoices.id} in (
      select unnest(${payouts.invoiceIds}) from ${payouts}
      where ${payouts.workerId} = ${workerId} and ${payouts.state} = 'pending'
    ) then 'pending' else 'paid' end`;
}

/** For a query that joins one invoice and its job. */
export const invoicePayoutState = getPayoutStateExpression(jobs.workerId);

/** Call with the worker locked. Creates the pending payout if the worker has none. */
export async function addToPendingPayout(
  transaction: Executor,
  addition: Pick<PayoutRow, 'workerId' | 'invoiceIds' | 'amount'>,
): Promise<void> {
  await transaction
    .insert(payouts)
    .values(addition)
    .onConflictDoUpdate({
      target: payouts.workerId,
      targetWhere: sql`${payouts.state} = 'pending'`,
      set: {
        invoiceIds: sql`${payouts.invoiceIds} || excluded.invoice_ids`,
        amount: sql`${payouts.amount} + excluded.amount`,
      },
    });
}
