import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useCurrentJob } from '@/hooks/jobs/useJob';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import type { Job } from '@/types/models';
import { isJobActive } from '@/utils/jobState';

const PROGRESS_BY_STATE: Partial<Record<Job['state'], string>> = {
  accepted: 'Ready to go',
  en_route: 'On the way',
  arrived: 'At the site',
  in_progress: 'Work under way',
};

export function ActiveJobCard(): ReactElement | null {
  const openJobTab = useOpenJobTab();
  const { data: job } = useCurrentJob();

  if (!job || !isJobActive(job)) {
    return null;
  }
  const subtitle = `For ${job.customerFirstName} in ${job.addressArea}`;
  return (
    <>
      <SectionHeader isLarge title="Your active job" trailingText={PROGRESS_BY_STATE[job.state]} />
      <Card
        tone="primary"
        aria-label={`Open your ${job.category.name} job. ${subtitle}`}
        onPress={openJobTab}
      >
        <SummaryRow
          isLarge
          icon={job.category.icon}
          title={job.category.name}
          subtitle={subtitle}
          trailing={<Icon name="chevron-forward" color="secondary" />}
        />
      </Card>
    </>
  );
}
