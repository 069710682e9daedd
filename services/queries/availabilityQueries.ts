import type { QueryClient } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Availability } from '@/types/models';
import type { DateOverride, WeeklyHours } from '@/utils/workingHours';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

/** A read that is still in flight is older than the change, so it is cancelled. */
function updateCachedAvailability(
  queryClient: QueryClient,
  applyChange: (availability: Availability) => Availability,
): void {
  void queryClient.cancelQueries({ queryKey: queryKeys.availability });
  queryClient.setQueryData<Availability>(
    queryKeys.availability,
    (availability) => availability && applyChange(availability),
  );
}

export async function saveWeeklyHours(
  { api, queryClient }: QueryContext,
  weekdays: WeeklyHours,
): Promise<void> {
  const savedAvailability = await unwrapResult(
    api.PUT('/api/availability/weekdays', { body: { weekdays } }),
  );
  updateCachedAvailability(queryClient, () => savedAvailability);
}

export async function saveDateOverride(
  { api, queryClient }: QueryContext,
  { date, ranges }: DateOverride,
): Promise<void> {
  const savedOverride = await unwrapResult(
    api.PUT('/api/availability/dates/{date}', { params: { path: { date } }, body: { ranges } }),
  );
  updateCachedAvailability(queryClient, ({ weekdays, dates }) => ({
    weekdays,
    dates: [
      ...dates.filter((override) => override.date < date),
      savedOverride,
      ...dates.filter((override) => override.date > date),
    ],
  }));
}

export async function deleteDateOverride(
  { api, queryClient }: QueryContext,
  date: string,
): Promise<void> {
  await unwrapResult(api.DELETE('/api/availability/dates/{date}', { params: { path: { date } } }));
  updateCachedAvailability(queryClient, ({ weekdays, dates }) => ({
    weekdays,
    dates: dates.filter((override) => override.date !== date),
  }));
}
