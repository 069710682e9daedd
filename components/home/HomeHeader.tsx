import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, FIXED_SHAPE_FONT_SCALE, spacing } from '@/constants/theme';
import { useEarnings } from '@/hooks/earnings/useEarnings';
import { useOfferReadiness } from '@/hooks/home/useOfferReadiness';
import { useNow } from '@/hooks/useNow';
import { useWorker } from '@/hooks/worker/useWorker';
import { formatDate } from '@/utils/dateFormats';
import { formatMoney } from '@/utils/money';

const DATE_CHECK_INTERVAL_MS = 30_000;
// In a lower window the totals shrink, to leave more room for the offers.
const COMPACT_WINDOW_HEIGHT = 640;

function DailyTotal({ label, value }: { label: string; value?: string | number }): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const textLimits = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };
  return (
    <View accessible aria-label={`${label}: ${value ?? 'not loaded'}`} style={styles.total}>
      <AppText variant="secondary" color="headerSubtitle" {...textLimits}>
        {label}
      </AppText>
      <AppText variant={isCompact ? 'heading' : 'display'} adjustsFontSizeToFit {...textLimits}>
        {value ?? '–'}
      </AppText>
    </View>
  );
}

export function HomeHeader(): ReactElement {
  const { name, status } = useWorker();
  const today = new Date(useNow(DATE_CHECK_INTERVAL_MS));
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
