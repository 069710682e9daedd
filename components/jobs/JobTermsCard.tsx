import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { Job } from '@/types/models';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatDuration } from '@/utils/measurements';
import { formatMoney } from '@/utils/money';

export function JobTermsCard({ job }: { job: Job }): ReactElement {
  const baseFee = formatMoney(job.category.baseFee, job.currency);
  const hourlyRate = formatMoney(job.category.hourlyRate, job.currency);

  return (
    <Card>
      <DetailRow label="Scheduled" value={formatDayAndTime(job.scheduledAt)} />
      <DetailRow label="Est. duration" value={formatDuration(job.estMinutes)} />
      <DetailRow label="Rate" value={`${baseFee} + ${hourlyRate}/h`} />
    </Card>
  );
}
