import { cors } from 'hono/cors';

import { loadConfig, type Config } from '../src/config.js';
import { createDatabase } from '../src/core/database.js';
import { createSmtpMailer } from '../src/core/mailer.js';
import { migrateDatabase } from '../src/core/migrations.js';
import type { PushSender } from '../src/core/push.js';
import { createRoutePlanner } from '../src/modules/routing/routePlanner.js';
import { startServer, type RunningServer } from '../src/server.js';
import { startConsole } from './console/consoleServer.js';
import { startMailCapture } from './mailCapture.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { DEV_SETTINGS } from './settings.js';

const DEFAULT_CONSOLE_PORT = 4001;
const PREFLIGHT_CACHE_SECONDS = 3600;

interface DevBackend {
  apiUrl: string;
  consoleUrl: string;
  close(): Promise<void>;
}

async function startApiServer(config: Config): Promise<RunningServer> {
  const fakePushSender: PushSender = {
    async send(workerId, payload) {
      const { runtime } = await serverPromise;
      runtime.realtime.emitToWorker(workerId, 'push:message', payload);
    },
  };
  const serverPromise = startServer(
    {
      config,
      database: createDatabase(config.DATABASE_URL),
      mailer: createSmtpMailer(config),
      pushSender: fakePushSender,
      routePlanner: await createRoutePlanner(config),
    },
    // The browser preview has its own origin. A phone needs no CORS.
    [cors({ exposeHeaders: ['*'], maxAge: PREFLIGHT_CACHE_SECONDS })],
  );
  return serverPromise;
}

/** Migrates and seeds the existing database at DATABASE_URL, then starts the API and the console. */
export async function startDevBackend(environment: NodeJS.ProcessEnv): Promise<DevBackend> {
  const mailCapture = await startMailCapture();
  const config = loadConfig({ ...DEV_SETTINGS, ...environment, SMTP_URL: mailCapture.smtpUrl });
  await migrateDatabase(config.DATABASE_URL);

  const apiServer = await startApiServer(config);
  await seedDatabase(apiServer.runtime);

  const apiUrl = `http://127.0.0.1:${apiServer.port}`;
  const port = Number(environment.DEV_CONSOLE_PORT || DEFAULT_CONSOLE_PORT);
  const consoleServer = await startConsole({ port, apiUrl, config, mailCapture });

  return {
    apiUrl,
    consoleUrl: consoleServer.url,
    async close() {
      await consoleServer.close();
      await apiServer.close();
      await apiServer.runtime.database.$client.end();
      await mailCapture.close();
    },
  };
}
