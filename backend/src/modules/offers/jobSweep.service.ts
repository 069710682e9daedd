import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, exists, inArray, lte, sql } from 'drizzle-orm';

import { getDatabaseTime, getOnlyRow, runTransaction, type Executor } from '../../core/database.js';
import { enqueueTask, enqueueTasks, type Task, type TaskEntry } from '../../core/taskQueue.js';
import { jobs, UNASSIGNED_STATES } from '../jobs/jobs.model.js';
import { getEffectiveJobState } from '../jobs/jobs.rules.js';
import { redispatchJobTask } from './dispatch.service.js';
import { findJobIdsWithEligibleWorkers } from './eligibility.service.js';
import { offers } from './offers.model.js';

/** Allows for timer delay within the 5 s in which a newly eligible worker gets the offer. */
const SWEEP_INTERVAL_SECONDS = 2.5;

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

  const overdueJobIds = new Set(
    unassignedJobs
      .filter((job) => job.hasOverdueOffer || getEffectiveJobState(job, now) === 'expired')
      .map((job) => job.id),
  );
  // With overdue jobs included, a backlog could time the query out on every sweep and never expire.
  const waitingJobs = unassignedJobs.filter((job) => !overdueJobIds.has(job.id));
  const offerableJobIds = await findJobIdsWithEligibleWorkers(transaction, waitingJobs, now);
  return [...overdueJobIds, ...offerableJobIds];
}

async function tryLockSweep(transaction: Executor): Promise<boolean> {
  const { rows } = await transaction.execute<{ is_locked: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtext(${sweepJobsTask.name})) as is_locked`,
  );
  return getOnlyRow(rows).is_locked;
}

async function enqueueDueRounds(transaction: Executor, now: Date): Promise<void> {
  // A sweep that outlasts its interval must not run concurrently with the next one.
  if (!(await tryLockSweep(transaction))) {
    return;
  }
  const jobIds = await findDueJobIds(transaction, now);
  const rounds = jobIds.map((jobId): TaskEntry => ({
    payload: { jobId },
    key: `dispatch:${jobId}`,
    // Otherwise each sweep would move a round that is still waiting to the end of the queue.
    keyMode: 'preserve_run_at',
  }));
  await enqueueTasks(transaction, redispatchJobTask.name, rounds);
}

/**
 * Starts a dispatch round for each job that needs one. Most waiting jobs need none, and one sweep
 * over all of them costs far less than a timer for each.
 */
export const sweepJobsTask: Task = {
  name: 'sweep_jobs',
  // Each sweep enqueues the next. The schedule starts the sequence, and restarts it after a failure.
  schedule: '* * * * *',
  async run({ database }) {
    const now = await getDatabaseTime(database);
    const runAt = addSeconds(now, SWEEP_INTERVAL_SECONDS);
    // First, so that another process continues if this one is killed during the sweep.
    await enqueueTask(database, sweepJobsTask.name, {}, { runAt, key: sweepJobsTask.name });
    await runTransaction(database, (transaction) => enqueueDueRounds(transaction, now));
  },
};
