import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { OfferCard } from '@/components/offers/OfferCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useOpenOffers } from '@/hooks/offers/useOffers';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSession } from '@/hooks/useSession';
import { useWorker } from '@/hooks/worker/useWorker';
import type { Offer, Worker } from '@/types/models';

import { ActiveJobCard } from './ActiveJobCard';
import { LocationNotice, NotificationNotice } from './PermissionNotices';

function getEmptyMessage({ status, radiusKm }: Worker): string {
  return {
    offline: `Go online to see jobs within ${radiusKm} km.`,
    online: `New jobs within ${radiusKm} km will appear here.`,
    busy: 'Offers start again when your job ends.',
  }[status];
}

function renderOffer({ item }: { item: Offer }): ReactElement {
  return <OfferCard offer={item} />;
}

export function OfferList(): ReactElement {
  const { queryClient } = useSession();
  const worker = useWorker();
  const isShortWindow = useIsShortWindow();
  const offersQuery = useOpenOffers();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries());
  const offers = worker.status === 'busy' ? [] : (offersQuery.data ?? []);
  const isAwaitingOffers = worker.status === 'online' && offersQuery.data === undefined;

  return (
    <FlashList
      data={offers}
      keyExtractor={(offer) => offer.id}
      renderItem={renderOffer}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      // By default the list keeps its rows in place, which would insert a new offer out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <LocationNotice />
          <ActiveJobCard />
          {offers.length === 0 ? (
            <NotificationNotice />
          ) : (
            <SectionHeader
              isLarge
              title="Open offers"
              trailingText={`${offers.length} within ${worker.radiusKm} km`}
            />
          )}
        </View>
      }
      // Above the offers, the notice would push them out of view on a small phone.
      ListFooterComponent={offers.length > 0 ? <NotificationNotice /> : null}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        <View style={styles.empty}>
          {isAwaitingOffers ? (
            <QueryFallback query={offersQuery} />
          ) : (
            <EmptyState
              icon={isShortWindow ? undefined : 'file-tray-outline'}
              title="No offers"
              message={getEmptyMessage(worker)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.md },
  content: { flexGrow: 1 },
  empty: { flexGrow: 1, paddingTop: spacing.md },
});
