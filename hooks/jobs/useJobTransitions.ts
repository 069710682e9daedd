import { useState } from 'react';

import { useServices } from '@/hooks/useAppRuntime';
import { usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import { applyChangesToJob, getPendingTransitions } from '@/services/outbox/statusChanges';
import { showErrorToast } from '@/stores/toastStore';
import type { Job, JobTransition } from '@/types/models';
import { getRequiredTransitions } from '@/utils/jobState';

type RequestedTransition = Omit<JobTransition, 'occurredAt'>;

interface TransitionQueue {
  /** Resolves to false, after telling the worker, when the outbox could not store the transition. */
  queueTransition: (transition: RequestedTransition) => Promise<boolean>;
  /** True until the transition is on disk. */
  isStoring: boolean;
}

export function useTransitionQueue(job: Job): TransitionQueue {
  const { statusOutbox } = useSession();
  const { crashReporter } = useServices();
  const [isStoring, setIsStoring] = useState(false);

  async function queueTransition(requestedTransition: RequestedTransition): Promise<boolean> {
    // A second tap can arrive before `job` is rendered with the entries of the first.
    const latestJob = applyChangesToJob(job, statusOutbox.store.getState().entries);
    const occurredAt = new Date().toISOString();
    const transitions = getRequiredTransitions(latestJob, { ...requestedTransition, occurredAt });
    setIsStoring(true);
    try {
      for (const transition of transitions) {
        await statusOutbox.enqueue({ type: 'job_transition', jobId: job.id, transition });
      }
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(error);
      return false;
    } finally {
      setIsStoring(false);
    }
  }

  return { queueTransition, isStoring };
}

export function useHasPendingTransition(jobId: string): boolean {
  return getPendingTransitions(usePendingStatusChanges(), jobId).length > 0;
}
