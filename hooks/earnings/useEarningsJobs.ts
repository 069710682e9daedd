import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getEarningsJobsQuery } from '@/services/queries/earningsQueries';
import { selectItems } from '@/services/queries/pagination';
import type { EarningsJob } from '@/types/models';
import type { Period } from '@/utils/earningsPeriods';

export function useEarningsJobs(period: Period): UseInfiniteQueryResult<EarningsJob[]> {
  return useInfiniteQuery({ ...getEarningsJobsQuery(useSession(), period), select: selectItems });
}
