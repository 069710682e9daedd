import { createRequire } from 'node:module';

import polyline from '@googlemaps/polyline-codec';
import { z } from 'zod';

import { ConfigError } from '../../config.js';
import type { Coordinates } from '../../core/geo.js';
import { loadEngineConfig } from './routingData.js';

/** Valhalla's default would snap a point to a road up to 35 km away. */
const MAX_ROAD_DISTANCE_METERS = 250;
const POLYLINE_PRECISION = 6;

/** The points are too far apart (154), near no road (171), or on unconnected roads (170, 442). */
const noRouteErrorSchema = z.object({ code: z.literal([154, 170, 171, 442]) });

// Declared here, so that the backend compiles where the optional package is absent.
interface Actor {
  route(query: object): Promise<{
    trip: { legs: [{ shape: string }]; summary: { length: number; time: number } };
  }>;
}

interface ValhallaPackage {
  Actor: new (config: object) => Actor;
}

export interface RoadPath {
  points: Coordinates[];
  distanceKm: number;
  durationSeconds: number;
}

export interface RoutingEngine {
  /** Resolves to undefined where no road connects the points. */
  findRoadPath(origin: Coordinates, destination: Coordinates): Promise<RoadPath | undefined>;
}

function loadValhallaPackage(): ValhallaPackage {
  const require = createRequire(import.meta.url);
  try {
    return require('@valhallajs/valhallajs') as ValhallaPackage;
  } catch (error) {
    throw new ConfigError(
      `ROUTING_DATA_DIR needs the optional package @valhallajs/valhallajs (Linux, or macOS on Arm), which failed to load: ${String(error)}`,
    );
  }
}

export async function createValhallaEngine(dataDirectory: string): Promise<RoutingEngine> {
  const engineConfig = await loadEngineConfig(dataDirectory);
  const { Actor } = loadValhallaPackage();
  const actor = new Actor(engineConfig);

  return {
    async findRoadPath(origin, destination) {
      const locations = [origin, destination].map(({ lat, lng }) => ({
        lat,
        lon: lng,
        search_cutoff: MAX_ROAD_DISTANCE_METERS,
      }));
      try {
        const { trip } = await actor.route({ locations, costing: 'auto', directions_type: 'none' });
        const pairs = polyline.decode(trip.legs[0].shape, POLYLINE_PRECISION);
        return {
          points: pairs.map(([lat, lng]) => ({ lat, lng })),
          distanceKm: trip.summary.length,
          durationSeconds: trip.summary.time,
        };
      } catch (error) {
        if (noRouteErrorSchema.safeParse(error).success) {
          return undefined;
        }
        throw error;
      }
    },
  };
}
