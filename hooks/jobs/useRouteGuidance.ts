import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/hooks/useSession';
import type { SiteMapProps } from '@/services/appServices';
import { getRouteQuery } from '@/services/queries/routeQueries';
import type { Coordinates, Position } from '@/types/geo';
import { getRouteProgress, type RouteProgress } from '@/utils/routeProgress';

import { useWatchedPosition } from './useWatchedPosition';

const MIN_REROUTE_INTERVAL_MS = 15_000;

interface RouteGuidance {
  position: Position | null;
  progress: RouteProgress | null;
  line: SiteMapProps['route'];
}

export function useRouteGuidance(jobId: string, site: Coordinates): RouteGuidance {
  const position = useWatchedPosition();
  const routeQuery = useQuery(getRouteQuery(useSession(), jobId, position));
  const { data: route, isFetching, refetch } = routeQuery;

  const progress = position && getRouteProgress(position, site, route);
  const needsRoute = progress !== null && (route === undefined || progress.isOffRoute);
  const lastRequestMs = Math.max(routeQuery.dataUpdatedAt, routeQuery.errorUpdatedAt);

  useEffect(() => {
    if (!needsRoute || isFetching) {
      return undefined;
    }
    const delayMs = Math.max(0, lastRequestMs + MIN_REROUTE_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [needsRoute, isFetching, lastRequestMs, refetch]);

  const cachedLine = route && { points: route.points, isEstimate: route.routeType === 'straight' };
  return { position, progress, line: progress ?? cachedLine };
}
