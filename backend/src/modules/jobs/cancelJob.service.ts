import { getDatabaseTime } from '../../core/database.js';
import type { PushPayload } from '../../core/push.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { rejectPendingExtension } from '../extensions/pendingExtension.service.js';
import { withdrawOffers } from '../offers/offers.service.js';
import { enqueuePushes } from '../push/push.service.js';
import { releaseWorker } from '../workers/workers.service.js';
import { changeJob, lockJobRow, type ChangeCause } from './jobChanges.service.js';
import { getJobDetails } from './jobQueries.service.js';
import type { JobActor, JobRow, JobState } from './jobs.model.js';
import { assertJobState, getEffectiveJobState } from './jobs.rules.js';
import { serializeCustomerJob, type JobDetails } from './jobs.serializer.js';
import type { CustomerJob } from './jobs.validation.js';

const STATES_BEFORE_START: JobState[] = ['open', 'offered', 'accepted', 'en_route', 'arrived'];

function getCancellableStates(actor: JobActor): JobState[] {
  return actor === 'back_office' ? [...STATES_BEFORE_START, 'in_progress'] : STATES_BEFORE_START;
}

// The push omits the reason, which is free text and may name the street.
function createCancellationPush(job: JobRow, actor: JobActor): PushPayload {
  const actorName = actor === 'customer' ? job.customerFirstName : 'Support';
  return {
    id: `job_cancelled:${job.id}`,
    type: 'job_cancelled',
    title: 'Job cancelled',
    body: `${actorName} cancelled your ${job.categoryName} job.`,
    targetId: job.id,
  };
}

/** Call with the job locked. */
export async function cancelJob(
  unit: UnitOfWork,
  job: JobRow,
  cause: ChangeCause,
): Promise<JobDetails> {
  if (job.state === 'cancelled') {
    return getJobDetails(unit.transaction, job.id);
  }
  const now = await getDatabaseTime(unit.transaction);
  assertJobState(getEffectiveJobState(job, now), getCancellableStates(cause.actor), 'cancel');

  const { workerId } = job;
  if (workerId === null) {
    await withdrawOffers(unit, job.id, now);
  } else {
    await releaseWorker(unit.transaction, workerId);
    await rejectPendingExtension(unit, job.id, workerId);
    if (cause.actor !== 'worker') {
      await enqueuePushes(unit, [{ workerId, payload: createCancellationPush(job, cause.actor) }]);
    }
  }
  return changeJob(
    unit,
    job.id,
    { state: 'cancelled', lockedAt: null, cancelReason: cause.reason, cancelledBy: cause.actor },
    { type: 'cancelled', ...cause },
  );
}

export function cancelJobAsCustomer(
  runtime: Runtime,
  jobId: string,
  reason: string,
): Promise<CustomerJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockJobRow(unit.transaction, jobId);
    return serializeCustomerJob(await cancelJob(unit, job, { actor: 'customer', reason }));
  });
}
