import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import { applyChangesToJob } from '@/services/outbox/statusChanges';
import { getCurrentJobQuery, getJobQuery } from '@/services/queries/jobQueries';
import type { Job } from '@/types/models';

/** The job with queued changes applied. */
export function useJob(jobId: string): UseQueryResult<Job> {
  const changes = usePendingStatusChanges();
  return useQuery({
    ...getJobQuery(useSession(), jobId),
    select: (job) => applyChangesToJob(job, changes),
  });
}

/** The active or just finished job, with queued changes applied. */
export function useCurrentJob(): UseQueryResult<Job | null> {
  const changes = usePendingStatusChanges();
  return useQuery({
    ...getCurrentJobQuery(useSession()),
    select: (job) => job && applyChangesToJob(job, changes),
  });
}
