import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { selectItems } from '@/services/queries/pagination';
import {
  getTicketListQuery,
  getTicketQuery,
  type TicketCounts,
} from '@/services/queries/ticketQueries';
import type { Ticket, TicketDetail } from '@/types/models';

export function useTickets(): UseInfiniteQueryResult<Ticket[]> {
  return useInfiniteQuery({ ...getTicketListQuery(useSession()), select: selectItems });
}

export function useTicketCounts(): TicketCounts | undefined {
  return useInfiniteQuery(getTicketListQuery(useSession())).data?.pages[0];
}

export function useTicket(ticketId: string): UseQueryResult<TicketDetail> {
  return useQuery(getTicketQuery(useSession(), ticketId));
}
