import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Ticket } from '@/types/models';
import { formatDay, formatDayAndTime } from '@/utils/dateFormats';
import { APPEARANCE_BY_CATEGORY, BADGE_BY_TICKET_STATE } from '@/utils/tickets';

export function TicketSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const { label, icon } = APPEARANCE_BY_CATEGORY[ticket.category];

  return (
    <SummaryRow
      icon={icon}
      title={label}
      subtitle={isNarrow ? formatDay(ticket.createdAt) : formatDayAndTime(ticket.createdAt)}
      trailing={<Badge {...BADGE_BY_TICKET_STATE[ticket.state]} />}
    />
  );
}
