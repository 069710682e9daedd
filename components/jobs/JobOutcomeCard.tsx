import type { ReactElement } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useHasPendingTransition } from '@/hooks/jobs/useJobTransitions';
import type { Job } from '@/types/models';

function getOutcomeTitle(job: Job): string {
  if (job.state === 'completed') {
    return job.backOfficeReason === null ? 'You completed this job' : 'Support completed this job';
  }
  const nameByActor = {
    worker: 'You',
    customer: job.customerFirstName,
    back_office: 'Support',
    system: 'Fieldhop',
  };
  return `${nameByActor[job.cancelledBy ?? 'system']} cancelled this job`;
}

export function JobOutcomeCard({ job }: { job: Job }): ReactElement {
  const hasPendingTransition = useHasPendingTransition(job.id);
  const title = getOutcomeTitle(job);
  useAnnouncement(title);

  if (job.state === 'completed') {
    return (
      <NoticeCard
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={job.backOfficeReason ?? 'The invoice is ready.'}
      />
    );
  }
  return (
    <NoticeCard
      icon="close-circle"
      tone="danger"
      title={title}
      message={job.cancelReason ?? undefined}
      badgeLabel={hasPendingTransition && job.cancelledBy === 'worker' ? 'Pending' : undefined}
    />
  );
}
