import type { ReactElement } from 'react';

import { PayoutListRow } from '@/components/earnings/PayoutListRow';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePayoutRows } from '@/hooks/earnings/usePayoutRows';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/services/queries/queryKeys';
import type { ScreenProps } from '@/types/navigation';

const STATE_OPTIONS = [
  { value: 'pending', label: 'Pending' },
  { value: 'paid', label: 'Paid' },
] as const;

const EMPTY_TEXT_BY_STATE = {
  pending: {
    title: 'Nothing pending',
    message: 'Each job you finish is added to your next payout.',
  },
  paid: { title: 'No payouts yet', message: 'A payout moves here once it has been paid to you.' },
};

export function PayoutsScreen({ navigation, route }: ScreenProps<'Payouts'>): ReactElement {
  const { state } = route.params;
  const rowsQuery = usePayoutRows(state);
  const rows = rowsQuery.data;
  const refetchPayouts = useRefetchOnFocus(queryKeys.payouts);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Payouts"
          subtitle="All time, tax excluded"
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
    >
      <SegmentedControl
        label="Payouts to show"
        options={STATE_OPTIONS}
        value={state}
        onChange={(nextState) => navigation.setParams({ state: nextState })}
      />
      {rows === undefined ? (
        <QueryFallback query={rowsQuery} />
      ) : (
        <PagedList
          key={state}
          query={rowsQuery}
          onRefresh={refetchPayouts}
          getItemType={({ type }) => type}
          ListEmptyComponent={<EmptyState icon="wallet-outline" {...EMPTY_TEXT_BY_STATE[state]} />}
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={item.type === 'payout'}
              isLast={rows[index + 1]?.type !== 'invoice'}
            >
              <PayoutListRow row={item} />
            </CardSegment>
          )}
        />
      )}
    </Screen>
  );
}
