import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { useSession } from '@/hooks/useSession';
import { unwrapResult } from '@/services/api/apiClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { Earnings } from '@/types/models';
import { getDeviceTimeZone } from '@/utils/locale';

/** The earnings of the day, week or month that holds `date`, in the device's time zone. */
export function useEarnings(
  period: 'day' | 'week' | 'month',
  date: Date,
): UseQueryResult<Earnings> {
  const { api } = useSession();
  const query = { period, date: lightFormat(date, 'yyyy-MM-dd'), timeZone: getDeviceTimeZone() };
  return useQuery({
    queryKey: [...queryKeys.earnings, 'summary', query],
    queryFn: () => unwrapResult(api.GET('/api/earnings', { params: { query } })),
  });
}
