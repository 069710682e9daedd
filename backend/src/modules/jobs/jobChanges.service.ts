import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import { getJobDetails } from './jobQueries.service.js';
import { jobEvents, jobs, type JobActor, type JobEventRow, type JobRow } from './jobs.model.js';
import { serializeCustomerJob, serializeWorkerJob, type JobDetails } from './jobs.serializer.js';

/** Who caused a change, why, and at what device time. */
export interface ChangeCause {
  actor: JobActor;
  reason?: string;
  occurredAt?: Date;
}

interface JobEvent extends ChangeCause {
  type: JobEventRow['type'];
  isOverride?: boolean;
}

export async function lockJobRow(
  transaction: Executor,
  jobId: string,
  accessFilter?: SQL,
): Promise<JobRow> {
  const [job] = await transaction
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), accessFilter))
    .for('no key update');
  if (job === undefined) {
    throw createNotFoundError('Job', jobId);
  }
  return job;
}

export function lockWorkerJobRow(
  transaction: Executor,
  workerId: string,
  jobId: string,
): Promise<JobRow> {
  return lockJobRow(transaction, jobId, eq(jobs.workerId, workerId));
}

/** Sends the job's next version to its worker and the webhook receiver. Call with the job locked. */
export async function publishJob(unit: UnitOfWork, jobId: string): Promise<JobDetails> {
  await unit.transaction
    .update(jobs)
    .set({ version: sql`${jobs.version} + 1` })
    .where(eq(jobs.id, jobId));
  const details = await getJobDetails(unit.transaction, jobId);
  if (details.job.workerId !== null) {
    unit.emitAfterCommit(details.job.workerId, 'job:update', serializeWorkerJob(details));
  }
  await enqueueWebhook(unit, 'job.updated', serializeCustomerJob(details));
  return details;
}

export async function logJobEvent(
  transaction: Executor,
  jobId: string,
  event: JobEvent,
): Promise<void> {
  await transaction.insert(jobEvents).values({ jobId, ...event });
}

/** Stores, logs and publishes a change. Call with the job locked. */
export async function changeJob(
  unit: UnitOfWork,
  jobId: string,
  changes: Partial<JobRow>,
  event: JobEvent,
): Promise<JobDetails> {
  await unit.transaction
    .update(jobs)
    .set({ backOfficeReason: null, ...changes })
    .where(eq(jobs.id, jobId));
  await logJobEvent(unit.transaction, jobId, event);
  return publishJob(unit, jobId);
}
