import { createFakeServices } from '@/dev/fakes/createFakeServices';

import { recordAlert } from './alertLog';
import { openLocalDatabase } from './localDatabase';

const VERSION_1_DUMP = `
  CREATE TABLE data_owner (id INTEGER PRIMARY KEY CHECK (id = 1), worker_id TEXT NOT NULL);
  INSERT INTO data_owner VALUES (1, 'worker-1');
  CREATE TABLE cached_queries
    (query_hash TEXT PRIMARY KEY, data TEXT NOT NULL, updated_at INTEGER NOT NULL);
  INSERT INTO cached_queries VALUES ('["worker"]', '{"name":"Marlon"}', 1);
  CREATE TABLE outbox_entries
    (sequence INTEGER PRIMARY KEY AUTOINCREMENT, queue_name TEXT NOT NULL, entry TEXT NOT NULL);
  INSERT INTO outbox_entries VALUES (1, 'status', '{"type":"go_offline"}');
  PRAGMA user_version = 1;`;

async function openVersion1Database() {
  const services = createFakeServices('https://api.example.com');
  await (await services.openDatabase()).execAsync(VERSION_1_DUMP);
  return openLocalDatabase(services);
}

it('keeps every row of a version 1 database', async () => {
  const database = await openVersion1Database();

  const rows = await database.getAllAsync(
    'SELECT worker_id, data, entry FROM data_owner, cached_queries, outbox_entries',
    [],
  );

  expect(rows).toEqual([
    { worker_id: 'worker-1', data: '{"name":"Marlon"}', entry: '{"type":"go_offline"}' },
  ]);
});

it('adds the alert log to a version 1 database', async () => {
  expect(await recordAlert(await openVersion1Database(), 'offer:offer-1')).toBe(true);
});

it('records the schema version that it migrated to', async () => {
  const database = await openVersion1Database();

  expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
});
