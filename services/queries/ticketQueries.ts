import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Page, Ticket, TicketDetail } from '@/types/models';
import type { UnsentMessage } from '@/utils/messageRows';

import { cursorPagination, type PagedQueryOptions } from './pagination';
import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

export interface TicketCounts {
  totalCount: number;
  activeCount: number;
}

export function getTicketKey(ticketId: string): QueryKey {
  return [...queryKeys.tickets, 'detail', ticketId];
}

export function getTicketListQuery({
  api,
}: QueryContext): PagedQueryOptions<Page<Ticket> & TicketCounts> {
  return {
    queryKey: [...queryKeys.tickets, 'list'],
    queryFn({ pageParam }) {
      const query = { cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/tickets', { params: { query } }));
    },
    ...cursorPagination,
  };
}

export function getTicketQuery(
  { api }: QueryContext,
  ticketId: string,
): UseQueryOptions<TicketDetail> {
  return {
    queryKey: getTicketKey(ticketId),
    queryFn: () =>
      unwrapResult(api.GET('/api/tickets/{id}', { params: { path: { id: ticketId } } })),
  };
}

export async function refreshTickets(queryClient: QueryClient): Promise<void> {
  // Invalidation reuses a first fetch that is in flight, and its reply may predate the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.tickets });
  await queryClient.invalidateQueries({ queryKey: queryKeys.tickets });
}

export async function sendTicketReply(
  { api, queryClient }: QueryContext,
  ticketId: string,
  reply: UnsentMessage,
): Promise<void> {
  const message = await unwrapResult(
    api.POST('/api/tickets/{id}/messages', { params: { path: { id: ticketId } }, body: reply }),
  );
  queryClient.setQueryData<TicketDetail>(getTicketKey(ticketId), (ticket) =>
    ticket?.messages.every(({ id }) => id !== message.id)
      ? { ...ticket, messages: [...ticket.messages, message] }
      : undefined,
  );
  void refreshTickets(queryClient);
}
