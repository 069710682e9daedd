import type { InfiniteData, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';

import type { SqlDatabase, Unsubscribe } from '@/services/appServices';
import { isPersistedQuery } from '@/services/queries/queryKeys';

/** Bounds the work at launch. The least recently updated queries are dropped. */
export const MAX_PERSISTED_QUERY_COUNT = 300;

interface CachedQueryRow {
  /** react-query's hash is the query key as JSON. */
  query_hash: string;
  data: string;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function hasLastPosition(data: unknown): data is object {
  return typeof data === 'object' && data !== null && 'lastLat' in data;
}

function getPersistedData(data: unknown): unknown {
  // A list restores its first page only, so a long history does not slow the launch.
  if (isInfiniteData(data)) {
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  }
  // When a job ends, the worker's last position is that of the site.
  return hasLastPosition(data) ? { ...data, lastLat: null, lastLng: null } : data;
}

async function storeQueryEvent(database: SqlDatabase, event: QueryCacheNotifyEvent): Promise<void> {
  const { queryHash, queryKey, state } = event.query;
  if (!isPersistedQuery(queryKey)) {
    return;
  }
  if (event.type === 'removed') {
    await database.runAsync('DELETE FROM cached_queries WHERE query_hash = ?', [queryHash]);
  } else if (event.type === 'updated' && event.action.type === 'success') {
    await database.runAsync(
      'INSERT OR REPLACE INTO cached_queries (query_hash, data, updated_at) VALUES (?, ?, ?)',
      [queryHash, JSON.stringify(getPersistedData(state.data)), state.dataUpdatedAt],
    );
  }
}

export async function restoreQueries(
  database: SqlDatabase,
  queryClient: QueryClient,
): Promise<void> {
  await database.runAsync(
    `DELETE FROM cached_queries WHERE query_hash NOT IN
       (SELECT query_hash FROM cached_queries ORDER BY updated_at DESC LIMIT ?)`,
    [MAX_PERSISTED_QUERY_COUNT],
  );
  const rows = await database.getAllAsync<CachedQueryRow>(
    'SELECT query_hash, data FROM cached_queries',
    [],
  );
  for (const row of rows) {
    // updatedAt 0 marks the data as stale, so that it renders at once and is then refetched.
    queryClient.setQueryData(JSON.parse(row.query_hash), JSON.parse(row.data), { updatedAt: 0 });
  }
}

/** Writes each change to its own row at once. A throttled write could outlive a finished job. */
export function persistQueries(
  database: SqlDatabase,
  queryClient: QueryClient,
  onError: (error: unknown) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    storeQueryEvent(database, event).catch(onError);
  });
}

export function clearPersistedQueries(database: SqlDatabase): Promise<void> {
  return database.execAsync('DELETE FROM cached_queries');
}
