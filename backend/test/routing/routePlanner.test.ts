import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { ConfigError } from '../../src/config.js';
import { createRoadRoutePlanner } from '../../src/modules/routing/roadRoute.js';
import { createRoutePlanner } from '../../src/modules/routing/routePlanner.js';
import type { RoadPath } from '../../src/modules/routing/valhallaEngine.js';

const ORIGIN = { lat: 40, lng: -76 };
const DESTINATION = { lat: 40.02, lng: -76 };
const ROAD_PATH = {
  points: [
    { lat: 40, lng: -76.001 },
    { lat: 40.02, lng: -76.001 },
  ],
  distanceKm: 2.5,
  durationSeconds: 180,
};

function createPlanner(roadPath: RoadPath | undefined) {
  return createRoadRoutePlanner({ findRoadPath: async () => roadPath });
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'fieldhop-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

describe('a road route', () => {
  it('joins the exact origin and destination to the road', async () => {
    const route = await createPlanner(ROAD_PATH).planRoute(ORIGIN, DESTINATION);

    expect(route.points).toEqual([ORIGIN, ...ROAD_PATH.points, DESTINATION]);
  });

  it("takes its speed from the engine's distance and duration", async () => {
    const route = await createPlanner(ROAD_PATH).planRoute(ORIGIN, DESTINATION);

    expect(route.averageSpeedKmh).toBeCloseTo(50);
  });

  it('is a straight line when the engine finds no path', async () => {
    const route = await createPlanner(undefined).planRoute(ORIGIN, DESTINATION);

    expect(route.routeType).toBe('straight');
  });

  it('is a straight line when the site is closer than the road', async () => {
    const nearbySite = { lat: 40.0002, lng: -76 };
    const points = [ORIGIN, nearbySite].map(({ lat }) => ({ lat, lng: -76.002 }));
    const planner = createPlanner({ points, distanceKm: 0.022, durationSeconds: 3 });

    const route = await planner.planRoute(ORIGIN, nearbySite);

    expect(route.routeType).toBe('straight');
  });
});

describe('ROUTING_DATA_DIR', () => {
  it('gives straight lines when it is unset', async () => {
    const planner = await createRoutePlanner({});

    expect((await planner.planRoute(ORIGIN, DESTINATION)).routeType).toBe('straight');
  });

  it('stops startup when the directory is missing', async () => {
    const missingDirectory = path.join(await createTemporaryDirectory(), 'missing');

    const startup = createRoutePlanner({ ROUTING_DATA_DIR: missingDirectory });

    await expect(startup).rejects.toThrow(ConfigError);
  });

  it('stops startup when the directory holds no tiles', async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(path.join(directory, 'valhalla.json'), '{"mjolnir":{}}');
    await mkdir(path.join(directory, 'tiles'));

    const startup = createRoutePlanner({ ROUTING_DATA_DIR: directory });

    await expect(startup).rejects.toThrow(/^ROUTING_DATA_DIR .* holds no \.gph file$/);
  });
});
