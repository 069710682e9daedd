import { expect, it, onTestFinished } from 'vitest';

import { enqueueTask } from '../../src/core/taskQueue.js';
import { startTaskRunner } from '../../src/core/taskRunner.js';
import { database, queryRows } from '../support/database.js';
import { server } from '../support/server.js';

const FIRST_TIME = new Date('2100-01-01T00:00:00Z');
const SECOND_TIME = new Date('2100-01-02T00:00:00Z');

it.each([
  ['replace', SECOND_TIME],
  ['preserve_run_at', FIRST_TIME],
] as const)('with keyMode %s, runs a repeated key at %s', async (keyMode, expectedTime) => {
  const options = { key: keyMode, keyMode };

  await enqueueTask(database, 'unhandled', {}, { ...options, runAt: FIRST_TIME });
  await enqueueTask(database, 'unhandled', {}, { ...options, runAt: SECOND_TIME });

  const tasks = await queryRows('select run_at from graphile_worker.jobs where key = $1', [
    keyMode,
  ]);
  expect(tasks).toEqual([{ run_at: expectedTime }]);
});

it('lets other callbacks run between the items of a batch', async () => {
  const calls: unknown[] = [];
  async function recordItem(_runtime: unknown, item: unknown) {
    calls.push(item);
    setImmediate(() => calls.push('callback'));
  }
  const runner = await startTaskRunner(
    server.runtime,
    [{ name: 'record_item', run: recordItem }],
    1,
  );
  onTestFinished(runner.stop);

  await enqueueTask(database, 'record_item', ['first', 'second', 'third']);

  await expect.poll(() => calls).toHaveLength(6);
  expect(calls.indexOf('callback')).toBeLessThan(calls.indexOf('third'));
});
