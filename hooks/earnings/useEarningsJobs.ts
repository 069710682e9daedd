import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getEarningsJobsQuery } from '@/services/queries/earningsQueries';
import type { EarningsJob, Page } from '@/types/models';
import type { Period } from '@/utils/earningsPeriods';

function selectJobs({ pages }: InfiniteData<Page<EarningsJob>>): EarningsJob[] {
  return pages.flatMap(({ items }) => items);
}

export function useEarningsJobs(period: Period): UseInfiniteQueryResult<EarningsJob[]> {
  return useInfiniteQuery({ ...getEarningsJobsQuery(useSession(), period), select: selectJobs });
}
