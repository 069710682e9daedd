import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { EarningsJob } from '@/types/models';
import { formatTimeInPeriod, type PeriodUnit } from '@/utils/earningsPeriods';
import { formatMoney } from '@/utils/money';

import { PAYOUT_APPEARANCE } from './payoutAppearance';

interface EarningsJobRowProps {
  job: EarningsJob;
  unit: PeriodUnit;
}

export function EarningsJobRow({ job, unit }: EarningsJobRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const { label, tone } = PAYOUT_APPEARANCE[job.payoutState];

  return (
    <ListRow
      icon={isNarrow ? undefined : job.category.icon}
      title={job.category.name}
      subtitle={`${formatTimeInPeriod(job.endedAt, unit)} · ${job.addressArea}`}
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
