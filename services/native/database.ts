import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/services/appServices';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('fieldhop.db');
  // A deleted address must leave no copy. secure_delete zeroes it in the database file, and the
  // rollback journal is deleted at each commit, whereas a write-ahead log would keep old pages.
  await database.execAsync('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;');
  return database;
}
