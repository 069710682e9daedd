import type { Config } from '../../config.js';
import type { RoutePlanner } from '../../core/geo.js';
import { createRoadRoutePlanner } from './roadRoute.js';
import { straightRoutePlanner } from './straightRoute.js';
import { createValhallaEngine } from './valhallaEngine.js';

export async function createRoutePlanner(
  config: Pick<Config, 'ROUTING_DATA_DIR'>,
): Promise<RoutePlanner> {
  if (config.ROUTING_DATA_DIR === undefined) {
    return straightRoutePlanner;
  }
  return createRoadRoutePlanner(await createValhallaEngine(config.ROUTING_DATA_DIR));
}
