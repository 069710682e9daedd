import { min } from 'date-fns/min';

import { getDatabaseTime } from '../../core/database.js';
import { ProblemError } from '../../core/errors.js';
import { getDistanceMeters } from '../../core/geo.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { cancelJob } from './cancelJob.service.js';
import { changeJob, lockWorkerJobRow } from './jobChanges.service.js';
import { getJobDetails } from './jobQueries.service.js';
import { ACTIVE_STATES, type JobRow, type JobState } from './jobs.model.js';
import { assertJobState } from './jobs.rules.js';
import { serializeWorkerJob, type JobDetails } from './jobs.serializer.js';
import type { Transition, WorkerJob } from './jobs.validation.js';

const ARRIVAL_RADIUS_METERS = 200;

function hasReachedState(job: JobRow, state: JobState): boolean {
  return ACTIVE_STATES.indexOf(job.state) >= ACTIVE_STATES.indexOf(state);
}

async function markArrived(
  unit: UnitOfWork,
  job: JobRow,
  { location, reason, occurredAt }: Transition,
): Promise<JobDetails> {
  const isOverride =
    location === undefined || getDistanceMeters(location, job) > ARRIVAL_RADIUS_METERS;
  if (isOverride && reason === undefined) {
    throw new ProblemError(
      'outside_arrival_radius',
      `reason is required unless location is within ${ARRIVAL_RADIUS_METERS} m of the site`,
    );
  }
  // A queued arrival keeps the time of its tap, but a fast device clock cannot put it in the future.
  const now = await getDatabaseTime(unit.transaction);
  return changeJob(
    unit,
    job.id,
    { state: 'arrived', arrivedAt: min([occurredAt ?? now, now]) },
    { type: 'arrived', actor: 'worker', occurredAt, reason, isOverride },
  );
}

function applyTransition(
  unit: UnitOfWork,
  job: JobRow,
  transition: Transition,
): Promise<JobDetails> {
  const { state, reason, occurredAt } = transition;
  if (state === 'cancelled') {
    return cancelJob(unit, job, { actor: 'worker', reason, occurredAt });
  }
  // The app resends a transition whose reply it did not receive.
  if (hasReachedState(job, state)) {
    return getJobDetails(unit.transaction, job.id);
  }
  if (state === 'en_route') {
    assertJobState(job.state, ['accepted'], 'change to en_route');
    return changeJob(unit, job.id, { state }, { type: state, actor: 'worker', occurredAt });
  }
  assertJobState(job.state, ['en_route'], 'change to arrived');
  return markArrived(unit, job, transition);
}

export function transitionJob(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  transition: Transition,
): Promise<WorkerJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockWorkerJobRow(unit.transaction, workerId, jobId);
    return serializeWorkerJob(await applyTransition(unit, job, transition));
  });
}
