import 'dotenv/config';

import pg from 'pg';

import { ConfigError } from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fieldhop_dev';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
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

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
