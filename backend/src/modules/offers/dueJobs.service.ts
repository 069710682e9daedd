import { and, eq, exists, inArray, lte, sql } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { jobs, UNASSIGNED_STATES } from '../jobs/jobs.model.js';
import { getEffectiveJobState } from '../jobs/jobs.rules.js';
import { findJobIdsWithEligibleWorkers } from './eligibility.service.js';
import { offers } from './offers.model.js';

/** Returns the unassigned jobs that have expired, have an overdue offer or have a worker to offer. */
export async function findDueJobIds(transaction: Executor, now: Date): Promise<string[]> {
  // PostgreSQL would take longer to compile the eligibility query than to run it.
  await transaction.execute(sql`set local jit = off`);
  const overdueOffers = transaction
    .select({ id: offers.id })
    .from(offers)
    .where(
      and(eq(offers.jobId, jobs.id), eq(offers.response, 'pending'), lte(offers.expiresAt, now)),
    );
  const { id, lat, lng, state, createdAt } = jobs;
  const unassignedJobs = await transaction
    .select({ id, lat, lng, state, createdAt, hasOverdueOffer: exists(overdueOffers) })
    .from(jobs)
    .where(inArray(state, UNASSIGNED_STATES));

  const overdueJobIds = unassignedJobs
    .filter((job) => job.hasOverdueOffer || getEffectiveJobState(job, now) === 'expired')
    .map((job) => job.id);
  const offerableJobIds = await findJobIdsWithEligibleWorkers(transaction, unassignedJobs, now);
  return [...overdueJobIds, ...offerableJobIds];
}
