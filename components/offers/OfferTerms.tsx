import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import type { Offer } from '@/types/models';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatDuration } from '@/utils/measurements';
import { formatMoney } from '@/utils/money';
import { getOfferLifetimeMs } from '@/utils/offers';

function Term({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="secondary" color="secondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

export function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { category, currency } = offer;
  const durationText = formatDuration(offer.estMinutes);
  const rateText = `${formatMoney(category.hourlyRate, currency)}/h`;

  return (
    <Card>
      <View style={styles.pay}>
        <View style={styles.row}>
          <View accessible>
            <AppText variant="secondary" color="secondary">
              Expected pay
            </AppText>
            <AppText variant="display" color="success">
              {formatMoney(offer.estimatedSubtotal, currency)}
            </AppText>
          </View>
          {offer.response === 'pending' && (
            <View style={styles.row}>
              <AppText variant="secondary" color="secondary">
                Expires in
              </AppText>
              <CountdownRing deadlineMs={offer.deadlineMs} totalMs={getOfferLifetimeMs(offer)} />
            </View>
          )}
        </View>
        <AppText variant="secondary" color="secondary">
          {formatMoney(category.baseFee, currency)} base fee + {durationText} at {rateText}
        </AppText>
      </View>
      <Divider />
      <View style={styles.row}>
        <Term label="Rate" value={rateText} />
        <Term label="Time" value={formatDayAndTime(offer.scheduledAt)} />
        <Term label="Est. duration" value={durationText} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pay: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
