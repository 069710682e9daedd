import { createValidationError } from '../../core/errors.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { getMaxBillableMinutes } from '../extensions/extensions.rules.js';
import { rejectPendingExtension } from '../extensions/pendingExtension.service.js';
import { calculateCharge } from '../invoices/billing.js';
import { issueInvoice } from '../invoices/invoices.service.js';
import { releaseWorker } from '../workers/workers.service.js';
import { changeJob, type ChangeCause } from './jobChanges.service.js';
import type { JobRow } from './jobs.model.js';
import { assertJobState, getAssignedWorkerId } from './jobs.rules.js';
import type { JobDetails } from './jobs.serializer.js';

/** Ends the job, frees its worker and issues its invoice. Call with the job locked. */
export async function completeJob(
  unit: UnitOfWork,
  job: JobRow,
  endedAt: Date,
  cause: ChangeCause,
): Promise<JobDetails> {
  const { transaction } = unit;
  assertJobState(job.state, ['in_progress'], 'complete');
  if (job.startedAt === null || endedAt < job.startedAt) {
    throw createValidationError('endedAt', 'Must not be before job.startedAt');
  }

  const worker = await releaseWorker(transaction, getAssignedWorkerId(job));
  await rejectPendingExtension(unit, job.id, worker.id);
  const details = await changeJob(
    unit,
    job.id,
    { state: 'completed', endedAt, lockedAt: null, backOfficeReason: cause.reason ?? null },
    { type: 'completed', ...cause },
  );

  const charge = calculateCharge(
    job,
    endedAt.getTime() - job.startedAt.getTime(),
    getMaxBillableMinutes(job.estMinutes, details.extensions),
  );
  await issueInvoice(unit, job, worker, charge);
  return details;
}
