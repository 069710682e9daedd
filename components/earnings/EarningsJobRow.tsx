import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { EarningsJob } from '@/types/models';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatMoney } from '@/utils/money';

import { PAYOUT_APPEARANCE } from './payoutAppearance';

export function EarningsJobRow({ job }: { job: EarningsJob }): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const { label, tone } = PAYOUT_APPEARANCE[job.payoutState];

  return (
    <ListRow
      icon={isNarrow ? undefined : job.category.icon}
      title={job.category.name}
      subtitle={`${formatDayAndTime(job.endedAt)} · ${job.addressArea}`}
      onPress={() => navigation.navigate('Invoice', { jobId: job.id })}
      trailing={
        <View>
          <AppText variant="bodyStrong" align="right">
            {formatMoney(job.subtotal, job.currency)}
          </AppText>
          <AppText variant="secondary" color={tone} align="right">
            {label}
          </AppText>
        </View>
      }
    />
  );
}
