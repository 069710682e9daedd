import type { Payout } from '@/types/models';

export type PayoutRow =
  | { type: 'payout'; id: string; payout: Payout }
  | { type: 'invoice'; id: string; payout: Payout; invoice: Payout['invoices'][number] };

/** Each payout, then its invoices newest first. A flat list is virtualized within a payout too. */
export function getPayoutRows(payouts: Payout[]): PayoutRow[] {
  return payouts.flatMap((payout): PayoutRow[] => [
    { type: 'payout', id: payout.id, payout },
    ...payout.invoices
      .map((invoice): PayoutRow => ({ type: 'invoice', id: invoice.id, payout, invoice }))
      .reverse(),
  ]);
}
