import { unwrapResult } from '@/services/api/apiClient';
import type { Unsubscribe } from '@/services/appServices';
import {
  getEarningsJobsQuery,
  getEarningsQuery,
  getInvoiceQuery,
  getPayoutsQuery,
} from '@/services/queries/earningsQueries';
import { getCachedCurrentJob, storeJob } from '@/services/queries/jobQueries';
import { watchQueryData, type QueryContext } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { WorkerSocket } from '@/services/realtime/workerSocket';
import type { Invoice } from '@/types/models';
import { getPeriod } from '@/utils/earningsPeriods';

import { schedulePrefetch } from './schedulePrefetch';

const RECENT_INVOICE_COUNT = 20;

/** Only an invoice's `payoutState` changes, so a cached one is refetched only when that differs. */
async function prefetchRecentInvoices(context: QueryContext): Promise<void> {
  const { api, queryClient } = context;
  const query = { state: 'completed', limit: RECENT_INVOICE_COUNT } as const;
  const { items: jobs } = await unwrapResult(api.GET('/api/jobs', { params: { query } }));
  const { pages } = await queryClient.fetchInfiniteQuery(getPayoutsQuery(context, 'pending'));
  const pendingInvoices = pages[0]?.items[0]?.invoices ?? [];

  for (const job of jobs) {
    storeJob(queryClient, job);
    const invoiceQuery = getInvoiceQuery(context, job.id);
    const payoutState = pendingInvoices.some(({ jobId }) => jobId === job.id) ? 'pending' : 'paid';
    if (queryClient.getQueryData<Invoice>(invoiceQuery.queryKey)?.payoutState !== payoutState) {
      await queryClient.fetchQuery({ ...invoiceQuery, staleTime: 0 });
    }
  }
}

/** Sends one request at a time, so that it never delays an Accept on a slow connection. */
async function prefetchEarnings(context: QueryContext): Promise<void> {
  const { queryClient } = context;
  for (const unit of ['week', 'day', 'month'] as const) {
    const period = getPeriod(unit, new Date());
    await queryClient.fetchQuery(getEarningsQuery(context, period));
    await queryClient.fetchInfiniteQuery(getEarningsJobsQuery(context, period));
  }
  await prefetchRecentInvoices(context);
  await queryClient.fetchInfiniteQuery(getPayoutsQuery(context, 'paid'));
}

/**
 * Caches the current periods, the payouts and the recent invoices for offline use: on the first
 * connection and after each completed job.
 */
export function startEarningsPrefetch(context: QueryContext, socket: WorkerSocket): Unsubscribe {
  const { queryClient } = context;
  const runPrefetch = schedulePrefetch(socket, () => prefetchEarnings(context));
  let previousJobState = getCachedCurrentJob(queryClient)?.state;

  return watchQueryData(queryClient, queryKeys.currentJob, () => {
    const jobState = getCachedCurrentJob(queryClient)?.state;
    if (jobState === 'completed' && previousJobState !== 'completed') {
      // Deferred until storeJob has invalidated the earnings.
      queueMicrotask(runPrefetch);
    }
    previousJobState = jobState;
  });
}
