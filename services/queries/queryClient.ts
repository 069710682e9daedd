import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';
import type { Unsubscribe } from '@/services/appServices';

const STALE_TIME_MS = 30_000;

/** The dependencies of a query or a cache update. WorkerSession implements it. */
export interface QueryContext {
  api: ApiClient;
  queryClient: QueryClient;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query is refetched on reconnect, on foreground and by Retry, not by a timer.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // The default mode would hold an offline Accept or passcode and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Calls `listener` synchronously whenever data is stored under `queryKey`. It starts no fetch. */
export function watchQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  listener: () => void,
): Unsubscribe {
  const queryHash = hashKey(queryKey);
  return queryClient.getQueryCache().subscribe((event) => {
    const isDataStored = event.type === 'updated' && event.action.type === 'success';
    if (isDataStored && event.query.queryHash === queryHash) {
      listener();
    }
  });
}
