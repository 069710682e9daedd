import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { getDatabaseTime, getOnlyRow, type Executor } from '../../core/database.js';
import { createNotFoundError, ProblemError } from '../../core/errors.js';
import type { PushPayload } from '../../core/push.js';
import type { Runtime } from '../../core/runtime.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import { lockJobRow, lockWorkerJobRow, publishJob } from '../jobs/jobChanges.service.js';
import { getCustomerJob } from '../jobs/jobQueries.service.js';
import type { JobRow } from '../jobs/jobs.model.js';
import { assertJobState, getAssignedWorkerId } from '../jobs/jobs.rules.js';
import { enqueuePushes } from '../push/push.service.js';
import { extensions, type ExtensionRow } from './extensions.model.js';
import {
  getExtensionExpiryTime,
  isExtensionOverdue,
  serializeExtension,
} from './extensions.rules.js';
import type { Extension, ExtensionDecision } from './extensions.validation.js';

async function getExtensionRow(executor: Executor, extensionId: string): Promise<ExtensionRow> {
  const [extension] = await executor
    .select()
    .from(extensions)
    .where(eq(extensions.id, extensionId));
  if (extension === undefined) {
    throw createNotFoundError('Extension', extensionId);
  }
  return extension;
}

async function publishExtension(
  unit: UnitOfWork,
  job: JobRow,
  row: ExtensionRow,
): Promise<Extension> {
  const extension = serializeExtension(row, await getDatabaseTime(unit.transaction));
  unit.emitAfterCommit(getAssignedWorkerId(job), 'extension:update', extension);
  await publishJob(unit, job.id);
  return extension;
}

function createDecisionPush(job: JobRow, { id, state, minutes }: ExtensionRow): PushPayload {
  const isApproved = state === 'approved';
  return {
    id: `extension_decision:${id}`,
    type: 'extension_decision',
    title: isApproved ? 'Extra time approved' : 'Extra time not approved',
    body: isApproved
      ? `${job.customerFirstName} approved ${minutes} more minutes.`
      : `${job.customerFirstName} didn’t approve ${minutes} more minutes. Your paid time stays the same.`,
    targetId: job.id,
  };
}

/** Call with the job locked. */
async function storeDecision(
  unit: UnitOfWork,
  job: JobRow,
  extensionId: string,
  state: ExtensionDecision,
): Promise<Extension> {
  const row = getOnlyRow(
    await unit.transaction
      .update(extensions)
      .set({ state })
      .where(eq(extensions.id, extensionId))
      .returning(),
  );
  await enqueuePushes(unit, [
    { workerId: getAssignedWorkerId(job), payload: createDecisionPush(job, row) },
  ]);
  return publishExtension(unit, job, row);
}

/** Call with the job locked. */
async function rejectOverdueExtension(unit: UnitOfWork, job: JobRow): Promise<void> {
  const [pendingRow] = await unit.transaction
    .select()
    .from(extensions)
    .where(and(eq(extensions.jobId, job.id), eq(extensions.state, 'pending')));
  const now = await getDatabaseTime(unit.transaction);
  if (pendingRow !== undefined && isExtensionOverdue(pendingRow, now)) {
    await storeDecision(unit, job, pendingRow.id, 'rejected');
  }
}

async function scheduleExpiry(executor: Executor, extension: ExtensionRow): Promise<void> {
  await enqueueTask(
    executor,
    expireExtensionTask.name,
    { jobId: extension.jobId },
    { runAt: getExtensionExpiryTime(extension), key: `extension:${extension.id}` },
  );
}

export function requestExtension(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  minutes: number,
): Promise<Extension> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const job = await lockWorkerJobRow(transaction, workerId, jobId);
    assertJobState(job.state, ['in_progress'], 'request an extension');
    await rejectOverdueExtension(unit, job);

    const { extensions: jobExtensions, extensionOptions } = await getCustomerJob(
      transaction,
      jobId,
    );
    if (jobExtensions.some(({ state }) => state === 'pending')) {
      throw new ProblemError('extension_pending', `Job ${jobId} already has a pending extension`);
    }
    const option = extensionOptions.find((candidate) => candidate.minutes === minutes);
    if (option === undefined) {
      throw new ProblemError(
        'extension_limit_reached',
        `minutes ${minutes} is not among job.extensionOptions`,
      );
    }

    const row = getOnlyRow(
      await transaction
        .insert(extensions)
        .values({ jobId, minutes, charge: option.charge })
        .returning(),
    );
    await scheduleExpiry(transaction, row);
    const extension = await publishExtension(unit, job, row);
    await enqueueWebhook(unit, 'extension.requested', extension);
    return extension;
  });
}

export function decideExtension(
  runtime: Runtime,
  extensionId: string,
  decision: ExtensionDecision,
): Promise<Extension> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const { jobId } = await getExtensionRow(transaction, extensionId);
    const job = await lockJobRow(transaction, jobId);
    // Read again, because the state may have changed during the wait for the lock.
    const row = await getExtensionRow(transaction, extensionId);
    const now = await getDatabaseTime(transaction);
    const extension = serializeExtension(row, now);

    if (extension.state === 'rejected' && extension.expiresAt <= now) {
      const expiresAt = extension.expiresAt.toISOString();
      throw new ProblemError('extension_decided', `Extension ${row.id} expired at ${expiresAt}`);
    }
    if (extension.state === decision) {
      return extension;
    }
    if (extension.state !== 'pending') {
      throw new ProblemError(
        'extension_decided',
        `Cannot change extension.state from ${extension.state} to ${decision}`,
      );
    }
    return storeDecision(unit, job, extensionId, decision);
  });
}

const expiryPayloadSchema = z.object({ jobId: z.string() });

export const expireExtensionTask: Task = {
  name: 'expire_extension',
  async run(runtime, payload) {
    const { jobId } = expiryPayloadSchema.parse(payload);
    await runUnitOfWork(runtime, async (unit) =>
      rejectOverdueExtension(unit, await lockJobRow(unit.transaction, jobId)),
    );
  },
};

/** Replaces each expiry task that is still locked by a killed process. */
export const resumeExtensionExpiryTask: Task = {
  name: 'resume_extension_expiry',
  schedule: '* * * * *',
  async run({ database }) {
    const pendingRows = await database
      .select()
      .from(extensions)
      .where(eq(extensions.state, 'pending'));
    for (const row of pendingRows) {
      await scheduleExpiry(database, row);
    }
  },
};
