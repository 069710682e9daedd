import { subMinutes } from 'date-fns/subMinutes';
import { and, between, gte, lte, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import {
  EARTH_RADIUS_METERS,
  METERS_PER_DEGREE,
  toRadians,
  type Coordinates,
} from '../../core/geo.js';
import type { JobRow } from '../jobs/jobs.model.js';
import { MAX_RADIUS_KM, workers } from '../workers/workers.model.js';
import { offers, type OfferRow } from './offers.model.js';

const LOCATION_TTL_MINUTES = 10;
const REOFFER_DELAY_MINUTES = 2;

/** An indexable box that contains every position within MAX_RADIUS_KM of the site. */
function getBoundingBoxFilter({ lat, lng }: Coordinates): SQL | undefined {
  const latSpan = (MAX_RADIUS_KM * 1000) / METERS_PER_DEGREE;
  const latFilter = between(workers.lastLat, lat - latSpan, lat + latSpan);
  const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
  const lngSpan = latSpan / Math.cos(toRadians(polewardLat));
  if (lngSpan >= 180) {
    return latFilter;
  }
  const west = lng - lngSpan < -180 ? lng - lngSpan + 360 : lng - lngSpan;
  const east = lng + lngSpan > 180 ? lng + lngSpan - 360 : lng + lngSpan;
  const crossesAntimeridian = west > east;
  return and(
    latFilter,
    crossesAntimeridian
      ? or(gte(workers.lastLng, west), lte(workers.lastLng, east))
      : between(workers.lastLng, west, east),
  );
}

/** The haversine distance from each worker's last position to the site. */
function getDistanceKmExpression({ lat, lng }: Coordinates): SQL {
  return sql`${(2 * EARTH_RADIUS_METERS) / 1000}::float8 * asin(least(1, sqrt(
    (1 - cosd(${workers.lastLat} - ${lat})) / 2 +
    cosd(${lat}) * cosd(${workers.lastLat}) * (1 - cosd(${workers.lastLng} - ${lng})) / 2
  )))`;
}

/**
 * Inserts an offer for each eligible worker who has had none for this job, or whose last one
 * expired REOFFER_DELAY_MINUTES ago. A re-offer repeats the first distance, because three
 * distances from different positions would locate the site.
 */
export function insertOffersForEligibleWorkers(
  transaction: Executor,
  job: JobRow,
  { sentAt, expiresAt }: Pick<OfferRow, 'sentAt' | 'expiresAt'>,
): Promise<OfferRow[]> {
  const distanceKm = getDistanceKmExpression(job);
  // The select list follows the column order of the offers table.
  const newOffers = sql`
    select
      gen_random_uuid(),
      ${job.id},
      ${workers.id},
      coalesce(earlier.distance_km, round((${distanceKm})::numeric, 1)),
      ${sentAt},
      ${expiresAt},
      'pending'
    from ${workers}
    left join (
      select
        worker_id,
        min(distance_km) as distance_km,
        bool_and(
          response = 'expired' and expires_at <= ${subMinutes(sentAt, REOFFER_DELAY_MINUTES)}
        ) as is_reoffer_due
      from ${offers}
      where job_id = ${job.id}
      group by worker_id
    ) as earlier on earlier.worker_id = ${workers.id}
    where ${workers.status} = 'online'
      and ${getBoundingBoxFilter(job)}
      and ${job.categoryId} = any(${workers.skills})
      and ${workers.lastSeenAt} >= ${subMinutes(sentAt, LOCATION_TTL_MINUTES)}
      and ${distanceKm} <= ${workers.radiusKm}
      and coalesce(earlier.is_reoffer_due, true)`;
  return transaction.insert(offers).select(newOffers).returning();
}
