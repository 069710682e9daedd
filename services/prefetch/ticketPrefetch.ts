import type { QueryContext } from '@/services/queries/queryClient';
import { getTicketListQuery, getTicketQuery } from '@/services/queries/ticketQueries';
import type { WorkerSocket } from '@/services/realtime/workerSocket';
import type { TicketDetail } from '@/types/models';

import { schedulePrefetch } from './schedulePrefetch';

const RECENT_TICKET_COUNT = 10;

async function prefetchTickets(context: QueryContext): Promise<void> {
  const { queryClient } = context;
  const { pages } = await queryClient.fetchInfiniteQuery(getTicketListQuery(context));
  for (const { id } of pages[0]?.items.slice(0, RECENT_TICKET_COUNT) ?? []) {
    const ticketQuery = getTicketQuery(context, id);
    // A closed ticket is read-only, so its cached copy is current.
    if (queryClient.getQueryData<TicketDetail>(ticketQuery.queryKey)?.state !== 'closed') {
      await queryClient.fetchQuery(ticketQuery);
    }
  }
}

/** Caches the first page of tickets and the newest threads for offline use. */
export function startTicketPrefetch(context: QueryContext, socket: WorkerSocket): void {
  schedulePrefetch(socket, () => prefetchTickets(context));
}
