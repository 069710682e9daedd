import { getDatabaseTime } from '../../core/database.js';
import { createValidationError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { enqueuePushes } from '../push/push.service.js';
import { cancelJob } from './cancelJob.service.js';
import { completeJob } from './completeJob.service.js';
import { changeJob, lockJobRow } from './jobChanges.service.js';
import { getBackOfficeJob } from './jobQueries.service.js';
import { ACTIVE_STATES } from './jobs.model.js';
import { assertJobState, getAssignedWorkerId } from './jobs.rules.js';
import type { JobDetails } from './jobs.serializer.js';
import type { BackOfficeJob, ManualCompletion } from './jobs.validation.js';

async function enqueueRecoveryPush(
  unit: UnitOfWork,
  { job, serverTime }: JobDetails,
  text: { title: string; body: string },
): Promise<void> {
  // A job can be unlocked twice, so the id includes the serverTime of the matching job:update.
  const id = `job_updated:${job.id}:${serverTime.toISOString()}`;
  await enqueuePushes(unit, [
    {
      workerId: getAssignedWorkerId(job),
      payload: { id, type: 'job_updated', ...text, targetId: job.id },
    },
  ]);
}

export function unlockJob(runtime: Runtime, jobId: string, reason: string): Promise<BackOfficeJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockJobRow(unit.transaction, jobId);
    assertJobState(job.state, ACTIVE_STATES, 'unlock');
    if (job.lockedAt !== null) {
      const details = await changeJob(
        unit,
        jobId,
        { lockedAt: null, lockTicketId: null, otpAttempts: 0, backOfficeReason: reason },
        { type: 'unlocked', actor: 'back_office', reason },
      );
      await enqueueRecoveryPush(unit, details, {
        title: 'Job unlocked',
        body: 'Support unlocked your job. You can enter the code again.',
      });
    }
    return getBackOfficeJob(unit.transaction, jobId);
  });
}

export function cancelJobAsBackOffice(
  runtime: Runtime,
  jobId: string,
  reason: string,
): Promise<BackOfficeJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockJobRow(unit.transaction, jobId);
    await cancelJob(unit, job, { actor: 'back_office', reason });
    return getBackOfficeJob(unit.transaction, jobId);
  });
}

export function completeJobAsBackOffice(
  runtime: Runtime,
  jobId: string,
  { reason, endedAt }: ManualCompletion,
): Promise<BackOfficeJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockJobRow(unit.transaction, jobId);
    if (endedAt > (await getDatabaseTime(unit.transaction))) {
      throw createValidationError('endedAt', 'Must not be in the future');
    }
    const isRepeat = job.endedAt?.getTime() === endedAt.getTime();
    if (!isRepeat) {
      const details = await completeJob(unit, job, endedAt, { actor: 'back_office', reason });
      await enqueueRecoveryPush(unit, details, {
        title: 'Job completed',
        body: 'Support completed your job. The invoice is ready.',
      });
    }
    return getBackOfficeJob(unit.transaction, jobId);
  });
}
