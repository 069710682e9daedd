import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { getDatabaseTime, getOnlyRow, runTransaction, type Executor } from '../../core/database.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { changeJob, lockJobRow } from '../jobs/jobChanges.service.js';
import { UNASSIGNED_STATES, type JobRow } from '../jobs/jobs.model.js';
import { getEffectiveJobState, getJobExpiryTime } from '../jobs/jobs.rules.js';
import { enqueuePushes, type Push } from '../push/push.service.js';
import { findDueJobIds } from './dueJobs.service.js';
import { insertOffersForEligibleWorkers } from './eligibility.service.js';
import type { OfferRow } from './offers.model.js';
import { serializeOffer } from './offers.serializer.js';
import { expireOffers } from './offers.service.js';

const OFFER_TTL_SECONDS = 60;
/** Leaves room for timer delay within the 5 s in which a newly eligible worker gets the offer. */
const SWEEP_INTERVAL_SECONDS = 2.5;

function createOfferPush(offer: OfferRow, job: JobRow): Push {
  return {
    workerId: offer.workerId,
    payload: {
      id: `offer:${offer.id}`,
      type: 'offer',
      title: `New job: ${job.categoryName}`,
      body: `${job.addressArea} · ${offer.distanceKm.toFixed(1)} km away`,
      targetId: offer.id,
    },
  };
}

/** Offers the job to each eligible worker. Call with the job locked. */
export async function dispatchJob(unit: UnitOfWork, job: JobRow, now: Date): Promise<void> {
  const newOffers = await insertOffersForEligibleWorkers(unit.transaction, job, {
    sentAt: now,
    expiresAt: min([addSeconds(now, OFFER_TTL_SECONDS), getJobExpiryTime(job)]),
  });
  if (newOffers.length === 0) {
    return;
  }

  for (const offer of newOffers) {
    unit.emitAfterCommit(offer.workerId, 'offer:new', serializeOffer(offer, job, now));
  }
  const pushes = newOffers.map((offer) => createOfferPush(offer, job));
  await enqueuePushes(unit, pushes);
  if (job.state === 'open') {
    await changeJob(unit, job.id, { state: 'offered' }, { type: 'offered', actor: 'system' });
  }
}

async function redispatchJob(unit: UnitOfWork, jobId: string): Promise<void> {
  const job = await lockJobRow(unit.transaction, jobId);
  if (!UNASSIGNED_STATES.includes(job.state)) {
    return;
  }
  const now = await getDatabaseTime(unit.transaction);
  if (getEffectiveJobState(job, now) === 'expired') {
    await expireOffers(unit.transaction, jobId);
    await changeJob(unit, jobId, { state: 'expired' }, { type: 'expired', actor: 'system' });
  } else {
    await expireOffers(unit.transaction, jobId, now);
    await dispatchJob(unit, job, now);
  }
}

const redispatchPayloadSchema = z.object({ jobId: z.string() });

export const redispatchJobTask: Task = {
  name: 'redispatch_job',
  async run(runtime, payload) {
    const { jobId } = redispatchPayloadSchema.parse(payload);
    await runUnitOfWork(runtime, (unit) => redispatchJob(unit, jobId));
  },
};

async function tryLockSweep(transaction: Executor): Promise<boolean> {
  const { rows } = await transaction.execute<{ is_locked: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtext(${resumeDispatchTask.name})) as is_locked`,
  );
  return getOnlyRow(rows).is_locked;
}

async function enqueueDueRounds(transaction: Executor, now: Date): Promise<void> {
  // A sweep that outlasts its interval must not be joined by the next one.
  if (!(await tryLockSweep(transaction))) {
    return;
  }
  for (const jobId of new Set(await findDueJobIds(transaction, now))) {
    await enqueueTask(transaction, redispatchJobTask.name, { jobId }, { key: `dispatch:${jobId}` });
  }
}

/**
 * Starts a dispatch round for each job that needs one. Most waiting jobs need none, and one sweep
 * over all of them costs far less than a timer for each.
 */
export const resumeDispatchTask: Task = {
  name: 'resume_dispatch',
  // Each sweep enqueues the next. The schedule starts the sequence, and restarts it after a failure.
  schedule: '* * * * *',
  async run({ database }) {
    const now = await getDatabaseTime(database);
    const runAt = addSeconds(now, SWEEP_INTERVAL_SECONDS);
    // First, so that another process continues if this one is killed during the sweep.
    await enqueueTask(
      database,
      resumeDispatchTask.name,
      {},
      { runAt, key: resumeDispatchTask.name },
    );
    await runTransaction(database, (transaction) => enqueueDueRounds(transaction, now));
  },
};
