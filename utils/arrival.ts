import type { Coordinates } from '@/types/geo';

export const ARRIVAL_RADIUS_METERS = 200;

const EARTH_DIAMETER_METERS = 2 * 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/**
 * Measures on a sphere, as the backend does. cheap-ruler's ellipsoid differs by up to 1.1 m at this
 * radius, which would queue arrivals that the backend refuses.
 */
export function isWithinArrivalRadius(position: Coordinates, site: Coordinates): boolean {
  const latitudeScale =
    Math.cos(position.lat * RADIANS_PER_DEGREE) * Math.cos(site.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(site.lat - position.lat) + latitudeScale * getHaversine(site.lng - position.lng);
  return EARTH_DIAMETER_METERS * Math.asin(Math.sqrt(haversine)) <= ARRIVAL_RADIUS_METERS;
}
