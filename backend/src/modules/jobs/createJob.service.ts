import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { getOnlyRow, type Executor } from '../../core/database.js';
import { createValidationError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { findCategory } from '../categories/categories.service.js';
import { dispatchJob } from '../offers/dispatch.service.js';
import { logJobEvent } from './jobChanges.service.js';
import { getCustomerJob } from './jobQueries.service.js';
import { jobs } from './jobs.model.js';
import type { CreatedJob, JobRequest } from './jobs.validation.js';
import { generateOtp, hashOtp } from './otp.rules.js';

async function getRepeatedJob(transaction: Executor, request: JobRequest): Promise<CreatedJob> {
  const { id } = getOnlyRow(
    await transaction
      .select({ id: jobs.id })
      .from(jobs)
      .where(
        and(eq(jobs.customerRef, request.customerRef), sql`${jobs.clientId} = ${request.clientId}`),
      ),
  );
  return { job: await getCustomerJob(transaction, id), startOtp: null, endOtp: null };
}

/** The passcodes are null when `request.clientId` repeats an earlier request. */
export function createJob(runtime: Runtime, request: JobRequest): Promise<CreatedJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction, config } = unit;
    const category = await findCategory(transaction, request.categoryId);
    if (category === undefined) {
      throw createValidationError('categoryId', `No category has the id ${request.categoryId}`);
    }

    const jobId = randomUUID();
    const startOtp = generateOtp();
    const endOtp = generateOtp((code) => code === startOtp);
    const [job] = await transaction
      .insert(jobs)
      .values({
        ...request,
        id: jobId,
        categoryName: category.name,
        categoryIcon: category.icon,
        baseFee: category.baseFee,
        hourlyRate: category.hourlyRate,
        minMinutes: category.minMinutes,
        taxRatePct: category.taxRatePct,
        currency: config.CURRENCY,
        startOtpHash: hashOtp(config, jobId, 'start', startOtp),
        endOtpHash: hashOtp(config, jobId, 'end', endOtp),
      })
      .onConflictDoNothing({ target: [jobs.customerRef, jobs.clientId] })
      .returning();
    if (job === undefined) {
      return getRepeatedJob(transaction, request);
    }

    await logJobEvent(transaction, jobId, { type: 'open', actor: 'customer' });
    await dispatchJob(unit, job, job.createdAt);
    return { job: await getCustomerJob(transaction, jobId), startOtp, endOtp };
  });
}
