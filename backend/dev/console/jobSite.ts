import { getDistanceMeters, METERS_PER_DEGREE, type Coordinates } from '../../src/core/geo.js';
import { SAMPLE_SITES, type JobSite } from '../sampleJobs.js';

const PREFERRED_DISTANCE_METERS = 3000;
// A sample site can be 1.3 × 0.7 of the radius away, which is still inside it.
const MAX_RADIUS_FRACTION = 0.7;
const MAX_DEVIATION_FRACTION = 0.3;

/** Returns a site about 3 km from `position` and within `radiusKm`, on a real street if possible. */
export function chooseJobSite(position: Coordinates, radiusKm: number): JobSite {
  const targetMeters = Math.min(PREFERRED_DISTANCE_METERS, radiusKm * 1000 * MAX_RADIUS_FRACTION);
  const getDeviation = (site: JobSite): number =>
    Math.abs(getDistanceMeters(position, site) - targetMeters) / targetMeters;

  const [sampleSite] = SAMPLE_SITES.filter(
    (site) => getDeviation(site) <= MAX_DEVIATION_FRACTION,
  ).sort((first, second) => getDeviation(first) - getDeviation(second));
  if (sampleSite !== undefined) {
    return sampleSite;
  }

  // Moving towards the equator keeps the latitude valid.
  const direction = position.lat > 0 ? -1 : 1;
  return {
    lat: position.lat + (direction * targetMeters) / METERS_PER_DEGREE,
    lng: position.lng,
    addressFull: '12 Orchard Lane, Riverside',
    addressArea: 'Riverside',
  };
}
