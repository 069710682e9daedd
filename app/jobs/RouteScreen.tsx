import type { ReactElement } from 'react';

import { JobStepFallback } from '@/components/jobs/JobStepFallback';
import { RouteView } from '@/components/route/RouteView';
import { useJob } from '@/hooks/jobs/useJob';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import type { ScreenProps } from '@/types/navigation';
import { canShowRoute } from '@/utils/jobState';

export function RouteScreen({ route }: ScreenProps<'Route'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const openJobTab = useOpenJobTab();
  const job = jobQuery.data;

  return job && canShowRoute(job) ? (
    <RouteView job={job} />
  ) : (
    <JobStepFallback title="Route" jobQuery={jobQuery} onRedirect={openJobTab} />
  );
}
