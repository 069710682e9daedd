import { openFakeDatabase } from '@/dev/fakes/fakeDatabase';
import { createQueryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

import { migrateDatabase, MIGRATIONS } from './migrations';
import { MAX_PERSISTED_QUERY_COUNT, persistQueries, restoreQueries } from './queryPersistence';

async function createPersistedClient() {
  const database = await openFakeDatabase();
  await migrateDatabase(database, MIGRATIONS);
  const queryClient = createQueryClient();
  persistQueries(database, queryClient, jest.fn());

  async function restoreClient() {
    const restoredClient = createQueryClient();
    await restoreQueries(database, restoredClient);
    return restoredClient;
  }
  return { queryClient, restoreClient };
}

it('restores only the first page of a list', async () => {
  const { queryClient, restoreClient } = await createPersistedClient();
  queryClient.setQueryData(queryKeys.tickets, {
    pages: ['first', 'second'],
    pageParams: [null, 1],
  });

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryData(queryKeys.tickets)).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

it('drops the least recently updated query beyond MAX_PERSISTED_QUERY_COUNT', async () => {
  const { queryClient, restoreClient } = await createPersistedClient();
  const timestamps = Array.from({ length: MAX_PERSISTED_QUERY_COUNT + 1 }, (_, index) => index + 1);
  for (const updatedAt of timestamps) {
    queryClient.setQueryData([...queryKeys.invoices, updatedAt], {}, { updatedAt });
  }

  const restoredClient = await restoreClient();

  const droppedTimestamps = timestamps.filter(
    (updatedAt) => restoredClient.getQueryData([...queryKeys.invoices, updatedAt]) === undefined,
  );
  expect(droppedTimestamps).toEqual([1]);
});
