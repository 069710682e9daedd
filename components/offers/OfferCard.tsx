import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Offer } from '@/types/models';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatDuration } from '@/utils/measurements';
import { formatMoney } from '@/utils/money';
import { formatOfferDistance, getOfferLifetimeMs } from '@/utils/offers';

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const areaText = `${offer.addressArea} · ${formatOfferDistance(offer)}`;
  const payText = formatMoney(offer.estimatedSubtotal, offer.currency);
  const timeText = formatDayAndTime(offer.scheduledAt);

  return (
    <Card
      aria-label={`Offer: ${offer.category.name}, ${areaText}, ${payText}, ${timeText}`}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
      style={styles.card}
    >
      <SummaryRow
        isLarge
        icon={isNarrow ? undefined : offer.category.icon}
        title={offer.category.name}
        subtitle={areaText}
        trailing={
          <CountdownRing deadlineMs={offer.deadlineMs} totalMs={getOfferLifetimeMs(offer)} />
        }
      />
      <Divider />
      <View style={styles.row}>
        <View style={styles.column}>
          <AppText variant="heading" color="success">
            {payText}
          </AppText>
          <AppText variant="secondary" color="secondary">
            Expected pay
          </AppText>
        </View>
        <View style={styles.column}>
          <AppText variant="label" align="right">
            {timeText}
          </AppText>
          <AppText variant="secondary" color="secondary" align="right">
            About {formatDuration(offer.estMinutes)}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
