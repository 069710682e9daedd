import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EarningsJobRow } from '@/components/earnings/EarningsJobRow';
import { EarningsStatistics } from '@/components/earnings/EarningsStatistics';
import { ExportSheet } from '@/components/earnings/ExportSheet';
import { PeriodCard } from '@/components/earnings/PeriodCard';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useEarnings } from '@/hooks/earnings/useEarnings';
import { useEarningsJobs } from '@/hooks/earnings/useEarningsJobs';
import { usePeriodSelection } from '@/hooks/earnings/usePeriodSelection';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/services/queries/queryKeys';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function EarningsScreen(): ReactElement {
  const selection = usePeriodSelection();
  const { period, today } = selection;
  const earningsQuery = useEarnings(period.unit, period.firstDay);
  const jobsQuery = useEarningsJobs(period);
  const loadedJobCount = jobsQuery.data?.length ?? 0;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const refetchEarnings = useRefetchOnFocus(queryKeys.earnings);

  function renderEmptyList(): ReactElement | null {
    if (jobsQuery.data !== undefined) {
      return (
        <EmptyState
          icon="wallet-outline"
          title="No completed jobs"
          message="Each job you finish appears here with its invoice."
        />
      );
    }
    // PeriodCard already shows the error when both requests fail.
    return earningsQuery.isLoadingError ? null : <QueryFallback query={jobsQuery} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Earnings"
          subtitle="Completed jobs, tax excluded"
          trailing={
            <IconButton
              variant="header"
              icon="download-outline"
              label="Export for taxes"
              onPress={() => setIsExportOpen(true)}
            />
          }
        />
      }
      banner={<ConnectionBanner />}
    >
      <PagedList
        query={jobsQuery}
        onRefresh={refetchEarnings}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SegmentedControl
              label="Period"
              options={UNIT_OPTIONS}
              value={period.unit}
              onChange={selection.selectUnit}
            />
            <PeriodCard
              selection={selection}
              earningsQuery={earningsQuery}
              onRetry={refetchEarnings}
            />
            {earningsQuery.data && <EarningsStatistics earnings={earningsQuery.data} />}
            {loadedJobCount > 0 && <SectionHeader title="Latest jobs" />}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === loadedJobCount - 1}>
            <EarningsJobRow job={item} unit={period.unit} />
          </CardSegment>
        )}
      />
      {isExportOpen && (
        <ExportSheet period={period} today={today} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
