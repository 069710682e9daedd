import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { ApiSchemas, Job } from '@/types/models';
import { isJobActive } from '@/utils/jobState';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';
import { getRouteKey } from './routeQueries';
import { getCachedWorker, storeWorker } from './workerQueries';

const KEYS_THAT_ASSIGNMENT_CHANGES = [
  queryKeys.worker,
  queryKeys.offers,
  queryKeys.earnings,
  queryKeys.payouts,
];

function getJobKey(jobId: string): QueryKey {
  return [...queryKeys.jobs, jobId];
}

export function getCachedJob(queryClient: QueryClient, jobId: string): Job | undefined {
  return queryClient.getQueryData(getJobKey(jobId));
}

export function getCachedCurrentJob(queryClient: QueryClient): Job | null {
  return queryClient.getQueryData<Job | null>(queryKeys.currentJob) ?? null;
}

function applyAssignmentChange(queryClient: QueryClient, job: Job): void {
  const worker = getCachedWorker(queryClient);
  if (worker !== undefined) {
    storeWorker(queryClient, { ...worker, status: isJobActive(job) ? 'busy' : 'online' });
  }
  for (const queryKey of KEYS_THAT_ASSIGNMENT_CHANGES) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/**
 * Every job from the backend enters the cache here, and the newest version wins. A finished job
 * arrives masked, so storing it also erases its street from memory and from SQLite.
 */
export function storeJob(queryClient: QueryClient, receivedJob: ApiSchemas['Job']): Job {
  const cachedJob = getCachedJob(queryClient, receivedJob.id);
  if (cachedJob !== undefined && cachedJob.version > receivedJob.version) {
    return cachedJob;
  }
  const job = { ...receivedJob, clockOffsetMs: Date.parse(receivedJob.serverTime) - Date.now() };
  if (!isJobActive(job)) {
    queryClient.removeQueries({ queryKey: getRouteKey(job.id) });
  }
  queryClient.setQueryData(getJobKey(job.id), job);

  const currentJob = getCachedCurrentJob(queryClient);
  const isCurrent = currentJob?.id === job.id;
  if (isCurrent || isJobActive(job)) {
    queryClient.setQueryData(queryKeys.currentJob, job);
  }
  const wasActive = isCurrent && isJobActive(currentJob);
  if (wasActive !== isJobActive(job)) {
    applyAssignmentChange(queryClient, job);
  }
  return job;
}

/** Stores the part of a job that a reply holds, without waiting for the whole job. */
export function patchCachedJob(
  queryClient: QueryClient,
  jobId: string,
  getChanges: (job: Job) => Partial<Job>,
): void {
  for (const queryKey of [getJobKey(jobId), queryKeys.currentJob]) {
    queryClient.setQueryData<Job | null>(queryKey, (job) =>
      job?.id === jobId ? { ...job, ...getChanges(job) } : undefined,
    );
  }
}

export function invalidateJob(queryClient: QueryClient, jobId: string): void {
  void queryClient.invalidateQueries({ queryKey: getJobKey(jobId) });
}

async function fetchJob({ api, queryClient }: QueryContext, jobId: string): Promise<Job> {
  const job = await unwrapResult(api.GET('/api/jobs/{id}', { params: { path: { id: jobId } } }));
  return storeJob(queryClient, job);
}

function getCachedActiveJobIds(queryClient: QueryClient): Set<string> {
  const jobs = [
    ...queryClient.getQueriesData<Job>({ queryKey: queryKeys.jobs }).map(([, job]) => job),
    // The current job is a separate row in SQLite, so a kill can leave it outdated.
    getCachedCurrentJob(queryClient),
  ];
  return new Set(jobs.flatMap((job) => (job && isJobActive(job) ? [job.id] : [])));
}

async function fetchCurrentJob(context: QueryContext): Promise<Job | null> {
  const { api, queryClient } = context;
  const { items } = await unwrapResult(
    api.GET('/api/jobs', { params: { query: { state: 'active' } } }),
  );
  const [activeJob] = items;

  // A job that ended while the phone was disconnected is still cached with its street.
  for (const jobId of getCachedActiveJobIds(queryClient)) {
    if (jobId !== activeJob?.id) {
      await fetchJob(context, jobId);
    }
  }
  if (activeJob !== undefined) {
    storeJob(queryClient, activeJob);
  }
  return getCachedCurrentJob(queryClient);
}

export function getJobQuery(context: QueryContext, jobId: string): UseQueryOptions<Job> {
  return { queryKey: getJobKey(jobId), queryFn: () => fetchJob(context, jobId) };
}

/** The active job. Once it ends it stays current, to show how it ended, until it is dismissed. */
export function getCurrentJobQuery(context: QueryContext): UseQueryOptions<Job | null> {
  return { queryKey: queryKeys.currentJob, queryFn: () => fetchCurrentJob(context) };
}

/** A job whose cancellation is still queued stays current, because the backend may refuse it. */
export function dismissCurrentJob(queryClient: QueryClient): void {
  const currentJob = getCachedCurrentJob(queryClient);
  if (currentJob !== null && !isJobActive(currentJob)) {
    queryClient.setQueryData(queryKeys.currentJob, null);
  }
}
