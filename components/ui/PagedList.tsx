import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { useRefreshControl } from './useRefreshControl';

type ListProps = 'renderItem' | 'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, ListProps> {
  query: UseInfiniteQueryResult<Item[]>;
  onRefresh: () => Promise<unknown>;
}

/** Loads the next page near its end. The footer button shows progress and retries a failed page. */
export function PagedList<Item extends { id: string }>({
  query,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      {...listProps}
      data={query.data}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      // The default would scroll the header away when a row is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label="Show more"
            isLoading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
