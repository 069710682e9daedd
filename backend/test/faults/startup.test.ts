import { expect, it, onTestFinished } from 'vitest';

import { createEmptyDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { migrateDatabase } from '../../src/core/migrations.js';
import { runConcurrently } from '../support/concurrency.js';
import { databaseName, databaseUrl } from '../support/database.js';
import { spawnEntry } from './support/entryProcess.js';
import { startTcpProxy } from './support/tcpProxy.js';

async function runEntry(entryPath: string, overrides: Record<string, string>) {
  const entry = spawnEntry(entryPath, {
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://unused.invalid',
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  });
  onTestFinished(() => entry.stop('SIGKILL'));
  return { exitCode: await entry.exitCode, output: entry.getOutput() };
}

async function createUnmigratedDatabase() {
  const name = `${databaseName}_empty`;
  await createEmptyDatabase(name);
  onTestFinished(() => dropDatabase(name));
  return getDatabaseUrl(name);
}

it('lets two migration processes that start together both succeed', async () => {
  const DATABASE_URL = await createUnmigratedDatabase();

  const results = await runConcurrently(2, () => runEntry('src/migrate.ts', { DATABASE_URL }));

  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
});

it('serializes migrations that overlap', async () => {
  const url = await createUnmigratedDatabase();

  await expect(runConcurrently(3, () => migrateDatabase(url))).resolves.toHaveLength(3);
});

it.each([
  ['src/main.ts', 'OTP_SECRET'],
  ['src/migrate.ts', 'DATABASE_URL'],
])('%s names a missing %s', async (entryPath, settingName) => {
  expect(await runEntry(entryPath, { [settingName]: '' })).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`${settingName}: is required`),
  });
});

it('names the migration command when the database has no schema', async () => {
  const DATABASE_URL = await createUnmigratedDatabase();

  expect(await runEntry('src/main.ts', { DATABASE_URL })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('npm run db:migrate'),
  });
});

it('exits rather than run without timers when the first poll of the task queue fails', async () => {
  const proxy = await startTcpProxy(databaseUrl);
  onTestFinished(proxy.close);
  proxy.resetOnceAt('_private_tasks');

  expect(await runEntry('src/main.ts', { DATABASE_URL: proxy.url })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('The first poll of the task queue failed'),
  });
});
