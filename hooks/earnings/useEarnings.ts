import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { getEarningsQuery } from '@/services/queries/earningsQueries';
import type { Earnings } from '@/types/models';
import { getPeriod, type PeriodUnit } from '@/utils/earningsPeriods';

/** The earnings of the day, week or month that holds `date`, in the device's time zone. */
export function useEarnings(unit: PeriodUnit, date: Date): UseQueryResult<Earnings> {
  return useQuery(getEarningsQuery(useSession(), getPeriod(unit, date)));
}
