import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { createPool } from './connectionPool.js';
import { createOutageError } from './errors.js';

const REQUEST_POOL_SIZE = 16;
// Connection exception, insufficient resources, operator intervention, not accepting connections,
// idle transaction timeout.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|55000|25P03)/;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(connectionString: string): Database {
  return drizzle(createPool(connectionString, REQUEST_POOL_SIZE), DRIZZLE_CONFIG);
}

/** Acquires the client here, because Drizzle never releases its own when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw createOutageError('The database', error);
  });
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(work);
  } finally {
    client.release();
  }
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  // Any other cause means that the query got no answer from PostgreSQL.
  return error.cause instanceof pg.DatabaseError
    ? OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? '')
    : true;
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** PostgreSQL's clock, the only one that the backend uses. */
export const databaseTime = sql`clock_timestamp()`.mapWith((value: string) => new Date(value));

/** Call after taking row locks: a time read before the wait for a lock would be stale. */
export async function getDatabaseTime(executor: Executor): Promise<Date> {
  const { rows } = await executor.execute<{ now: string }>(sql`select ${databaseTime} as now`);
  return new Date(getOnlyRow(rows).now);
}

/** Calls `prepareQuery` once per database, for routes where query building dominates. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
