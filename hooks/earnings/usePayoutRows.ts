import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { cursorPagination } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Page, Payout } from '@/types/models';
import { getPayoutRows, type PayoutRow } from '@/utils/payoutRows';

/** Below the default, because each payout carries all of its invoices. */
const PAYOUTS_PER_PAGE = 10;

function selectRows({ pages }: InfiniteData<Page<Payout>>): PayoutRow[] {
  return getPayoutRows(pages.flatMap(({ items }) => items));
}

export function usePayoutRows(state: Payout['state']): UseInfiniteQueryResult<PayoutRow[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.payouts, state],
    queryFn({ pageParam }): Promise<Page<Payout>> {
      const query = { state, limit: PAYOUTS_PER_PAGE, cursor: pageParam ?? undefined };
      return unwrapResult(api.GET('/api/payouts', { params: { query } }));
    },
    ...cursorPagination,
    select: selectRows,
  });
}
