// `npm run test:routing` builds the tiles and sets ROUTING_DATA_DIR for this file.
import { rename } from 'node:fs/promises';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { getDistanceMeters, type Route } from '../../src/core/geo.js';
import { createRoutePlanner } from '../../src/modules/routing/routePlanner.js';
import { startServer } from '../../src/server.js';
import { createApiClient, requireSuccess } from '../support/apiClient.js';
import { createAcceptedJob, SITE as PAGE_ROAD } from '../support/factories.js';
import { server } from '../support/server.js';

const DANA_DRIVE = { lat: 40.269244, lng: -76.819289 };
const EISENHOWER_BOULEVARD = { lat: 40.215243, lng: -76.791119 };
/** About 10 km beyond the extract, so within Valhalla's default snapping distance. */
const OUTSIDE_EXTRACT = { lat: 40.4, lng: -76.8 };
const LONDON = { lat: 51.5072, lng: -0.1276 };

const dataDirectory = String(process.env.ROUTING_DATA_DIR);
const routePlanner = await createRoutePlanner({ ROUTING_DATA_DIR: dataDirectory });

function getLengthKm({ points }: Route) {
  const segmentsMeters = points
    .slice(1)
    .map((point, index) => getDistanceMeters(points[index], point));
  return segmentsMeters.reduce((sum, meters) => sum + meters) / 1000;
}

describe('the Valhalla planner', () => {
  it('follows 4.8 km of roads from Dana Drive to Page Road', async () => {
    const route = await routePlanner.planRoute(DANA_DRIVE, PAGE_ROAD);

    expect(getLengthKm(route)).toBeCloseTo(4.78, 1);
  });

  it('reports the speed that gives the driving time of 397 s', async () => {
    const route = await routePlanner.planRoute(DANA_DRIVE, PAGE_ROAD);

    expect((getLengthKm(route) / route.averageSpeedKmh) * 3600).toBeCloseTo(397, -1);
  });

  it.each([
    ['an origin outside the extract', OUTSIDE_EXTRACT, PAGE_ROAD],
    ['a site outside the extract', DANA_DRIVE, OUTSIDE_EXTRACT],
    ['an origin on another continent', LONDON, PAGE_ROAD],
    ['an origin at the site', PAGE_ROAD, PAGE_ROAD],
  ])('returns the straight line for %s', async (_title, origin, destination) => {
    const route = await routePlanner.planRoute(origin, destination);

    expect(route).toMatchObject({ routeType: 'straight', points: [origin, destination] });
  });

  it('gives each of 40 concurrent requests its own route', async () => {
    const origins = [DANA_DRIVE, EISENHOWER_BOULEVARD];
    const expectedRoutes = [
      await routePlanner.planRoute(DANA_DRIVE, PAGE_ROAD),
      await routePlanner.planRoute(EISENHOWER_BOULEVARD, PAGE_ROAD),
    ];
    const originIndexes = Array.from({ length: 40 }, (_, index) => index % origins.length);

    const routes = await Promise.all(
      originIndexes.map((index) => routePlanner.planRoute(origins[index], PAGE_ROAD)),
    );

    expect(routes).toEqual(originIndexes.map((index) => expectedRoutes[index]));
  });

  it('reads tiles that were moved after their build', async () => {
    const movedDirectory = `${dataDirectory}-moved`;
    await rename(dataDirectory, movedDirectory);
    onTestFinished(() => rename(movedDirectory, dataDirectory));
    const movedPlanner = await createRoutePlanner({ ROUTING_DATA_DIR: movedDirectory });

    const route = await movedPlanner.planRoute(DANA_DRIVE, PAGE_ROAD);

    expect(route.routeType).toBe('road');
  });
});

describe('POST /api/jobs/{id}/route with road data', async () => {
  const roadServer = await startServer({ ...server.runtime, routePlanner });
  afterAll(() => roadServer.close());

  async function requestRoute(origin: object) {
    const { worker, job } = await createAcceptedJob();
    const client = createApiClient(`http://127.0.0.1:${roadServer.port}`, worker.token);
    return requireSuccess(client.post(`/api/jobs/${job.id}/route`, origin));
  }

  it('returns the road route from Dana Drive to a job on Page Road', async () => {
    const route = await requestRoute(DANA_DRIVE);

    expect([route.routeType, getLengthKm(route)]).toEqual(['road', expect.closeTo(4.78, 1)]);
  });

  it('returns the straight line for a worker outside the extract', async () => {
    const route = await requestRoute(OUTSIDE_EXTRACT);

    expect(route.routeType).toBe('straight');
  });
});
