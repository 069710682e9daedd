import { getCurrentJobQuery, getJobQuery, storeJob } from '@/services/queries/jobQueries';
import { storeMessage } from '@/services/queries/messageQueries';
import { closeOffer, getOfferListQuery, storeOffer } from '@/services/queries/offerQueries';
import type { QueryContext } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import {
  getTicketListQuery,
  getTicketQuery,
  refreshTickets,
} from '@/services/queries/ticketQueries';

import type { WorkerSocket } from './workerSocket';

const SOCKET_UPDATED_PREFIXES: unknown[] = [
  ...queryKeys.offers,
  ...queryKeys.currentJob,
  ...queryKeys.messages,
  ...queryKeys.tickets,
];

/** `extension:update` needs no handler: the backend sends `job:update` with it. */
export function syncCacheWithSocket(context: QueryContext, socket: WorkerSocket): void {
  const { queryClient } = context;

  // Delivery is at most once, so anything may have changed while the socket was down.
  socket.on('connect', async () => {
    // Invalidation reuses a first fetch that is in flight, and its reply may predate the connection.
    await queryClient.cancelQueries({
      type: 'active',
      predicate: ({ queryKey: [prefix] }) => SOCKET_UPDATED_PREFIXES.includes(prefix),
    });
    await Promise.all([
      queryClient.invalidateQueries(),
      // Invalidation refetches only what is on screen, and these raise alerts without a screen too.
      queryClient.prefetchQuery(getOfferListQuery(context)),
      queryClient.prefetchQuery(getCurrentJobQuery(context)),
    ]);
  });

  socket.on('offer:new', (offer) => storeOffer(queryClient, offer));
  socket.on('offer:taken', ({ jobId }) => closeOffer(queryClient, jobId, 'taken'));
  socket.on('job:update', (job) => storeJob(queryClient, job));
  socket.on('ticket:update', async ({ ticketId }) => {
    await refreshTickets(queryClient);
    // These keep the change readable offline when no ticket screen is mounted.
    await queryClient.prefetchInfiniteQuery(getTicketListQuery(context));
    await queryClient.prefetchQuery(getTicketQuery(context, ticketId));
  });
  socket.on('chat:message', (message) => {
    storeMessage(queryClient, message);
    if (message.author === 'customer') {
      // Refreshes job.unreadMessageCount.
      void queryClient.prefetchQuery({ ...getJobQuery(context, message.jobId), staleTime: 0 });
    }
  });
}
