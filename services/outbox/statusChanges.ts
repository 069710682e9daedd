import { unwrapResult } from '@/services/api/apiClient';
import { storeJob } from '@/services/queries/jobQueries';
import type { QueryContext } from '@/services/queries/queryClient';
import { storeWorker } from '@/services/queries/workerQueries';
import type { Job, JobTransition, Worker } from '@/types/models';
import { applyTransition } from '@/utils/jobState';

/** Stored as JSON in SQLite, so changing a released shape needs a migration. */
export type StatusChange =
  { type: 'job_transition'; jobId: string; transition: JobTransition } | { type: 'go_offline' };

export async function sendStatusChange(
  { api, queryClient }: QueryContext,
  change: StatusChange,
): Promise<void> {
  if (change.type === 'go_offline') {
    const request = api.PUT('/api/me/status', { body: { status: 'offline' } });
    storeWorker(queryClient, await unwrapResult(request));
  } else {
    const request = api.POST('/api/jobs/{id}/transitions', {
      params: { path: { id: change.jobId } },
      body: change.transition,
    });
    storeJob(queryClient, await unwrapResult(request));
  }
}

export function getPendingTransitions(changes: StatusChange[], jobId: string): JobTransition[] {
  return changes.flatMap((change) =>
    change.type === 'job_transition' && change.jobId === jobId ? [change.transition] : [],
  );
}

export function applyChangesToJob(job: Job, changes: StatusChange[]): Job {
  return getPendingTransitions(changes, job.id).reduce(applyTransition, job);
}

export function applyChangesToWorker(worker: Worker, changes: StatusChange[]): Worker {
  let { status } = worker;
  for (const change of changes) {
    if (change.type === 'go_offline') {
      status = 'offline';
    } else if (change.transition.state === 'cancelled' && status === 'busy') {
      status = 'online';
    }
  }
  return { ...worker, status };
}

const TITLE_BY_TRANSITION_STATE = {
  en_route: 'Couldn’t mark you en route',
  arrived: 'Couldn’t mark you as arrived',
  cancelled: 'Couldn’t cancel the job',
};

export function getRejectionTitle(change: StatusChange): string {
  return change.type === 'go_offline'
    ? 'Couldn’t go offline'
    : TITLE_BY_TRANSITION_STATE[change.transition.state];
}
