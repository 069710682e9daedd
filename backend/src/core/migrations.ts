import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { createPool } from './connectionPool.js';
import { taskQueueLogger } from './taskRunner.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, 2, {});
  const client = await pool.connect();
  try {
    // Concurrent Drizzle migrations race. PostgreSQL releases the lock when the connection closes.
    await client.query("select pg_advisory_lock(hashtext('fieldhop_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: taskQueueLogger });
  } finally {
    client.release();
    await pool.end();
  }
}
