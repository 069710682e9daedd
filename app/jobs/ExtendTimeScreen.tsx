import type { ReactElement } from 'react';

import { ExtendTimeView } from '@/components/extensions/ExtendTimeView';
import { JobStepFallback } from '@/components/jobs/JobStepFallback';
import { useJob } from '@/hooks/jobs/useJob';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import type { ScreenProps } from '@/types/navigation';
import { isJobRunning } from '@/utils/jobState';

export function ExtendTimeScreen({ route }: ScreenProps<'ExtendTime'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const openJobTab = useOpenJobTab();
  const job = jobQuery.data;

  return job && isJobRunning(job) ? (
    <ExtendTimeView job={job} />
  ) : (
    <JobStepFallback title="Extend time" jobQuery={jobQuery} onRedirect={openJobTab} />
  );
}
