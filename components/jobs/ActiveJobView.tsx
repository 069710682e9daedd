import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/types/models';
import { formatDayAndTime, formatTime } from '@/utils/dateFormats';
import { isJobRunning } from '@/utils/jobState';

import { CancelJobButton } from './CancelJobButton';
import { CustomerCard } from './CustomerCard';
import { JobBrief } from './JobBrief';
import { JobStatusCard } from './JobStatusCard';
import { JobStepper } from './JobStepper';
import { JobTermsCard } from './JobTermsCard';
import { LockNotice } from './LockNotice';
import { NextStepButton } from './NextStepButton';
import { PaidTimeCard } from './PaidTimeCard';

interface ActiveJobViewProps {
  job: Job;
  onRefresh: () => Promise<unknown>;
}

export function ActiveJobView({ job, onRefresh }: ActiveJobViewProps): ReactElement {
  const isRunning = isJobRunning(job);
  const timeText = isRunning
    ? `started ${formatTime(job.startedAt)}`
    : formatDayAndTime(job.scheduledAt);

  return (
    <Screen
      header={<ScreenHeader title="Active job" subtitle={`${job.category.name} · ${timeText}`} />}
      banner={<ConnectionBanner />}
      footer={<NextStepButton job={job} />}
      onRefresh={onRefresh}
    >
      <JobStepper state={job.state} />
      <LockNotice job={job} />
      {isRunning ? <PaidTimeCard job={job} /> : <JobStatusCard job={job} />}
      <CustomerCard job={job} />
      <JobBrief instructions={job.instructions} requirements={job.requirements} />
      <JobTermsCard job={job} />
      {!isRunning && <CancelJobButton job={job} />}
    </Screen>
  );
}
