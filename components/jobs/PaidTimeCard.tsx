import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/utils/dateFormats';
import type { RunningJob } from '@/utils/jobState';
import { formatMoney } from '@/utils/money';
import { getPaidTime, getPaidTimeEndMs } from '@/utils/paidTime';

const TONE_BY_PHASE = { paid: 'primary', ending: 'warning', unpaid: 'danger' } as const;
const UNPAID_MESSAGE = 'Paid time has ended. Further time is unpaid.';
const ANNOUNCEMENT_BY_PHASE = { paid: null, ending: 'Paid time ends soon', unpaid: UNPAID_MESSAGE };

export function PaidTimeCard({ job }: { job: RunningJob }): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useNow(millisecondsInSecond);
  const { phase, elapsedMinutes, remainingMinutes, progress, subtotal } = getPaidTime(job, nowMs);
  const figureVariant = useIsNarrowWindow() ? 'title' : 'display';
  const tone = TONE_BY_PHASE[phase];
  const [latestExtension] = job.extensions;
  useAnnouncement(ANNOUNCEMENT_BY_PHASE[phase]);

  return (
    <Card>
      <View style={styles.columns}>
        <View accessible>
          <AppText variant="secondary" color="secondary">
            Elapsed
          </AppText>
          <AppText variant={figureVariant}>{elapsedMinutes} min</AppText>
        </View>
        <View accessible style={styles.endColumn}>
          <AppText variant="secondary" color="secondary">
            Pay so far
          </AppText>
          <AppText variant={figureVariant} color="success">
            {formatMoney(subtotal, job.currency)}
          </AppText>
        </View>
      </View>
      <ProgressBar label="Paid time used" progress={progress} tone={tone} />
      <View style={styles.columns}>
        <AppText variant="secondary" color="secondary">
          Paid until {formatTime(getPaidTimeEndMs(job))}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {job.maxBillableMinutes} min limit
        </AppText>
      </View>
      <Divider />
      {phase !== 'paid' && (
        <View style={styles.warning}>
          <Icon name={phase === 'ending' ? 'alarm-outline' : 'alert-circle'} color={tone} />
          <AppText variant="label" color={tone} style={styles.warningText}>
            {phase === 'ending' ? `Paid time ends in ${remainingMinutes} min` : UNPAID_MESSAGE}
          </AppText>
        </View>
      )}
      <Button
        label={
          latestExtension?.state === 'pending'
            ? `${latestExtension.minutes} min extension pending`
            : 'Extend time'
        }
        icon={latestExtension?.state === 'pending' ? 'hourglass-outline' : 'add'}
        variant={phase === 'paid' ? 'outline' : 'tinted'}
        isCompact
        onPress={() => navigation.navigate('ExtendTime', { jobId: job.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  endColumn: { flexGrow: 1, alignItems: 'flex-end' },
  warning: { flexDirection: 'row', gap: spacing.sm },
  warningText: { flex: 1 },
});
