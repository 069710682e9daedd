import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useHasPendingTransition } from '@/hooks/jobs/useJobTransitions';
import type { Job } from '@/types/models';
import { formatTime } from '@/utils/dateFormats';

function getStatusContent(job: Job): ComponentProps<typeof SummaryRow> {
  if (job.arrivedAt !== null) {
    return {
      icon: 'flag',
      tone: 'success',
      title: `Arrived at ${formatTime(job.arrivedAt)}`,
      subtitle: 'Paid time begins with the start code.',
    };
  }
  if (job.state === 'en_route') {
    return {
      icon: 'navigate',
      title: 'On your way',
      subtitle: 'Tap Arrived on the map at the site.',
    };
  }
  return {
    icon: 'checkmark-circle',
    title: 'The job is yours',
    subtitle: 'Tap Navigate when you set off.',
  };
}

/** The current step of a job that has not started yet. */
export function JobStatusCard({ job }: { job: Job }): ReactElement {
  const isPending = useHasPendingTransition(job.id);
  const content = getStatusContent(job);

  return (
    <Card>
      <SummaryRow
        {...content}
        subtitle={isPending ? 'Saved on this phone' : content.subtitle}
        trailing={isPending && <Badge label="Pending" tone="warning" icon="time-outline" />}
      />
    </Card>
  );
}
