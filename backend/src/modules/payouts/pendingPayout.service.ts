import { sql } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { invoices } from '../invoices/invoices.model.js';
import { jobs } from '../jobs/jobs.model.js';
import { payouts, type PayoutRow } from './payouts.model.js';

/** For a query that joins invoices and jobs. An invoice outside the pending payout is paid. */
export const invoicePayoutState = sql<PayoutRow['state']>`
  case when exists (
    select from ${payouts}
    where ${payouts.workerId} = ${jobs.workerId}
      and ${payouts.state} = 'pending'
      and ${invoices.id} = any(${payouts.invoiceIds})
  ) then 'pending' else 'paid' end`;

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
