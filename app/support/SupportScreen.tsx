import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { TicketCard } from '@/components/support/TicketCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTicketCounts, useTickets } from '@/hooks/support/useTickets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/utils/text';

export function SupportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useTickets();
  const counts = useTicketCounts();
  const hasTickets = counts !== undefined && counts.totalCount > 0;
  const subtitle = hasTickets
    ? `${formatCount(counts.totalCount, 'ticket')} · ${counts.activeCount} active`
    : 'Help with jobs, payments and the app';

  return (
    <Screen
      isScrollable={!hasTickets}
      onRefresh={query.refetch}
      header={<ScreenHeader title="Support" subtitle={subtitle} />}
      banner={<ConnectionBanner />}
      footer={
        <Button label="New ticket" icon="add" onPress={() => navigation.navigate('NewTicket')} />
      }
    >
      {query.data === undefined && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="help-buoy"
          title="No tickets"
          message="Something wrong at a site, with a payment or in the app? Tell us and we’ll help."
        />
      )}
      {hasTickets && (
        <PagedList
          query={query}
          onRefresh={query.refetch}
          renderItem={({ item }) => <TicketCard ticket={item} />}
        />
      )}
    </Screen>
  );
}
