import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import type { MessageRow } from '@/utils/messageRows';

import { MessageBubble } from './MessageBubble';

/** In list heights. Further from the end, a received message leaves the scroll position alone. */
const AUTOSCROLL_THRESHOLD = 0.2;

type ListProps = 'ListHeaderComponent' | 'ListEmptyComponent' | 'onStartReached' | 'refreshControl';

interface MessageListProps extends Pick<FlashListProps<MessageRow>, ListProps> {
  /** Oldest first. */
  rows: MessageRow[];
  peerName: string;
  /** Moves a short thread down to the composer. */
  isBottomAligned?: boolean;
}

export function MessageList({
  rows,
  peerName,
  isBottomAligned = false,
  ...listProps
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const newestRow = rows.at(-1);
  const newestOwnKey = newestRow?.isOwn ? newestRow.key : undefined;

  useEffect(() => {
    if (newestOwnKey !== undefined) {
      listRef.current?.scrollToEnd();
    }
  }, [newestOwnKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      testID="message-list"
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <MessageBubble row={item} peerName={peerName} />}
      onLoad={() => newestRow && listRef.current?.scrollToEnd({ animated: false })}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: isBottomAligned,
        autoscrollToBottomThreshold: newestRow && AUTOSCROLL_THRESHOLD,
      }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
