import type { SqlDatabase } from '@/services/appServices';

/** Entry N upgrades schema version N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS = [
  `CREATE TABLE data_owner (id INTEGER PRIMARY KEY CHECK (id = 1), worker_id TEXT NOT NULL);
   CREATE TABLE cached_queries (
     query_hash TEXT PRIMARY KEY,
     data TEXT NOT NULL,
     updated_at INTEGER NOT NULL
   );
   CREATE TABLE outbox_entries (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     queue_name TEXT NOT NULL,
     entry TEXT NOT NULL
   );
   CREATE TABLE raised_alerts (
     alert_id TEXT PRIMARY KEY,
     is_withdrawn INTEGER NOT NULL DEFAULT 0
   );`,
];

/** Runs each entry of `migrations` that `database` lacks, in its own transaction. */
export async function migrateDatabase(database: SqlDatabase, migrations: string[]): Promise<void> {
  const [pragma] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = pragma?.user_version ?? 0; version < migrations.length; version += 1) {
    try {
      await database.execAsync(
        `BEGIN; ${migrations[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    } catch (error) {
      // A retry reuses this connection. ROLLBACK fails if SQLite has already rolled back.
      await Promise.allSettled([database.execAsync('ROLLBACK')]);
      throw error;
    }
  }
}
