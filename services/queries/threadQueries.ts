import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Message, Page } from '@/types/models';

import { getThreadKey } from './messageQueries';
import { cursorPagination, type QueryContext } from './queryClient';

type ThreadQuery<Data> = UseInfiniteQueryOptions<
  Page<Message>,
  Error,
  Data,
  QueryKey,
  string | null
>;

export function getThreadQuery<Data = InfiniteData<Page<Message>>>(
  { api }: QueryContext,
  jobId: string,
): ThreadQuery<Data> {
  return {
    queryKey: getThreadKey(jobId),
    queryFn({ pageParam }) {
      const params = { path: { id: jobId }, query: { cursor: pageParam ?? undefined } };
      return unwrapResult(api.GET('/api/jobs/{id}/messages', { params }));
    },
    ...cursorPagination,
  };
}
