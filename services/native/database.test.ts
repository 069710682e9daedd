import initSqlJs from 'sql.js';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function createSqlite() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  jest.requireMock('expo-sqlite').openDatabaseAsync.mockResolvedValue({
    execAsync: async (source: string) => sqlite.exec(source),
  });
  return sqlite;
}

it('leaves no copy of a deleted row in the database file', async () => {
  const sqlite = await createSqlite();
  const database = await openDatabase();
  await database.execAsync(`
    CREATE TABLE jobs (address TEXT);
    INSERT INTO jobs VALUES ('418 Page Road'), ('Lawnton');
  `);

  await database.execAsync('DELETE FROM jobs WHERE rowid = 1');

  expect(Buffer.from(sqlite.export()).includes('Page Road')).toBe(false);
});

it('keeps no journal between transactions', async () => {
  const sqlite = await createSqlite();
  sqlite.exec('PRAGMA journal_mode = PERSIST');

  await openDatabase();

  expect(sqlite.exec('PRAGMA journal_mode')[0]?.values).toEqual([['delete']]);
});
