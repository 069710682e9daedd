import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { ConfigError } from '../../config.js';
import { databaseTime, type Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import { createPage, getPageClauses, type Page, type PageClauses } from '../../core/pagination.js';
import type { Runtime, ServerDependencies } from '../../core/runtime.js';
import { messages } from '../chat/chat.model.js';
import { extensions } from '../extensions/extensions.model.js';
import { ratings } from '../ratings/ratings.model.js';
import { ACTIVE_STATES, jobEvents, jobs } from './jobs.model.js';
import {
  serializeBackOfficeJob,
  serializeCustomerJob,
  serializeWorkerJob,
  type JobDetails,
} from './jobs.serializer.js';
import type { BackOfficeJob, CustomerJob, JobListQuery, WorkerJob } from './jobs.validation.js';

const unreadMessageCount = sql<number>`(
  select count(*)::int from ${messages} where ${messages.jobId} = ${jobs.id} and ${messages.isUnread}
)`;

async function findJobDetails(executor: Executor, clauses: PageClauses): Promise<JobDetails[]> {
  const rows = await executor
    .select({ job: jobs, rating: ratings, unreadMessageCount, serverTime: databaseTime })
    .from(jobs)
    .leftJoin(ratings, eq(ratings.jobId, jobs.id))
    .where(clauses.where)
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  if (rows.length === 0) {
    return [];
  }
  const jobIds = rows.map((row) => row.job.id);
  const extensionRows = await executor
    .select()
    .from(extensions)
    .where(inArray(extensions.jobId, jobIds))
    .orderBy(desc(extensions.createdAt));
  return rows.map((row) => ({
    ...row,
    extensions: extensionRows.filter((extension) => extension.jobId === row.job.id),
  }));
}

export async function getJobDetails(executor: Executor, jobId: string): Promise<JobDetails> {
  const [details] = await findJobDetails(executor, {
    where: eq(jobs.id, jobId),
    orderBy: [],
    limit: 1,
  });
  if (details === undefined) {
    throw createNotFoundError('Job', jobId);
  }
  return details;
}

function findJobPage(
  executor: Executor,
  query: JobListQuery,
  accessFilter?: SQL,
): Promise<JobDetails[]> {
  const clauses = getPageClauses(jobs.createdAt, jobs.id, query);
  const stateFilter =
    query.state && inArray(jobs.state, query.state === 'active' ? ACTIVE_STATES : [query.state]);
  return findJobDetails(executor, {
    ...clauses,
    where: and(accessFilter, stateFilter, clauses.where),
  });
}

export async function listWorkerJobs(
  { database }: Runtime,
  workerId: string,
  query: JobListQuery,
): Promise<Page<WorkerJob>> {
  const rows = await findJobPage(database, query, eq(jobs.workerId, workerId));
  return createPage(rows.map(serializeWorkerJob), query, (job) => job.createdAt);
}

export async function listAllJobs(
  { database }: Runtime,
  query: JobListQuery,
): Promise<Page<CustomerJob>> {
  const rows = await findJobPage(database, query);
  return createPage(rows.map(serializeCustomerJob), query, (job) => job.createdAt);
}

export async function getWorkerJob(
  { database }: Runtime,
  workerId: string,
  jobId: string,
): Promise<WorkerJob> {
  const details = await getJobDetails(database, jobId);
  if (details.job.workerId !== workerId) {
    throw createNotFoundError('Job', jobId);
  }
  return serializeWorkerJob(details);
}

export async function getCustomerJob(executor: Executor, jobId: string): Promise<CustomerJob> {
  return serializeCustomerJob(await getJobDetails(executor, jobId));
}

export async function getBackOfficeJob(executor: Executor, jobId: string): Promise<BackOfficeJob> {
  const details = await getJobDetails(executor, jobId);
  const events = await executor
    .select()
    .from(jobEvents)
    .where(eq(jobEvents.jobId, jobId))
    .orderBy(jobEvents.id);
  return serializeBackOfficeJob(details, events);
}

/** Earnings and payouts add amounts up, which is valid within one currency only. */
export async function assertSingleCurrency({
  config,
  database,
}: ServerDependencies): Promise<void> {
  const [job] = await database
    .select({ currency: jobs.currency })
    .from(jobs)
    // The newest job is enough, because each earlier start checked the older ones.
    .orderBy(desc(jobs.createdAt))
    .limit(1);
  if (job !== undefined && job.currency !== config.CURRENCY) {
    throw new ConfigError(`CURRENCY is ${config.CURRENCY}, but stored jobs use ${job.currency}`);
  }
}
