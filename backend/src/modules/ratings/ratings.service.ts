import { count, eq, sql } from 'drizzle-orm';

import { getOnlyRow, type Executor } from '../../core/database.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { lockJobRow, publishJob } from '../jobs/jobChanges.service.js';
import { jobs } from '../jobs/jobs.model.js';
import { assertJobState, getAssignedWorkerId } from '../jobs/jobs.rules.js';
import { lockWorkerRow, updateWorker } from '../workers/workers.service.js';
import { ratings } from './ratings.model.js';
import type { Rating, RatingInput } from './ratings.validation.js';

/** Recomputes from all ratings, because adjusting the rounded average would accumulate error. */
export async function updateWorkerRating(transaction: Executor, workerId: string): Promise<void> {
  // Locked before the query, so that it sees a concurrent rating of the worker's other job.
  await lockWorkerRow(transaction, workerId);
  const summary = getOnlyRow(
    await transaction
      .select({
        ratingAvg: sql`round(avg(${ratings.stars}), 1)`.mapWith(Number),
        ratingCount: count(),
      })
      .from(ratings)
      .innerJoin(jobs, eq(jobs.id, ratings.jobId))
      .where(eq(jobs.workerId, workerId)),
  );
  await updateWorker(transaction, workerId, summary);
}

export function rateJob(runtime: Runtime, jobId: string, input: RatingInput): Promise<Rating> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const job = await lockJobRow(transaction, jobId);
    assertJobState(job.state, ['completed'], 'rate');

    const values = { stars: input.stars, comment: input.comment || null };
    const rating = getOnlyRow(
      await transaction
        .insert(ratings)
        .values({ jobId, ...values })
        .onConflictDoUpdate({ target: ratings.jobId, set: values })
        .returning(),
    );
    await updateWorkerRating(transaction, getAssignedWorkerId(job));
    await publishJob(unit, jobId);
    return rating;
  });
}
