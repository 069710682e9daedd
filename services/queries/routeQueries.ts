import { skipToken, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult, type ApiClient } from '@/services/api/apiClient';
import type { Coordinates } from '@/types/geo';
import type { PlannedRoute } from '@/utils/routeProgress';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

async function fetchRoute(
  api: ApiClient,
  jobId: string,
  { lat, lng }: Coordinates,
): Promise<PlannedRoute> {
  const origin = { lat, lng };
  const route = await unwrapResult(
    api.POST('/api/jobs/{id}/route', { params: { path: { id: jobId } }, body: origin }),
  );
  return { ...route, origin };
}

/** The key omits the position, so a job has one cached route, which storeJob erases when it ends. */
export function getRouteKey(jobId: string): QueryKey {
  return [...queryKeys.routes, jobId];
}

export function getRouteQuery(
  { api }: QueryContext,
  jobId: string,
  position: Coordinates | null,
): UseQueryOptions<PlannedRoute> {
  return {
    queryKey: getRouteKey(jobId),
    queryFn: position === null ? skipToken : () => fetchRoute(api, jobId, position),
  };
}
