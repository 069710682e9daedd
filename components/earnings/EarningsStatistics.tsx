import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Earnings } from '@/types/models';
import { formatMoney } from '@/utils/money';
import { formatRating } from '@/utils/ratings';

import { PAYOUT_APPEARANCE } from './payoutAppearance';
import { StatisticTile } from './StatisticTile';

export function EarningsStatistics({ earnings }: { earnings: Earnings }): ReactElement {
  const navigation = useAppNavigation();
  const { jobCount, ratingAvg, currency } = earnings;

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <StatisticTile
          icon="briefcase"
          label={jobCount === 1 ? 'Job' : 'Jobs'}
          value={String(jobCount)}
        />
        <StatisticTile
          icon="star"
          label="Average rating"
          value={ratingAvg === null ? 'None yet' : formatRating(ratingAvg)}
        />
      </View>
      <View style={styles.row}>
        <StatisticTile
          {...PAYOUT_APPEARANCE.pending}
          label="Pending payouts"
          value={formatMoney(earnings.pendingPayoutTotal, currency)}
          onPress={() => navigation.navigate('Payouts', { state: 'pending' })}
        />
        <StatisticTile
          {...PAYOUT_APPEARANCE.paid}
          label="Paid payouts"
          value={formatMoney(earnings.paidPayoutTotal, currency)}
          onPress={() => navigation.navigate('Payouts', { state: 'paid' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
