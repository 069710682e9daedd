import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useDismissJob } from '@/hooks/jobs/useDismissJob';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';
import { formatDayAndTime } from '@/utils/dateFormats';

import { ChatButton } from './ChatButton';
import { JobOutcomeCard } from './JobOutcomeCard';
import { JobStepper } from './JobStepper';

export function FinishedJobView({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const dismissJob = useDismissJob();
  const isCompleted = job.state === 'completed';
  const jobId = job.id;

  return (
    <Screen
      header={
        <ScreenHeader
          title={isCompleted ? 'Job completed' : 'Job cancelled'}
          subtitle={job.category.name}
        />
      }
      banner={<ConnectionBanner />}
      footer={
        <>
          {isCompleted && (
            <Button
              label="View invoice"
              icon="receipt-outline"
              onPress={() => navigation.navigate('Invoice', { jobId })}
            />
          )}
          <Button
            label="Back to Home"
            variant={isCompleted ? 'text' : 'primary'}
            onPress={dismissJob}
          />
        </>
      }
    >
      {isCompleted && <JobStepper state={job.state} />}
      <JobOutcomeCard job={job} />
      <Card>
        <SummaryRow icon="person" title={job.customerFirstName} subtitle={job.addressArea} />
        <Divider />
        <DetailRow label="Scheduled" value={formatDayAndTime(job.scheduledAt)} />
        {job.startedAt !== null && (
          <DetailRow label="Started" value={formatDayAndTime(job.startedAt)} />
        )}
        {job.endedAt !== null && <DetailRow label="Ended" value={formatDayAndTime(job.endedAt)} />}
        {isCompleted && <ChatButton job={job} />}
        <Button
          label="Contact support"
          icon="help-buoy-outline"
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('NewTicket', { jobId })}
        />
      </Card>
    </Screen>
  );
}
