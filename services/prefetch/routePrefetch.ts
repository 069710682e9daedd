import type { LocationService, Unsubscribe } from '@/services/appServices';
import { readPosition } from '@/services/location/readPosition';
import { getCachedCurrentJob } from '@/services/queries/jobQueries';
import { watchQueryData, type QueryContext } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { getRouteKey, getRouteQuery } from '@/services/queries/routeQueries';
import { canShowRoute } from '@/utils/jobState';

/** Caches an accepted job's route, for a worker who loses the signal before opening the map. */
export function startRoutePrefetch(context: QueryContext, location: LocationService): Unsubscribe {
  const { queryClient } = context;

  async function prefetchRoute(): Promise<void> {
    const job = getCachedCurrentJob(queryClient);
    if (!job || !canShowRoute(job) || queryClient.getQueryData(getRouteKey(job.id))) {
      return;
    }
    const position = await readPosition(location);
    if (position !== null) {
      await queryClient.prefetchQuery(getRouteQuery(context, job.id, position));
    }
  }

  return watchQueryData(queryClient, queryKeys.currentJob, () => void prefetchRoute());
}
