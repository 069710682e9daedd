import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

import { createApp } from './app.js';
import { createDrainableServer } from './core/httpServer.js';
import { createWorkerRateLimiter } from './core/limits.js';
import { createRealtime } from './core/realtime.js';
import type { Runtime, ServerDependencies } from './core/runtime.js';
import { startTaskRunner } from './core/taskRunner.js';
import { deliverWebhookTask } from './core/webhooks.js';
import { findWorkerIdByToken } from './modules/auth/sessions.service.js';
import { registerChatHandlers } from './modules/chat/chat.socket.js';
import { assertSingleCurrency } from './modules/jobs/jobQueries.service.js';
import { MODULE_TASKS } from './tasks.js';

const TASK_CONCURRENCY = 4;
const WEBHOOK_CONCURRENCY = 8;

export interface RunningServer {
  port: number;
  runtime: Runtime;
  /** Finishes the requests and tasks in flight. The caller still owns `database`. */
  close(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies,
  middleware: MiddlewareHandler[] = [],
): Promise<RunningServer> {
  const { config, database } = dependencies;
  await assertSingleCurrency(dependencies);

  const app = createApp(middleware);
  const handleRequest = getRequestListener((request, { incoming }) =>
    app.fetch(request, { incoming, runtime }),
  );
  const { httpServer, drainConnections } = createDrainableServer(
    (request, response) => void handleRequest(request, response),
  );
  const authentication = {
    findWorkerIdByToken: (token: string) => findWorkerIdByToken(database, token),
  };
  const runtime: Runtime = {
    ...dependencies,
    ...authentication,
    realtime: createRealtime({ httpServer, databaseUrl: config.DATABASE_URL, ...authentication }),
    workerRateLimiter: createWorkerRateLimiter(),
  };
  runtime.realtime.onConnection((socket) => registerChatHandlers(runtime, socket));

  // Webhooks have their own runner, so that a hanging receiver delays no offer or timer.
  const taskRunners = [
    await startTaskRunner(runtime, MODULE_TASKS, TASK_CONCURRENCY),
    await startTaskRunner(runtime, [deliverWebhookTask], WEBHOOK_CONCURRENCY),
  ];

  await runtime.realtime.ready;
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    runtime,
    async close() {
      await Promise.all(taskRunners.map((runner) => runner.stop()));
      await drainConnections();
      await runtime.realtime.close();
    },
  };
}
