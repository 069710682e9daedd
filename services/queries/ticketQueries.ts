import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { TicketDetail } from '@/types/models';
import type { UnsentMessage } from '@/utils/messageRows';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

export function getTicketKey(ticketId: string): QueryKey {
  return [...queryKeys.tickets, 'detail', ticketId];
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
