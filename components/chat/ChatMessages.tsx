import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MessageList } from '@/components/ui/MessageList';
import type { ChatThread } from '@/hooks/chat/useChatThread';
import { isConnectionError } from '@/services/api/apiError';

interface ChatMessagesProps {
  thread: ChatThread;
  customerName: string;
}

export function ChatMessages({ thread, customerName }: ChatMessagesProps): ReactElement {
  const { query, rows, isOpen } = thread;

  function loadOlderMessages(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (rows.length === 0) {
    return query.data === undefined ? (
      <QueryFallback query={query} />
    ) : (
      <EmptyState
        icon="chatbubbles"
        title="No messages"
        message={isOpen ? `Send ${customerName} a message about this job.` : undefined}
      />
    );
  }
  return (
    <MessageList
      rows={rows}
      peerName={customerName}
      isBottomAligned
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label="Show earlier messages"
            isLoading={query.isFetching}
            onPress={loadOlderMessages}
          />
        ) : null
      }
      ListFooterComponent={
        // The connection banner already explains a request that got no reply.
        query.isError && !isConnectionError(query.error) ? (
          <Button
            variant="text"
            label="Couldn’t load all messages. Retry"
            onPress={query.refetch}
          />
        ) : null
      }
    />
  );
}
