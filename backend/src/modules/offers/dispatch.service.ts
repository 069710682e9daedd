import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { z } from 'zod';

import { getDatabaseTime } from '../../core/database.js';
import type { Task } from '../../core/taskQueue.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { changeJob, lockJobRow } from '../jobs/jobChanges.service.js';
import { UNASSIGNED_STATES, type JobRow } from '../jobs/jobs.model.js';
import { getEffectiveJobState, getJobExpiryTime } from '../jobs/jobs.rules.js';
import { enqueuePushes, type Push } from '../push/push.service.js';
import { insertOffersForEligibleWorkers } from './eligibility.service.js';
import type { OfferRow } from './offers.model.js';
import { serializeOffer } from './offers.serializer.js';
import { expireOffers } from './offers.service.js';

const OFFER_TTL_SECONDS = 60;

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
    expiresAt: offer.expiresAt,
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
