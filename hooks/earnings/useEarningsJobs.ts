import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { cursorPagination } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { EarningsJob, Page } from '@/types/models';
import { getPeriodQuery, type Period } from '@/utils/earningsPeriods';

function selectJobs({ pages }: InfiniteData<Page<EarningsJob>>): EarningsJob[] {
  return pages.flatMap(({ items }) => items);
}

export function useEarningsJobs({ unit, firstDay }: Period): UseInfiniteQueryResult<EarningsJob[]> {
  const { api } = useSession();
  const periodQuery = getPeriodQuery(unit, firstDay);
  return useInfiniteQuery({
    queryKey: [...queryKeys.earnings, 'jobs', periodQuery],
    queryFn({ pageParam }): Promise<Page<EarningsJob>> {
      const query = { ...periodQuery, cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/earnings/jobs', { params: { query } }));
    },
    ...cursorPagination,
    select: selectJobs,
  });
}
