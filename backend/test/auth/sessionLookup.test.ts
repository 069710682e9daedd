import { expect, it } from 'vitest';

import { findWorkerIdByToken } from '../../src/modules/auth/sessions.service.js';
import { database } from '../support/database.js';
import { createWorker } from '../support/factories.js';

it('gives each of several simultaneous lookups the worker of its own token', async () => {
  const [first, second] = [await createWorker(), await createWorker()];
  const tokens = [second.token, 'unknown-token', first.token, second.token];

  const workerIds = await Promise.all(tokens.map((token) => findWorkerIdByToken(database, token)));

  expect(workerIds).toEqual([second.id, undefined, first.id, second.id]);
});

it('refuses a revoked token that an earlier lookup accepted', async () => {
  const worker = await createWorker();
  await findWorkerIdByToken(database, worker.token);

  await worker.client.delete('/api/auth/sessions/current');

  expect(await findWorkerIdByToken(database, worker.token)).toBeUndefined();
});
