import { subMinutes } from 'date-fns/subMinutes';
import { inArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { EARTH_RADIUS_METERS } from '../../core/geo.js';
import { jobs, UNASSIGNED_STATES, type JobRow } from '../jobs/jobs.model.js';
import { getCellsWithinRadius } from '../workers/positionCells.js';
import { MAX_RADIUS_KM, workers } from '../workers/workers.model.js';
import { offers, type OfferRow } from './offers.model.js';

const LOCATION_TTL_MINUTES = 10;
const REOFFER_DELAY_MINUTES = 2;

/** One job's values, or the table for a query over many jobs. */
type JobOperands = JobRow | typeof jobs;

/** The haversine distance from each worker's last position to the site. */
function getDistanceKmExpression({ lat, lng }: JobOperands): SQL {
  return sql`${(2 * EARTH_RADIUS_METERS) / 1000}::float8 * asin(least(1, sqrt(
    (1 - cos(radians(${workers.lastLat} - ${lat}))) / 2 +
    cos(radians(${lat})) * cos(radians(${workers.lastLat})) *
      (1 - cos(radians(${workers.lastLng} - ${lng}))) / 2
  )))`;
}

function getEligibleWorkerFilter(job: JobOperands, now: Date): SQL {
  return sql`${workers.status} = 'online'
    and ${job.categoryId} = any(${workers.skills})
    and ${workers.lastSeenAt} >= ${subMinutes(now, LOCATION_TTL_MINUTES)}
    and ${getDistanceKmExpression(job)} <= ${workers.radiusKm}`;
}

/** An offer blocks another one to its worker, unless it expired REOFFER_DELAY_MINUTES ago. */
function getBlockingOfferFilter(now: Date): SQL {
  return sql`(${offers.response} <> 'expired'
    or ${offers.expiresAt} > ${subMinutes(now, REOFFER_DELAY_MINUTES)})`;
}

/**
 * Inserts an offer for each eligible worker who has no blocking one. A re-offer repeats the first
 * distance, because three distances from different positions would locate the site.
 */
export function insertOffersForEligibleWorkers(
  transaction: Executor,
  job: JobRow,
  { sentAt, expiresAt }: Pick<OfferRow, 'sentAt' | 'expiresAt'>,
): Promise<OfferRow[]> {
  // The select list follows the column order of the offers table.
  const newOffers = sql`
    select
      gen_random_uuid(),
      ${job.id},
      ${workers.id},
      coalesce(earlier.distance_km, round((${getDistanceKmExpression(job)})::numeric, 1)),
      ${sentAt},
      ${expiresAt},
      'pending'
    from ${workers}
    left join (
      select
        worker_id,
        min(distance_km) as distance_km,
        bool_or(${getBlockingOfferFilter(sentAt)}) as is_blocking
      from ${offers}
      where job_id = ${job.id}
      group by worker_id
    ) as earlier on earlier.worker_id = ${workers.id}
    where ${inArray(workers.positionCell, getCellsWithinRadius(job, MAX_RADIUS_KM))}
      and ${getEligibleWorkerFilter(job, sentAt)}
      and earlier.is_blocking is not true`;
  return transaction.insert(offers).select(newOffers).returning();
}

/** Returns the jobs for which `insertOffersForEligibleWorkers` would insert an offer. */
export async function findJobIdsWithEligibleWorkers(
  executor: Executor,
  jobSites: Pick<JobRow, 'id' | 'lat' | 'lng'>[],
  now: Date,
): Promise<string[]> {
  const jobCells = jobSites.flatMap((site) =>
    getCellsWithinRadius(site, MAX_RADIUS_KM).map((cell) => ({ jobId: site.id, cell })),
  );
  const { rows } = await executor.execute<{ id: string }>(sql`
    with eligible as (
      select ${jobs.id}, array_agg(${workers.id}) as worker_ids
      from unnest(
        ${sql.param(jobCells.map(({ jobId }) => jobId))}::uuid[],
        ${sql.param(jobCells.map(({ cell }) => cell))}::int[]
      ) as job_cells (job_id, cell)
      join ${jobs} on ${jobs.id} = job_cells.job_id
      join ${workers} on ${workers.positionCell} = job_cells.cell
      where ${inArray(jobs.state, UNASSIGNED_STATES)} and ${getEligibleWorkerFilter(jobs, now)}
      group by ${jobs.id}
    )
    select id from eligible
    where exists (
      select unnest(worker_ids)
      except
      select worker_id from ${offers} where job_id = eligible.id and ${getBlockingOfferFilter(now)}
    )`);
  return rows.map((row) => row.id);
}
