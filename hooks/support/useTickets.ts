import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { cursorPagination } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { getTicketKey } from '@/services/queries/ticketQueries';
import type { Page, Ticket, TicketDetail } from '@/types/models';

interface TicketCounts {
  totalCount: number;
  activeCount: number;
}

type TicketPage = Page<Ticket> & TicketCounts;

function useTicketPages<Data>(
  select: (data: InfiniteData<TicketPage>) => Data,
): UseInfiniteQueryResult<Data> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.tickets, 'list'],
    queryFn({ pageParam }): Promise<TicketPage> {
      const query = { cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/tickets', { params: { query } }));
    },
    ...cursorPagination,
    select,
  });
}

export function useTickets(): UseInfiniteQueryResult<Ticket[]> {
  return useTicketPages(({ pages }) => pages.flatMap(({ items }) => items));
}

export function useTicketCounts(): TicketCounts | undefined {
  return useTicketPages(({ pages }) => pages[0]).data;
}

export function useTicket(ticketId: string): UseQueryResult<TicketDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: () =>
      unwrapResult(api.GET('/api/tickets/{id}', { params: { path: { id: ticketId } } })),
  });
}
