import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useHasElapsed } from '@/hooks/useHasElapsed';
import { usePendingMessages } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import {
  getRefusedMessagesKey,
  getThreadQuery,
  removeOlderPages,
} from '@/services/queries/messageQueries';
import { selectItems } from '@/services/queries/pagination';
import type { Job, Message, Page } from '@/types/models';
import { buildMessageRows, type MessageRow, type UnsentMessage } from '@/utils/messageRows';

import { useClosedThreadDraft } from './useDraft';

export interface ChatThread {
  query: UseInfiniteQueryResult<Message[]>;
  rows: MessageRow[];
  isOpen: boolean;
}

function selectOldestFirst(thread: InfiniteData<Page<Message>>): Message[] {
  return selectItems(thread).reverse();
}

function useMessages(jobId: string): UseInfiniteQueryResult<Message[]> {
  const { api, queryClient } = useSession();
  // A refetch requests every cached page in turn, so the next visit starts with one.
  useEffect(() => () => removeOlderPages(queryClient, jobId), [queryClient, jobId]);

  return useInfiniteQuery({
    ...getThreadQuery({ api, queryClient }, jobId),
    // Storing a socket event marks the thread as fresh, although earlier events may be missing.
    staleTime: 0,
    select: selectOldestFirst,
  });
}

function useIsChatOpen({ isChatOpen, chatClosesAt, clockOffsetMs }: Job): boolean {
  const closesAtMs = chatClosesAt === null ? Infinity : Date.parse(chatClosesAt) - clockOffsetMs;
  return !useHasElapsed(closesAtMs) && isChatOpen;
}

export function useChatThread(job: Job): ChatThread {
  const query = useMessages(job.id);
  const isOpen = useIsChatOpen(job);
  const pendingMessages = usePendingMessages();
  const { data: refusedMessages } = useQuery<UnsentMessage[]>({
    queryKey: getRefusedMessagesKey(job.id),
    queryFn: skipToken,
  });
  const closedDraft = useClosedThreadDraft(job.id, !isOpen);

  // FlashList scrolls to its end whenever `data` changes identity.
  const rows = useMemo(
    () =>
      buildMessageRows({
        sent: query.data ?? [],
        refused: (refusedMessages ?? []).concat(closedDraft ?? []),
        pending: pendingMessages.filter(({ jobId }) => jobId === job.id),
        hasOlderMessages: query.hasNextPage,
      }),
    [query.data, query.hasNextPage, refusedMessages, closedDraft, pendingMessages, job.id],
  );
  return { query, rows, isOpen };
}
