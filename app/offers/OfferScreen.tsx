import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { JobBrief } from '@/components/jobs/JobBrief';
import { OfferActions } from '@/components/offers/OfferActions';
import { OfferAreaMap } from '@/components/offers/OfferAreaMap';
import { OfferTerms } from '@/components/offers/OfferTerms';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOffer } from '@/hooks/offers/useOffers';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ScreenProps } from '@/types/navigation';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatOfferDistance, hasDelayedStart } from '@/utils/offers';

export function OfferScreen({ navigation, route }: ScreenProps<'Offer'>): ReactElement {
  const offerQuery = useOffer(route.params.offerId);
  const offer = offerQuery.data;
  // In a small window, the map would push the pay and the countdown out of view.
  const isMapFirst = !useIsNarrowWindow();

  return (
    <Screen
      header={
        <ScreenHeader
          title={offer?.category.name ?? 'Offer'}
          subtitle={offer && `${offer.addressArea} · ${formatOfferDistance(offer)} away`}
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={offer && <OfferActions offer={offer} />}
    >
      {offer ? (
        <>
          {hasDelayedStart(offer) && offer.response === 'pending' && (
            <NoticeCard
              icon="calendar"
              title={`Starts later: ${formatDayAndTime(offer.scheduledAt)}`}
              message="Accepting keeps you busy until then, so you won’t get other offers."
            />
          )}
          {isMapFirst && <OfferAreaMap offer={offer} />}
          <OfferTerms offer={offer} />
          {!isMapFirst && <OfferAreaMap offer={offer} />}
          <JobBrief instructions={offer.instructions} requirements={offer.requirements} />
        </>
      ) : (
        <QueryFallback query={offerQuery} />
      )}
    </Screen>
  );
}
