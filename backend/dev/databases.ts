import 'dotenv/config';

import pg from 'pg';

import { ConfigError } from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fieldhop_dev';
const DATABASE_URL_FORMAT = 'postgres://user:password@host:5432/database';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function parseDevDatabaseUrl(): URL {
  if (!/^postgres(ql)?:\/\//.test(DEV_DATABASE_URL) || !URL.canParse(DEV_DATABASE_URL)) {
    throw new ConfigError(`DATABASE_URL must have the form ${DATABASE_URL_FORMAT}`);
  }
  return new URL(DEV_DATABASE_URL);
}

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = parseDevDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, in the server's maintenance database. */
export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL in the environment or in backend/.env.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

/** Without FORCE, which fails for a non-superuser role while autovacuum is connected. */
export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURI(parseDevDatabaseUrl().pathname.slice(1));
  if (databaseName === '') {
    throw new ConfigError(`DATABASE_URL must end with a database name: ${DATABASE_URL_FORMAT}`);
  }
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await createEmptyDatabase(databaseName).catch((error: Error) => {
      throw new ConfigError(
        `Cannot create the database ${databaseName} that DATABASE_URL names (${error.message}).`,
      );
    });
  }
}
