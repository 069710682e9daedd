import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Worker } from '@/types/models';

import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

export function getWorkerQuery({ api }: QueryContext): UseQueryOptions<Worker> {
  return { queryKey: queryKeys.worker, queryFn: () => unwrapResult(api.GET('/api/me')) };
}

export function getCachedWorker(queryClient: QueryClient): Worker | undefined {
  return queryClient.getQueryData(queryKeys.worker);
}

/** False until the worker has loaded, so that no alert is lost at launch. */
export function areAlertsSilenced(queryClient: QueryClient): boolean {
  return getCachedWorker(queryClient)?.isAlertingEnabled === false;
}

/** Stores the reply to a change. A read that is still in flight is older, so it is cancelled. */
export function storeWorker(queryClient: QueryClient, worker: Worker): void {
  void queryClient.cancelQueries({ queryKey: queryKeys.worker });
  queryClient.setQueryData(queryKeys.worker, worker);
}
