import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { unwrapResult } from '@/services/api/apiClient';
import type { Message, Page } from '@/types/models';
import type { UnsentMessage } from '@/utils/messageRows';

import { invalidateJob } from './jobQueries';
import { cursorPagination, type PagedQueryOptions } from './pagination';
import type { QueryContext } from './queryClient';
import { queryKeys } from './queryKeys';

type Thread = InfiniteData<Page<Message>>;

function getThreadKey(jobId: string): QueryKey {
  return [...queryKeys.messages, jobId];
}

/** `threadId` is a job id or a ticket id. */
export function getDraftKey(threadId: string): QueryKey {
  return [...queryKeys.messages, 'draft', threadId];
}

export function getRefusedMessagesKey(jobId: string): QueryKey {
  return [...queryKeys.messages, 'refused', jobId];
}

export function getThreadQuery(
  { api }: QueryContext,
  jobId: string,
): PagedQueryOptions<Page<Message>> {
  return {
    queryKey: getThreadKey(jobId),
    queryFn({ pageParam }) {
      const params = { path: { id: jobId }, query: { cursor: pageParam ?? undefined } };
      return unwrapResult(api.GET('/api/jobs/{id}/messages', { params }));
    },
    ...cursorPagination,
  };
}

/** Adds `message` to its cached thread, once, although its ack and its event both deliver it. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getThreadKey(message.jobId);
  // A thread that was never opened starts here, so that the message can be read offline.
  const { pages = [], pageParams = [null] } = queryClient.getQueryData<Thread>(queryKey) ?? {};
  if (pages.some(({ items }) => items.some(({ id }) => id === message.id))) {
    return;
  }
  const hasFetchFailed = queryClient.getQueryState(queryKey)?.status === 'error';
  const [newestPage = { items: [], nextCursor: null }, ...olderPages] = pages;
  queryClient.setQueryData<Thread>(queryKey, {
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    pageParams,
  });
  // A reply in flight may predate this message, and storing it has cleared a failed fetch's error.
  if (hasFetchFailed || queryClient.isFetching({ queryKey }) > 0) {
    void queryClient.refetchQueries({ queryKey });
  }
}

export function removeOlderPages(queryClient: QueryClient, jobId: string): void {
  queryClient.setQueryData<Thread>(
    getThreadKey(jobId),
    (thread) => thread && { pages: thread.pages.slice(0, 1), pageParams: [null] },
  );
}

/** Keeps the text of a message that leaves the outbox without reaching the thread. */
export function storeRefusedMessage(
  queryClient: QueryClient,
  { jobId, clientId, body }: UnsentMessage & Pick<Message, 'jobId'>,
): void {
  queryClient.setQueryData<UnsentMessage[]>(getRefusedMessagesKey(jobId), (messages = []) => [
    ...messages,
    { clientId, body },
  ]);
  // Refreshes job.isChatOpen.
  invalidateJob(queryClient, jobId);
}
