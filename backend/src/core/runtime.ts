import type { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Config } from '../config.js';
import type { Database } from './database.js';
import type { RoutePlanner } from './geo.js';
import type { Mailer } from './mailer.js';
import type { PushSender } from './push.js';
import type { Realtime } from './realtime.js';

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
  pushSender: PushSender;
  routePlanner: RoutePlanner;
}

/** What routes, socket handlers and tasks receive. */
export interface Runtime extends ServerDependencies {
  realtime: Realtime;
  workerRateLimiter: RateLimiterMemory;
  findWorkerIdByToken(token: string): Promise<string | undefined>;
}
