import 'dotenv/config';

import { once } from 'node:events';

import { loadConfig } from './config.js';
import { createDatabase } from './core/database.js';
import { logger } from './core/logger.js';
import { createSmtpMailer } from './core/mailer.js';
import { exitOnStartupError } from './core/startupError.js';
import { createWebhookPushSender } from './modules/push/push.service.js';
import { createRoutePlanner } from './modules/routing/routePlanner.js';
import { startServer, type RunningServer } from './server.js';

async function startProductionServer(): Promise<RunningServer> {
  const config = loadConfig(process.env);
  const database = createDatabase(config.DATABASE_URL);
  return startServer({
    config,
    database,
    mailer: createSmtpMailer(config),
    pushSender: createWebhookPushSender(config, database),
    routePlanner: await createRoutePlanner(config),
  });
}

const server = await startProductionServer().catch(exitOnStartupError);
logger.info('Listening', { port: server.port });

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('Shutting down');
await server.close();
await server.runtime.database.$client.end();
