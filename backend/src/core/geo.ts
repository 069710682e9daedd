export const EARTH_RADIUS_METERS = 6_371_000;
export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Route {
  routeType: 'road' | 'straight';
  points: Coordinates[];
  averageSpeedKmh: number;
}

export interface RoutePlanner {
  planRoute(origin: Coordinates, destination: Coordinates): Promise<Route>;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
