import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { MessageRow } from '@/utils/messageRows';

import { MessageBubble } from './MessageBubble';

/** In list heights. Further from the end, a received message leaves the scroll position alone. */
const AUTOSCROLL_THRESHOLD = 0.2;

type ListProps =
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onStartReached'
  | 'refreshControl';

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
  const scrollPosition = useRef({ offset: 0, isAtEnd: true });
  const newestRow = rows.at(-1);
  const newestOwnKey = newestRow?.isOwn ? newestRow.key : undefined;

  useEffect(() => {
    if (newestOwnKey !== undefined) {
      listRef.current?.scrollToEnd();
    }
  }, [newestOwnKey]);

  function trackScrollPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = distanceToEnd <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
    const { offset, isAtEnd } = scrollPosition.current;
    scrollPosition.current = {
      offset: contentOffset.y,
      // Only scrolling up leaves the end. A shrinking list does not.
      isAtEnd: isNearEnd || (isAtEnd && contentOffset.y >= offset),
    };
  }

  // FlashList follows one resize only, and the keyboard resizes the list on every frame.
  function keepNewestRowVisible(): void {
    if (newestRow !== undefined && scrollPosition.current.isAtEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View onLayout={keepNewestRowVisible} style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <MessageBubble row={item} peerName={peerName} />}
        onLoad={keepNewestRowVisible}
        onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: isBottomAligned,
          autoscrollToBottomThreshold: newestRow && AUTOSCROLL_THRESHOLD,
        }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
