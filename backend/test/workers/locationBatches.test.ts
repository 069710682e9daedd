import { expect, it } from 'vitest';

import { updateLocation } from '../../src/modules/workers/location.service.js';
import { raceForWorkerLock, runConcurrently } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { createWorker, SITE } from '../support/factories.js';
import { server } from '../support/server.js';

async function getStoredPosition({ id }: { id: string }) {
  const query = 'select last_lat as lat, last_lng as lng from workers where id = $1';
  const [position] = await queryRows(query, [id]);
  return position;
}

function moveWorkersToSite(workers: { id: string }[]) {
  return Promise.all(workers.map(({ id }) => updateLocation(server.runtime, id, SITE)));
}

it('stores each of several simultaneous positions for its own worker', async () => {
  const workers = await runConcurrently(3, async (index) => ({
    ...(await createWorker()),
    position: { lat: SITE.lat + index, lng: SITE.lng - index },
  }));

  await Promise.all(
    workers.map(({ id, position }) => updateLocation(server.runtime, id, position)),
  );

  expect(await Promise.all(workers.map(getStoredPosition))).toEqual(
    workers.map(({ position }) => position),
  );
});

it('does not deadlock two batches that list the same workers in opposite orders', async () => {
  // PostgreSQL scans a small table in one order, whatever the order of the batch.
  await queryRows("insert into workers (name) select '' from generate_series(1, 10000)");
  await queryRows('analyze workers');
  const lockedWorker = await createWorker();
  const workers = [await createWorker(), lockedWorker, await createWorker()];

  await raceForWorkerLock(
    lockedWorker.id,
    () => moveWorkersToSite(workers),
    () => moveWorkersToSite(workers.toReversed()),
  );

  expect(await Promise.all(workers.map(getStoredPosition))).toEqual([SITE, SITE, SITE]);
});

it("stores no position that was in flight during the account's deletion", async () => {
  const worker = await createWorker();

  await raceForWorkerLock(
    worker.id,
    () => worker.client.delete('/api/me'),
    () => worker.client.put('/api/me/location', SITE),
  );

  expect(await getStoredPosition(worker)).toEqual({ lat: null, lng: null });
});
