import { randomUUID } from 'node:crypto';

import { addMinutes, addSeconds, differenceInMilliseconds, subMinutes } from 'date-fns';

import { getOnlyRow } from '../../src/core/database.js';
import type { UnitOfWork } from '../../src/core/unitOfWork.js';
import { chatThreads } from '../../src/modules/chat/chat.model.js';
import { calculateCharge } from '../../src/modules/invoices/billing.js';
import type { InvoiceRow } from '../../src/modules/invoices/invoices.model.js';
import { insertInvoice } from '../../src/modules/invoices/invoices.service.js';
import { jobEvents, jobs, type JobRow } from '../../src/modules/jobs/jobs.model.js';
import { generateOtp, hashOtp } from '../../src/modules/jobs/otp.rules.js';
import { ratings } from '../../src/modules/ratings/ratings.model.js';
import type { WorkerRow } from '../../src/modules/workers/workers.model.js';
import { getSampleDescription } from '../sampleJobs.js';
import type { JobPlan } from './jobPlans.js';

async function insertJob(
  { transaction, config }: UnitOfWork,
  workerId: string,
  { category, site, customerFirstName, estMinutes, createdAt, startedAt, endedAt }: JobPlan,
): Promise<JobRow> {
  const jobId = randomUUID();
  const arrivedAt = subMinutes(startedAt, 3);
  const { id: categoryId, name: categoryName, icon: categoryIcon, ...prices } = category;
  const rows = await transaction
    .insert(jobs)
    .values({
      ...prices,
      ...site,
      ...getSampleDescription(categoryName),
      id: jobId,
      categoryId,
      categoryName,
      categoryIcon,
      currency: config.CURRENCY,
      customerFirstName,
      customerRef: `seed-${customerFirstName}`,
      estMinutes,
      state: 'completed',
      workerId,
      startOtpHash: hashOtp(config, jobId, 'start', generateOtp()),
      endOtpHash: hashOtp(config, jobId, 'end', generateOtp()),
      createdAt,
      scheduledAt: startedAt,
      arrivedAt,
      startedAt,
      endedAt,
    })
    .returning();

  const events = [
    { type: 'open', actor: 'customer', createdAt },
    { type: 'offered', actor: 'system', createdAt },
    { type: 'accepted', actor: 'worker', createdAt: addSeconds(createdAt, 20) },
    { type: 'en_route', actor: 'worker', createdAt: addMinutes(createdAt, 2) },
    { type: 'arrived', actor: 'worker', createdAt: arrivedAt },
    { type: 'in_progress', actor: 'worker', createdAt: startedAt },
    { type: 'completed', actor: 'worker', createdAt: endedAt },
  ] as const;
  await transaction
    .insert(jobEvents)
    .values(events.map((event) => ({ ...event, jobId, occurredAt: event.createdAt })));
  return getOnlyRow(rows);
}

/** Stores the planned job with its rating, and returns its invoice. */
export async function seedCompletedJob(
  unit: UnitOfWork,
  worker: WorkerRow,
  plan: JobPlan,
): Promise<InvoiceRow> {
  const job = await insertJob(unit, worker.id, plan);
  await unit.transaction.insert(chatThreads).values({ jobId: job.id });
  if (plan.rating !== null) {
    await unit.transaction.insert(ratings).values({ jobId: job.id, ...plan.rating });
  }
  const elapsedMs = differenceInMilliseconds(plan.endedAt, plan.startedAt);
  const charge = calculateCharge(job, elapsedMs, job.estMinutes);
  return insertInvoice(unit, { id: randomUUID(), job, worker, charge, issuedAt: plan.endedAt });
}
