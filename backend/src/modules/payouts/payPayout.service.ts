import { eq, inArray, sum } from 'drizzle-orm';

import { databaseTime, getOnlyRow, type Executor } from '../../core/database.js';
import { createNotFoundError, createValidationError, ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { invoices } from '../invoices/invoices.model.js';
import { lockWorkerRow } from '../workers/workers.service.js';
import { payouts, type PayoutRow } from './payouts.model.js';
import { getPayout } from './payouts.service.js';
import type { Payout } from './payouts.validation.js';
import { addToPendingPayout } from './pendingPayout.service.js';

/** Locks the worker and then the payout, in the same order as a job's completion. */
async function lockPayoutRow(transaction: Executor, payoutId: string): Promise<PayoutRow> {
  const hasId = eq(payouts.id, payoutId);
  const [owner] = await transaction.select({ id: payouts.workerId }).from(payouts).where(hasId);
  if (owner === undefined) {
    throw createNotFoundError('Payout', payoutId);
  }
  await lockWorkerRow(transaction, owner.id);
  return getOnlyRow(await transaction.select().from(payouts).where(hasId).for('no key update'));
}

function excludeIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter((id) => !excludedIdSet.has(id));
}

function assertRepeatedPayment(payout: PayoutRow, invoiceIds: string[]): void {
  const hasSameCount = invoiceIds.length === payout.invoiceIds.length;
  if (!hasSameCount || excludeIds(invoiceIds, payout.invoiceIds).length > 0) {
    throw new ProblemError(
      'invalid_transition',
      `Payout ${payout.id} is already paid, with different invoiceIds`,
    );
  }
}

async function recordPayment(
  transaction: Executor,
  payout: PayoutRow,
  invoiceIds: string[],
): Promise<PayoutRow> {
  const [unknownId] = excludeIds(invoiceIds, payout.invoiceIds);
  if (unknownId !== undefined) {
    throw createValidationError('invoiceIds', `Invoice ${unknownId} is not in payout ${payout.id}`);
  }

  const unpaidIds = excludeIds(payout.invoiceIds, invoiceIds);
  const { amount } = getOnlyRow(
    await transaction
      .select({ amount: sum(invoices.subtotal).mapWith(Number) })
      .from(invoices)
      .where(inArray(invoices.id, invoiceIds)),
  );
  const paidPayout = getOnlyRow(
    await transaction
      .update(payouts)
      .set({
        state: 'paid',
        paidAt: databaseTime,
        // Keeps the order of issue, whatever the order in the request.
        invoiceIds: excludeIds(payout.invoiceIds, unpaidIds),
        amount,
      })
      .where(eq(payouts.id, payout.id))
      .returning(),
  );
  if (unpaidIds.length > 0) {
    await addToPendingPayout(transaction, {
      workerId: payout.workerId,
      invoiceIds: unpaidIds,
      amount: payout.amount - amount,
    });
  }
  return paidPayout;
}

/** Pays exactly `invoiceIds`, so an invoice issued since the payout was read stays pending. */
export async function payPayout(
  runtime: Runtime,
  payoutId: string,
  invoiceIds: string[],
): Promise<Payout> {
  const paidPayout = await runUnitOfWork(runtime, async ({ transaction }) => {
    const payout = await lockPayoutRow(transaction, payoutId);
    if (payout.state === 'paid') {
      assertRepeatedPayment(payout, invoiceIds);
      return payout;
    }
    return recordPayment(transaction, payout, invoiceIds);
  });
  return getPayout(runtime, paidPayout.id);
}
