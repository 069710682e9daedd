import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import { applyChangesToWorker } from '@/services/outbox/statusChanges';
import { getWorkerQuery } from '@/services/queries/workerQueries';
import type { Worker } from '@/types/models';

export function useWorkerQuery(): UseQueryResult<Worker> {
  const changes = usePendingStatusChanges();
  return useQuery({
    ...getWorkerQuery(useSession()),
    select: (worker) => applyChangesToWorker(worker, changes),
  });
}

/** The worker with queued changes applied. WorkerNavigator shows no screen until it has loaded. */
export function useWorker(): Worker {
  const { data: worker } = useWorkerQuery();
  if (worker === undefined) {
    throw new Error('useWorker was called before the worker query had data');
  }
  return worker;
}

/** The last status that the backend reported, without queued changes. */
export function useServerStatus(): Worker['status'] | undefined {
  return useQuery(getWorkerQuery(useSession())).data?.status;
}
