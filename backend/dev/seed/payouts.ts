import { addWeeks, setHours, startOfISOWeek } from 'date-fns';

import type { Executor } from '../../src/core/database.js';
import type { InvoiceRow } from '../../src/modules/invoices/invoices.model.js';
import { payouts } from '../../src/modules/payouts/payouts.model.js';

const PAYMENT_HOUR = 7;

function getPaymentTime(createdAt: Date): Date {
  return setHours(addWeeks(startOfISOWeek(createdAt), 1), PAYMENT_HOUR);
}

/** Pays each week's `invoices`, given oldest first, on the next Monday. The last week is pending. */
export async function seedPayouts(
  transaction: Executor,
  workerId: string,
  invoices: InvoiceRow[],
): Promise<void> {
  let unpaidInvoices = invoices;
  while (unpaidInvoices[0] !== undefined) {
    const createdAt = unpaidInvoices[0].issuedAt;
    const paidAt = getPaymentTime(createdAt);
    const weekInvoices = unpaidInvoices.filter(({ issuedAt }) => issuedAt < paidAt);
    unpaidInvoices = unpaidInvoices.slice(weekInvoices.length);
    await transaction.insert(payouts).values({
      workerId,
      invoiceIds: weekInvoices.map(({ id }) => id),
      amount: weekInvoices.reduce((sum, { subtotal }) => sum + subtotal, 0),
      createdAt,
      ...(unpaidInvoices.length > 0 && { state: 'paid', paidAt }),
    });
  }
}
