import { eq } from 'drizzle-orm';

import { getDatabaseTime } from '../../core/database.js';
import { ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { openLockTicket } from '../tickets/lockTicket.service.js';
import { completeJob } from './completeJob.service.js';
import { changeJob, lockJobRow, lockWorkerJobRow, logJobEvent } from './jobChanges.service.js';
import { getJobDetails } from './jobQueries.service.js';
import { ACTIVE_STATES, jobs, UNASSIGNED_STATES, type JobRow } from './jobs.model.js';
import { assertJobState, getEffectiveJobState } from './jobs.rules.js';
import { serializeWorkerJob, type JobDetails } from './jobs.serializer.js';
import type { OtpAttempt, WorkerJob } from './jobs.validation.js';
import { generateOtp, hashOtp, isCorrectOtp, MAX_OTP_ATTEMPTS, type OtpType } from './otp.rules.js';

const REQUIRED_STATE_BY_OTP_TYPE = { start: 'arrived', end: 'in_progress' } as const;

function isOtpUsed(job: JobRow, otpType: OtpType): boolean {
  return job.state === 'completed' || (job.state === 'in_progress' && otpType === 'start');
}

function createLockedError(job: JobRow): ProblemError {
  return new ProblemError(
    'job_locked',
    `Job ${job.id} is locked after ${MAX_OTP_ATTEMPTS} wrong passcodes`,
    {
      attemptsRemaining: 0,
    },
  );
}

async function countWrongAttempt(
  unit: UnitOfWork,
  job: JobRow,
  otpType: OtpType,
): Promise<ProblemError> {
  const otpAttempts = job.otpAttempts + 1;
  if (otpAttempts < MAX_OTP_ATTEMPTS) {
    await unit.transaction.update(jobs).set({ otpAttempts }).where(eq(jobs.id, job.id));
    return new ProblemError('otp_incorrect', `code is not the ${otpType} passcode`, {
      attemptsRemaining: MAX_OTP_ATTEMPTS - otpAttempts,
    });
  }
  const ticket = await openLockTicket(unit, job, otpType);
  await changeJob(
    unit,
    job.id,
    { otpAttempts, lockedAt: ticket.createdAt, lockTicketId: ticket.id },
    { type: 'locked', actor: 'system' },
  );
  return createLockedError(job);
}

async function applyCorrectOtp(
  unit: UnitOfWork,
  job: JobRow,
  otpType: OtpType,
): Promise<JobDetails> {
  const now = await getDatabaseTime(unit.transaction);
  if (otpType === 'end') {
    return completeJob(unit, job, now, { actor: 'worker' });
  }
  return changeJob(
    unit,
    job.id,
    { state: 'in_progress', startedAt: now, otpAttempts: 0 },
    { type: 'in_progress', actor: 'worker' },
  );
}

export async function verifyOtp(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  { otpType, code }: OtpAttempt,
): Promise<WorkerJob> {
  const result = await runUnitOfWork(runtime, async (unit) => {
    const job = await lockWorkerJobRow(unit.transaction, workerId, jobId);
    if (job.lockedAt !== null) {
      throw createLockedError(job);
    }
    const isCorrect = isCorrectOtp(unit.config, job, otpType, code);
    // Only a used passcode is confirmed without costing an attempt. One that is not yet due gets
    // the same refusal whether it is correct or wrong.
    if (isCorrect && isOtpUsed(job, otpType)) {
      return getJobDetails(unit.transaction, jobId);
    }
    assertJobState(
      job.state,
      [REQUIRED_STATE_BY_OTP_TYPE[otpType]],
      `verify the ${otpType} passcode`,
    );
    return isCorrect ? applyCorrectOtp(unit, job, otpType) : countWrongAttempt(unit, job, otpType);
  });

  // Thrown after the commit: inside the transaction, it would roll the attempt count back.
  if (result instanceof ProblemError) {
    throw result;
  }
  return serializeWorkerJob(result);
}

export function reissueOtp(runtime: Runtime, jobId: string, otpType: OtpType): Promise<string> {
  return runUnitOfWork(runtime, async ({ transaction, config }) => {
    const job = await lockJobRow(transaction, jobId);
    const state = getEffectiveJobState(job, await getDatabaseTime(transaction));
    const allowedStates = isOtpUsed(job, otpType) ? [] : [...UNASSIGNED_STATES, ...ACTIVE_STATES];
    assertJobState(state, allowedStates, `reissue the ${otpType} passcode`);

    const code = generateOtp(
      (candidate) =>
        isCorrectOtp(config, job, 'start', candidate) ||
        isCorrectOtp(config, job, 'end', candidate),
    );
    const otpHash = hashOtp(config, jobId, otpType, code);
    await transaction
      .update(jobs)
      .set(otpType === 'start' ? { startOtpHash: otpHash } : { endOtpHash: otpHash })
      .where(eq(jobs.id, jobId));
    await logJobEvent(transaction, jobId, { type: 'otp_reissued', actor: 'customer' });
    return code;
  });
}
