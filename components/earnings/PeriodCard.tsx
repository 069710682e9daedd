import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing, typography } from '@/constants/theme';
import type { PeriodSelection } from '@/hooks/earnings/usePeriodSelection';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Earnings } from '@/types/models';
import { formatPeriodDates, formatPeriodTitle } from '@/utils/earningsPeriods';
import { formatMoney } from '@/utils/money';

import { CHART_HEIGHT, EarningsChart } from './EarningsChart';

interface PeriodCardProps {
  selection: PeriodSelection;
  earningsQuery: UseQueryResult<Earnings>;
  onRetry: () => Promise<void>;
}

export function PeriodCard({ selection, earningsQuery, onRetry }: PeriodCardProps): ReactElement {
  const { period, today, hasNextPeriod, shiftSelection } = selection;
  const { data: earnings, error, isPending, isFetching, isLoadingError } = earningsQuery;
  const isNarrow = useIsNarrowWindow();
  const totalVariant = isNarrow ? 'title' : 'display';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          variant="inset"
          icon="chevron-back"
          label={`Previous ${period.unit}`}
          onPress={() => shiftSelection(-1)}
        />
        <View accessible aria-live="polite" testID="period-total" style={styles.total}>
          <AppText variant="secondary" color="secondary" align="center">
            {isNarrow ? formatPeriodDates(period, today) : formatPeriodTitle(period, today)}
          </AppText>
          {isPending && <Skeleton height={typography[totalVariant].lineHeight} width="60%" />}
          {earnings && (
            <AppText variant={totalVariant} numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(earnings.total, earnings.currency)}
            </AppText>
          )}
        </View>
        <IconButton
          variant="inset"
          icon="chevron-forward"
          label={`Next ${period.unit}`}
          disabled={!hasNextPeriod}
          onPress={() => shiftSelection(1)}
        />
      </View>
      {isPending && <Skeleton height={CHART_HEIGHT} />}
      {isLoadingError && <QueryFallback query={{ error, isFetching, refetch: onRetry }} />}
      {earnings && <EarningsChart earnings={earnings} unit={period.unit} today={today} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  total: { flex: 1, alignItems: 'center' },
});
