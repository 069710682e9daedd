import type { Config } from '../../config.js';
import type { RoutePlanner } from '../../core/geo.js';
import { straightRoutePlanner } from './straightRoute.js';

export function createRoutePlanner(config: Config): Promise<RoutePlanner> {
  if (config.ROUTING_DATA_DIR !== undefined) {
    throw new Error('ROUTING_DATA_DIR is not supported');
  }
  return Promise.resolve(straightRoutePlanner);
}
