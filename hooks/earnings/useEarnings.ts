import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Earnings } from '@/types/models';
import { getPeriodQuery, type PeriodUnit } from '@/utils/earningsPeriods';

/** The earnings of the day, week or month that holds `date`, in the device's time zone. */
export function useEarnings(period: PeriodUnit, date: Date): UseQueryResult<Earnings> {
  const { api } = useSession();
  const query = getPeriodQuery(period, date);
  return useQuery({
    queryKey: [...queryKeys.earnings, 'summary', query],
    queryFn: () => unwrapResult(api.GET('/api/earnings', { params: { query } })),
  });
}
