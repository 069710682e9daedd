import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';

import { getDatabaseTime, type Executor } from '../../core/database.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { changeJob, lockJobRow } from '../jobs/jobChanges.service.js';
import { jobs, UNASSIGNED_STATES, type JobRow } from '../jobs/jobs.model.js';
import { getEffectiveJobState, getJobExpiryTime } from '../jobs/jobs.rules.js';
import { enqueuePushes, type Push } from '../push/push.service.js';
import { insertOffersForEligibleWorkers } from './eligibility.service.js';
import type { OfferRow } from './offers.model.js';
import { serializeOffer } from './offers.serializer.js';
import { expireOffers } from './offers.service.js';

const OFFER_TTL_SECONDS = 60;
/** Leaves room for timer delay within the 5 s in which a newly eligible worker gets the offer. */
const DISPATCH_INTERVAL_SECONDS = 3;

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

async function scheduleRedispatch(executor: Executor, jobId: string, runAt?: Date): Promise<void> {
  await enqueueTask(
    executor,
    redispatchJobTask.name,
    { jobId },
    { runAt, key: `dispatch:${jobId}` },
  );
}

/** Offers the job to each eligible worker and schedules the next round. Call with the job locked. */
export async function dispatchJob(unit: UnitOfWork, job: JobRow, now: Date): Promise<void> {
  const newOffers = await insertOffersForEligibleWorkers(unit.transaction, job, {
    sentAt: now,
    expiresAt: min([addSeconds(now, OFFER_TTL_SECONDS), getJobExpiryTime(job)]),
  });

  if (newOffers.length > 0) {
    for (const offer of newOffers) {
      unit.emitAfterCommit(offer.workerId, 'offer:new', serializeOffer(offer, job, now));
    }
    const pushes = newOffers.map((offer) => createOfferPush(offer, job));
    await enqueuePushes(unit, pushes);
    if (job.state === 'open') {
      await changeJob(unit, job.id, { state: 'offered' }, { type: 'offered', actor: 'system' });
    }
  }

  const nextRoundAt = min([addSeconds(now, DISPATCH_INTERVAL_SECONDS), getJobExpiryTime(job)]);
  await scheduleRedispatch(unit.transaction, job.id, nextRoundAt);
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

/** A task that a killed process was running stays locked for 4 hours. This replaces it. */
export const resumeDispatchTask: Task = {
  name: 'resume_dispatch',
  schedule: '* * * * *',
  async run({ database }) {
    const unassignedJobs = await database
      .select({ id: jobs.id })
      .from(jobs)
      .where(inArray(jobs.state, UNASSIGNED_STATES));
    for (const job of unassignedJobs) {
      await scheduleRedispatch(database, job.id);
    }
  },
};
