import { useServices } from '@/hooks/useAppRuntime';
import { usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import { applyChangesToJob, getPendingTransitions } from '@/services/outbox/statusChanges';
import { showErrorToast } from '@/stores/toastStore';
import type { Job, JobTransition } from '@/types/models';
import { getRequiredTransitions } from '@/utils/jobState';

/** Resolves to false, after telling the worker, when the outbox could not store the transition. */
type QueueTransition = (transition: Omit<JobTransition, 'occurredAt'>) => Promise<boolean>;

export function useQueueTransition(job: Job): QueueTransition {
  const { statusOutbox } = useSession();
  const { crashReporter } = useServices();

  return async (requestedTransition) => {
    // A second tap can arrive before `job` is rendered with the entries of the first.
    const latestJob = applyChangesToJob(job, statusOutbox.store.getState().entries);
    const occurredAt = new Date().toISOString();
    const transitions = getRequiredTransitions(latestJob, { ...requestedTransition, occurredAt });
    try {
      for (const transition of transitions) {
        await statusOutbox.enqueue({ type: 'job_transition', jobId: job.id, transition });
      }
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(error);
      return false;
    }
  };
}

export function useHasPendingTransition(jobId: string): boolean {
  return getPendingTransitions(usePendingStatusChanges(), jobId).length > 0;
}
