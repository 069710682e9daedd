import { addMinutes } from 'date-fns/addMinutes';

import { ProblemError } from '../../core/errors.js';
import { UNASSIGNED_STATES, type JobRow, type JobState } from './jobs.model.js';

const JOB_TTL_MINUTES = 10;

export function getJobExpiryTime(job: Pick<JobRow, 'createdAt'>): Date {
  return addMinutes(job.createdAt, JOB_TTL_MINUTES);
}

/** An overdue job counts as expired even before its timer has stored that. */
export function getEffectiveJobState(
  job: Pick<JobRow, 'state' | 'createdAt'>,
  now: Date,
): JobState {
  const isOverdue = UNASSIGNED_STATES.includes(job.state) && getJobExpiryTime(job) <= now;
  return isOverdue ? 'expired' : job.state;
}

export function assertJobState(state: JobState, allowedStates: JobState[], action: string): void {
  if (!allowedStates.includes(state)) {
    throw new ProblemError('invalid_transition', `Cannot ${action} while job.state is ${state}`);
  }
}

/** For a job whose state implies a worker. */
export function getAssignedWorkerId(job: JobRow): string {
  if (job.workerId === null) {
    throw new Error(`Job ${job.id} has state ${job.state} but no workerId`);
  }
  return job.workerId;
}
