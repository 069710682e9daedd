import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getPayoutsQuery } from '@/services/queries/earningsQueries';
import { selectItems } from '@/services/queries/pagination';
import type { Page, Payout } from '@/types/models';
import { getPayoutRows, type PayoutRow } from '@/utils/payoutRows';

function selectRows(payoutPages: InfiniteData<Page<Payout>>): PayoutRow[] {
  return getPayoutRows(selectItems(payoutPages));
}

export function usePayoutRows(state: Payout['state']): UseInfiniteQueryResult<PayoutRow[]> {
  return useInfiniteQuery({ ...getPayoutsQuery(useSession(), state), select: selectRows });
}
