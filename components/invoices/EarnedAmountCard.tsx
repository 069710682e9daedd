import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { sizes, tones } from '@/constants/theme';
import type { Invoice } from '@/types/models';
import { formatMoney } from '@/utils/money';

export function EarnedAmountCard({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <Card tone="success" isTinted style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="label" color="label">
          You earn
        </AppText>
        <AppText variant="display" color="success" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(invoice.subtotal, invoice.currency)}
        </AppText>
        <AppText variant="secondary" color="label">
          Total minus tax · {invoice.payoutState === 'paid' ? 'paid out' : 'payout pending'}
        </AppText>
      </View>
      <View style={styles.checkmark}>
        <Icon name="checkmark" size={26} color="onAccent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  checkmark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: tones.success.fill,
  },
});
