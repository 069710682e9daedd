import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { TicketReplyBar } from '@/components/support/TicketReplyBar';
import { TicketThread } from '@/components/support/TicketThread';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTicket } from '@/hooks/support/useTickets';
import type { ScreenProps } from '@/types/navigation';
import { APPEARANCE_BY_CATEGORY, BADGE_BY_TICKET_STATE } from '@/utils/tickets';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>): ReactElement {
  const query = useTicket(route.params.ticketId);
  const ticket = query.data;
  const subtitle =
    ticket &&
    `${APPEARANCE_BY_CATEGORY[ticket.category].label} · ${BADGE_BY_TICKET_STATE[ticket.state].label}`;

  return (
    <Screen
      isScrollable={ticket === undefined}
      header={<ScreenHeader title="Ticket" subtitle={subtitle} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
      footer={ticket && <TicketReplyBar ticket={ticket} />}
    >
      {ticket ? (
        <TicketThread ticket={ticket} onRefresh={query.refetch} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
