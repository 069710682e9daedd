import type { AppServices, SqlDatabase } from '@/services/appServices';

/** Entry N upgrades schema version N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS = [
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
   );`,
  `CREATE TABLE raised_alerts (
     alert_id TEXT PRIMARY KEY,
     is_withdrawn INTEGER NOT NULL DEFAULT 0
   );`,
];

/** expo-sqlite runs overlapping async calls in no fixed order, and the app's writes rely on one. */
function serializeStatements(database: SqlDatabase): SqlDatabase {
  let lastStatement: Promise<unknown> = Promise.resolve();

  function enqueueStatement<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    const result = lastStatement.then(runStatement, runStatement);
    lastStatement = result;
    return result;
  }

  return {
    execAsync: (source) => enqueueStatement(() => database.execAsync(source)),
    runAsync: (source, params) => enqueueStatement(() => database.runAsync(source, params)),
    getAllAsync: (source, params) => enqueueStatement(() => database.getAllAsync(source, params)),
  };
}

export async function openLocalDatabase(services: AppServices): Promise<SqlDatabase> {
  const database = serializeStatements(await services.openDatabase());
  const [pragma] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = pragma?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await database.execAsync(
      `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
  return database;
}

export function clearLocalData(database: SqlDatabase): Promise<void> {
  return database.execAsync(
    `DELETE FROM outbox_entries; DELETE FROM cached_queries; DELETE FROM raised_alerts;
     DELETE FROM data_owner;`,
  );
}

export async function setDataOwner(database: SqlDatabase, workerId: string): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO data_owner (id, worker_id) VALUES (1, ?)', [
    workerId,
  ]);
}

/** Keeps the stored data only if it belongs to `workerId`. */
export async function claimLocalData(database: SqlDatabase, workerId: string): Promise<void> {
  const ownerRows = await database.getAllAsync('SELECT 1 FROM data_owner WHERE worker_id = ?', [
    workerId,
  ]);
  if (ownerRows.length === 0) {
    await clearLocalData(database);
    await setDataOwner(database, workerId);
  }
}
