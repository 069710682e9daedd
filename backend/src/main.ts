import 'dotenv/config';

import { loadConfig } from './config.js';
import { createDatabase } from './core/database.js';
import { logError, logger } from './core/logger.js';
import { createSmtpMailer } from './core/mailer.js';
import { exitOnStartupError } from './core/startupError.js';
import { createWebhookPushSender } from './modules/push/push.service.js';
import { createRoutePlanner } from './modules/routing/routePlanner.js';
import { startServer, type RunningServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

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

function exitOnShutdownTimeout(): never {
  logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}

// graphile-worker does not await the query that completes a task, which fails during an outage.
process.on('unhandledRejection', (error) => logError('Unhandled rejection', error));
// Node's default handler prints the error's message, which may quote personal data.
process.on('uncaughtException', (error) => {
  logError('Uncaught exception', error);
  process.exit(1);
});

const server = await startProductionServer().catch(exitOnStartupError);
// The listeners remain registered, so that a repeated signal does not interrupt the shutdown.
const shutdownRequest = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);
logger.info('Listening', { port: server.port });

await shutdownRequest;
logger.info('Shutting down');
setTimeout(exitOnShutdownTimeout, SHUTDOWN_TIMEOUT_MS);
await server.close();
await server.runtime.database.$client.end();
// Closed during an outage, the Socket.IO adapter keeps a reconnection timer running.
process.exit(0);
