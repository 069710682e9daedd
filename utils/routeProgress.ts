import CheapRuler from 'cheap-ruler';
import { minutesInHour } from 'date-fns/constants';

import type { Coordinates } from '@/types/geo';
import type { Route } from '@/types/models';

import { METERS_PER_KILOMETER } from './measurements';

const OFF_ROUTE_METERS = 50;

type Point = [lng: number, lat: number];

export interface PlannedRoute extends Route {
  /** The position that the route was requested from. */
  origin: Coordinates;
}

export interface RouteProgress {
  /** The part of the line that is still ahead. */
  points: Coordinates[];
  /** True when `points` is a straight line and not a road. */
  isEstimate: boolean;
  isOffRoute: boolean;
  remainingMeters: number;
  /** Null without a route, which supplies the speed. */
  remainingMinutes: number | null;
}

function toPoint({ lat, lng }: Coordinates): Point {
  return [lng, lat];
}

function getTravelMinutes(distanceMeters: number, speedKmh: number): number {
  return Math.max(
    1,
    Math.round((distanceMeters / METERS_PER_KILOMETER / speedKmh) * minutesInHour),
  );
}

export function getRouteProgress(
  position: Coordinates,
  site: Coordinates,
  route: PlannedRoute | undefined,
): RouteProgress {
  const ruler = new CheapRuler(site.lat, 'meters');
  // A road line starts and ends at the nearest road, so it is joined to its origin and to the site.
  const line = [route?.origin ?? position, ...(route?.points ?? []), site].map(toPoint);
  const nearest = ruler.pointOnLine(line, toPoint(position));

  const isEstimate = route?.routeType !== 'road';
  const pointsAhead = isEstimate
    ? [toPoint(site)]
    : [nearest.point, ...line.slice(nearest.index + 1)];
  const remainingLine = [toPoint(position), ...pointsAhead];
  const remainingMeters = ruler.lineDistance(remainingLine);

  return {
    points: remainingLine.map(([lng, lat]) => ({ lat, lng })),
    isEstimate,
    isOffRoute: ruler.distance(toPoint(position), nearest.point) > OFF_ROUTE_METERS,
    remainingMeters,
    remainingMinutes: route ? getTravelMinutes(remainingMeters, route.averageSpeedKmh) : null,
  };
}
