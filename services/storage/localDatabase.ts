import type { AppServices, SqlDatabase } from '@/services/appServices';

import { migrateDatabase, MIGRATIONS } from './migrations';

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
  await migrateDatabase(database, MIGRATIONS);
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
