import { randomBytes } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/databases.js';
import { createDatabase } from '../../src/core/database.js';

// Vitest loads modules once per test file, so each file gets a database of its own.
const templateName = inject('templateDatabaseName');
export const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
await runAdminQuery(`create database ${databaseName} template ${templateName}`);

export const databaseUrl = getDatabaseUrl(databaseName);
export const database = createDatabase(databaseUrl);

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(databaseName);
});

export async function queryRows(text: string, values: unknown[] = []) {
  const { rows } = await database.$client.query(text, values);
  return rows;
}

/** Tests move time by backdating a column, for example `backdateRow('jobs.started_at', id, '70 min')`. */
export async function backdateRow(column: `${string}.${string}`, id: string, interval: string) {
  const [tableName, columnName] = column.split('.');
  await queryRows(
    `update ${tableName} set ${columnName} = ${columnName} - $2::interval where id = $1`,
    [id, interval],
  );
}
