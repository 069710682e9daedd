import type { Coordinates } from '@/types/geo';
import type { Job, JobTransition } from '@/types/models';

export const MAX_PASSCODE_ATTEMPTS = 5;

/** In the order in which a job passes through them. */
export const ACTIVE_STATES: Job['state'][] = ['accepted', 'en_route', 'arrived', 'in_progress'];

export function isJobActive(job: Pick<Job, 'state'>): boolean {
  return ACTIVE_STATES.includes(job.state);
}

export type RunningJob = Job & { state: 'in_progress'; startedAt: string };

export function isJobRunning(job: Job): job is RunningJob {
  return job.state === 'in_progress' && job.startedAt !== null;
}

export type RoutableJob = Job & Coordinates;

export function canShowRoute(job: Job): job is RoutableJob {
  return job.lat !== null && job.lng !== null && job.startedAt === null && job.lockedAt === null;
}

export type OtpType = 'start' | 'end';

/** Returns the passcode that moves the job to its next state, if one does. */
export function getDueOtpType({ state }: Job): OtpType | null {
  if (state === 'arrived') {
    return 'start';
  }
  return state === 'in_progress' ? 'end' : null;
}

/** Returns the job as it will be once the backend has applied a queued `transition`. */
export function applyTransition(job: Job, transition: JobTransition): Job {
  if (!isJobActive(job) || job.state === 'in_progress') {
    return job;
  }
  if (transition.state === 'cancelled') {
    return {
      ...job,
      state: 'cancelled',
      cancelledBy: 'worker',
      cancelReason: transition.reason ?? null,
      isChatOpen: false,
      addressFull: null,
      lat: null,
      lng: null,
    };
  }
  if (ACTIVE_STATES.indexOf(transition.state) <= ACTIVE_STATES.indexOf(job.state)) {
    return job;
  }
  const arrivedAt = transition.state === 'arrived' ? (transition.occurredAt ?? null) : null;
  return { ...job, state: transition.state, arrivedAt };
}

/** Returns the transitions to queue for `transition`: none for a repeat, two for a skipped step. */
export function getRequiredTransitions(job: Job, transition: JobTransition): JobTransition[] {
  if (applyTransition(job, transition).state === job.state) {
    return [];
  }
  return job.state === 'accepted' && transition.state === 'arrived'
    ? [{ state: 'en_route', occurredAt: transition.occurredAt }, transition]
    : [transition];
}
