import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, FIXED_SHAPE_FONT_SCALE, spacing } from '@/constants/theme';
import { useEarnings } from '@/hooks/earnings/useEarnings';
import { useOfferReadiness } from '@/hooks/home/useOfferReadiness';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useToday } from '@/hooks/useToday';
import { useWorker } from '@/hooks/worker/useWorker';
import { formatDate } from '@/utils/dateFormats';
import { formatMoney } from '@/utils/money';

function DailyTotal({ label, value }: { label: string; value?: string | number }): ReactElement {
  // Smaller totals leave more room for the offers.
  const isShortWindow = useIsShortWindow();
  const textLimits = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };
  return (
    <View accessible aria-label={`${label}: ${value ?? 'not loaded'}`} style={styles.total}>
      <AppText variant="secondary" color="headerSubtitle" {...textLimits}>
        {label}
      </AppText>
      <AppText variant={isShortWindow ? 'heading' : 'display'} adjustsFontSizeToFit {...textLimits}>
        {value ?? '–'}
      </AppText>
    </View>
  );
}

export function HomeHeader(): ReactElement {
  const { name, status } = useWorker();
  const today = useToday();
  const { data: earnings } = useEarnings('day', today);
  const { readiness } = useOfferReadiness();
  const onlineTone = status === 'online' && readiness === 'ready' ? 'success' : 'warning';
  const [firstName] = name.split(/\s/);

  return (
    <ScreenHeader
      title={`Hi, ${firstName}`}
      subtitle={formatDate(today, 'weekdayMonthDay')}
      leading={<Avatar name={name} statusTone={status === 'offline' ? 'neutral' : onlineTone} />}
    >
      <View style={styles.totals}>
        <DailyTotal
          label="Today’s earnings"
          value={earnings && formatMoney(earnings.total, earnings.currency)}
        />
        <View style={styles.divider} />
        <DailyTotal label="Jobs today" value={earnings?.jobCount} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.gutter },
  total: { flexGrow: 1, flexShrink: 1 },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.headerControl },
});
