import { secondsInHour } from 'date-fns/constants';

import { getDistanceMeters, type Coordinates, type RoutePlanner } from '../../core/geo.js';
import { straightRoutePlanner } from './straightRoute.js';
import type { RoadPath, RoutingEngine } from './valhallaEngine.js';

/** False near the site, where reaching the road and leaving it exceeds the direct distance. */
function isRoadPathUseful(path: RoadPath, origin: Coordinates, destination: Coordinates): boolean {
  const offRoadMeters =
    getDistanceMeters(origin, path.points.at(0) ?? origin) +
    getDistanceMeters(destination, path.points.at(-1) ?? destination);
  return path.distanceKm > 0 && offRoadMeters < getDistanceMeters(origin, destination);
}

export function createRoadRoutePlanner(engine: RoutingEngine): RoutePlanner {
  return {
    async planRoute(origin, destination) {
      const path = await engine.findRoadPath(origin, destination);
      if (path === undefined || !isRoadPathUseful(path, origin, destination)) {
        return straightRoutePlanner.planRoute(origin, destination);
      }
      return {
        routeType: 'road',
        // Without the exact end points, a worker beside the road would count as off the route.
        points: [origin, ...path.points, destination],
        averageSpeedKmh: (path.distanceKm / path.durationSeconds) * secondsInHour,
      };
    },
  };
}
