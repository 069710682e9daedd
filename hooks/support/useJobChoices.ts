import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { getCachedJob } from '@/services/queries/jobQueries';
import { cursorPagination, selectItems } from '@/services/queries/pagination';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Page } from '@/types/models';
import { summarizeJob, type JobSummary } from '@/utils/tickets';

const PAGE_SIZE = 20;

interface JobChoices {
  query: UseInfiniteQueryResult<JobSummary[]>;
  selectedJob: JobSummary | undefined;
}

export function useJobChoices(selectedJobId: string | null): JobChoices {
  const { api, queryClient } = useSession();
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.tickets, 'jobChoices'],
    // Accepting a job does not invalidate this list.
    staleTime: 0,
    async queryFn({ pageParam }): Promise<Page<JobSummary>> {
      const params = { query: { cursor: pageParam ?? undefined, limit: PAGE_SIZE } };
      const { items, nextCursor } = await unwrapResult(api.GET('/api/jobs', { params }));
      // The result is persisted, so the street is dropped here and not in `select`.
      return { items: items.map(summarizeJob), nextCursor };
    },
    ...cursorPagination,
    select: selectItems,
  });

  // A prefilled job is cached by the screen that opened the form, even when the list is not.
  const cachedJob = selectedJobId === null ? undefined : getCachedJob(queryClient, selectedJobId);
  const selectedJob = cachedJob
    ? summarizeJob(cachedJob)
    : query.data?.find(({ id }) => id === selectedJobId);
  return { query, selectedJob };
}
