import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Earnings, EarningsJob, Invoice, Page, Payout } from '@/types/models';
import { getPeriodQuery, type Period } from '@/utils/earningsPeriods';

import { cursorPagination, type PagedQueryOptions } from './pagination';
import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

/** Below the default, because each payout carries all of its invoices. */
const PAYOUTS_PER_PAGE = 10;

export function getEarningsQuery({ api }: QueryContext, period: Period): UseQueryOptions<Earnings> {
  const query = getPeriodQuery(period);
  return {
    queryKey: [...queryKeys.earnings, 'summary', query],
    queryFn: () => unwrapResult(api.GET('/api/earnings', { params: { query } })),
  };
}

export function getEarningsJobsQuery(
  { api }: QueryContext,
  period: Period,
): PagedQueryOptions<Page<EarningsJob>> {
  const periodQuery = getPeriodQuery(period);
  return {
    queryKey: [...queryKeys.earnings, 'jobs', periodQuery],
    queryFn({ pageParam }): Promise<Page<EarningsJob>> {
      const query = { ...periodQuery, cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/earnings/jobs', { params: { query } }));
    },
    ...cursorPagination,
  };
}

export function getPayoutsQuery(
  { api }: QueryContext,
  state: Payout['state'],
): PagedQueryOptions<Page<Payout>> {
  return {
    queryKey: [...queryKeys.payouts, state],
    queryFn({ pageParam }): Promise<Page<Payout>> {
      const query = { state, limit: PAYOUTS_PER_PAGE, cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/payouts', { params: { query } }));
    },
    ...cursorPagination,
  };
}

export function getInvoiceQuery({ api }: QueryContext, jobId: string): UseQueryOptions<Invoice> {
  return {
    queryKey: [...queryKeys.invoices, jobId],
    queryFn: () =>
      unwrapResult(api.GET('/api/jobs/{id}/invoice', { params: { path: { id: jobId } } })),
  };
}
