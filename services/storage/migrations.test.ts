import { openFakeDatabase } from '@/dev/fakes/fakeDatabase';

import { migrateDatabase, MIGRATIONS } from './migrations';

const ADD_COLUMN = 'ALTER TABLE outbox_entries ADD COLUMN attempt_count INTEGER DEFAULT 0;';
const FAILING_MIGRATION = `${ADD_COLUMN} DROP TABLE missing_table;`;
const STORED_ROW = { sequence: 1, queue_name: 'status', entry: '{}' };

async function openDatabaseWithEntry() {
  const database = await openFakeDatabase();
  await migrateDatabase(database, MIGRATIONS);
  await database.runAsync('INSERT INTO outbox_entries VALUES (?, ?, ?)', Object.values(STORED_ROW));
  return {
    appendMigration: (migration: string) => migrateDatabase(database, [...MIGRATIONS, migration]),
    getRows: () => database.getAllAsync('SELECT * FROM outbox_entries', []),
  };
}

it('applies a new migration and keeps the stored rows', async () => {
  const { appendMigration, getRows } = await openDatabaseWithEntry();

  await appendMigration(ADD_COLUMN);

  expect(await getRows()).toEqual([{ ...STORED_ROW, attempt_count: 0 }]);
});

it('does not repeat a migration at the next launch', async () => {
  const { appendMigration, getRows } = await openDatabaseWithEntry();
  const migration = "INSERT INTO outbox_entries (queue_name, entry) VALUES ('chat', '{}');";
  await appendMigration(migration);

  await appendMigration(migration);

  expect(await getRows()).toHaveLength(2);
});

it('rolls back a migration that fails midway', async () => {
  const { appendMigration, getRows } = await openDatabaseWithEntry();

  await expect(appendMigration(FAILING_MIGRATION)).rejects.toThrow('missing_table');

  expect(await getRows()).toEqual([STORED_ROW]);
});
