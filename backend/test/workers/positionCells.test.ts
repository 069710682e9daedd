import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getDistanceMeters } from '../../src/core/geo.js';
import { getCellsWithinRadius } from '../../src/modules/workers/positionCells.js';
import { queryRows } from '../support/database.js';

const RADIUS_KM = 50;

function createDegreesArbitrary(limit: number) {
  return fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
}

const nearbyPositionsArbitrary = fc
  .tuple(...[90, 180, 0.45, 3].map(createDegreesArbitrary))
  .map(([lat, lng, latOffset, lngOffset]) => ({
    center: { lat, lng },
    position: { lat: lat + latOffset, lng: ((lng + lngOffset + 540) % 360) - 180 },
  }))
  .filter(
    ({ center, position }) =>
      Math.abs(position.lat) <= 90 && getDistanceMeters(center, position) <= RADIUS_KM * 1000,
  );

it('includes the stored cell of every position within the radius', async () => {
  await fc.assert(
    fc.asyncProperty(nearbyPositionsArbitrary, async ({ center, position }) => {
      const [worker] = await queryRows(
        'insert into workers (last_lat, last_lng) values ($1, $2) returning position_cell',
        [position.lat, position.lng],
      );

      expect(getCellsWithinRadius(center, RADIUS_KM)).toContain(worker.position_cell);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('lists each cell once around a pole', () => {
  const cells = getCellsWithinRadius({ lat: 90, lng: 0 }, RADIUS_KM);

  expect(new Set(cells).size).toBe(cells.length);
});
