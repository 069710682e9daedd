import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import type { Page } from '@/types/models';

export type PagedQueryOptions<PageData> = UseInfiniteQueryOptions<
  PageData,
  Error,
  InfiniteData<PageData>,
  QueryKey,
  string | null
>;

/** Spread into a paged query, whose `queryFn` passes `cursor: pageParam ?? undefined`. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: Pick<Page<unknown>, 'nextCursor'>): string | null =>
    lastPage.nextCursor,
};

export function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}
