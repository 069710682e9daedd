import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useJob } from '@/hooks/jobs/useJob';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDayAndTime } from '@/utils/dateFormats';
import { isJobActive } from '@/utils/jobState';
import { formatJobTitle, summarizeJob } from '@/utils/tickets';

export function LinkedJobRow({ jobId }: { jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const openJobTab = useOpenJobTab();
  const { data: job, isError } = useJob(jobId);

  if (job === undefined) {
    return (
      <ListRow
        icon="briefcase"
        title="Linked job"
        subtitle={isError ? 'Couldn’t load its details' : 'Loading…'}
      />
    );
  }

  const isCompleted = job.state === 'completed';

  function openJob(): void {
    if (isCompleted) {
      navigation.navigate('Invoice', { jobId });
    } else {
      openJobTab();
    }
  }

  return (
    <ListRow
      icon={job.category.icon}
      title={formatJobTitle(summarizeJob(job))}
      subtitle={formatDayAndTime(job.scheduledAt)}
      onPress={isCompleted || isJobActive(job) ? openJob : undefined}
    />
  );
}
