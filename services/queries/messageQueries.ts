import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Message, Page } from '@/types/models';

import { queryKeys } from './queryKeys';

/** Adds `message` to its cached thread, once, although its ack and its event both deliver it. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = [...queryKeys.messages, message.jobId];
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, (thread) => {
    const [newestPage, ...olderPages] = thread?.pages ?? [];
    if (!thread || !newestPage || newestPage.items.some(({ id }) => id === message.id)) {
      return undefined;
    }
    return {
      ...thread,
      pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    };
  });
}
