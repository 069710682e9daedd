import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import { useOfferResponse } from '@/hooks/offers/useOfferResponse';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Offer } from '@/types/models';

type ClosedResponse = Exclude<Offer['response'], 'pending'> | 'unconfirmed';

const NOTICE_BY_RESPONSE: Record<ClosedResponse, ComponentProps<typeof NoticeCard>> = {
  taken: {
    icon: 'close-circle',
    title: 'Job no longer available',
    message: 'Another worker took it, or the customer cancelled.',
  },
  expired: {
    icon: 'time',
    title: 'Offer expired',
    message: 'If nobody takes the job, you may be offered it again.',
  },
  unconfirmed: {
    icon: 'cloud-offline',
    title: 'Accept not confirmed',
    message: 'If it got through, the job opens as soon as you’re connected.',
  },
  declined: {
    icon: 'remove-circle',
    tone: 'neutral',
    title: 'You declined this offer',
    message: 'You won’t be offered this job again.',
  },
  accepted: { icon: 'checkmark-circle', tone: 'success', title: 'You accepted this job' },
};

export function OfferActions({ offer }: { offer: Offer }): ReactElement {
  const navigation = useAppNavigation();
  const openJobTab = useOpenJobTab();
  const isFocused = useIsFocused();
  const { state, isAccepting, isDeclining, hasDeclined, errorMessage, acceptOffer, declineOffer } =
    useOfferResponse(offer);
  const isAssigned = state === 'assigned';
  const notice = state === 'pending' || isAssigned ? null : NOTICE_BY_RESPONSE[state];

  useAnnouncement(notice?.title);

  // The assignment can arrive in the reply, a socket event or a refetch, so no callback covers it.
  useEffect(() => {
    if (isAssigned && isFocused) {
      openJobTab();
    }
  }, [isAssigned, isFocused, openJobTab]);

  // goBack closes the top screen, which can be another offer by the time the reply arrives.
  useEffect(() => {
    if (hasDeclined && isFocused) {
      navigation.goBack();
    }
  }, [hasDeclined, isFocused, navigation]);

  return (
    <>
      {notice ? <NoticeCard {...notice} /> : <FieldError message={errorMessage} />}
      <View style={styles.row}>
        {notice ? (
          <Button
            label="Close"
            variant="outline"
            onPress={navigation.goBack}
            style={styles.secondary}
          />
        ) : (
          <Button
            label="Decline"
            variant="outline"
            isLoading={isDeclining}
            disabled={isAccepting || isAssigned}
            onPress={declineOffer}
            style={styles.secondary}
          />
        )}
        <Button
          label="Accept"
          isLoading={isAccepting || isAssigned}
          disabled={notice !== null || isDeclining}
          onPress={acceptOffer}
          style={styles.primary}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
