import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';

import type { Config } from '../../src/config.js';
import type { MailCapture } from '../mailCapture.js';
import { createApiClient } from './apiClient.js';
import type { ConsoleEnv } from './consoleEnv.js';
import { renderErrorPage } from './errorPage.js';
import { homeRoutes } from './home.routes.js';
import { jobRoutes } from './jobs.routes.js';
import { pageLayout } from './pageLayout.js';
import { payoutRoutes } from './payouts.routes.js';
import { ticketRoutes } from './tickets.routes.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STYLESHEET_PATH = fileURLToPath(new URL('console.css', import.meta.url));

interface ConsoleOptions {
  port: number;
  apiUrl: string;
  config: Config;
  mailCapture: MailCapture;
}

interface ConsoleServer {
  url: string;
  close(): Promise<void>;
}

/** Stops DNS rebinding, where another site's name resolves to loopback and so passes csrf(). */
const requireLoopbackHost: MiddlewareHandler = (context, next) => {
  const { hostname } = new URL(context.req.url);
  if (hostname !== LOOPBACK_ADDRESS && hostname !== 'localhost') {
    throw new HTTPException(403, { message: `Host must be ${LOOPBACK_ADDRESS} or localhost.` });
  }
  return next();
};

const consoleApp = new Hono<ConsoleEnv>()
  .use(pageLayout, requireLoopbackHost, csrf())
  .get('/console.css', serveStatic({ path: STYLESHEET_PATH }))
  .route('/', homeRoutes)
  .route('/', jobRoutes)
  .route('/', ticketRoutes)
  .route('/', payoutRoutes)
  .onError(renderErrorPage);

/** Starts the dev console, which acts as the customer and the back office through the HTTP API. */
export async function startConsole(options: ConsoleOptions): Promise<ConsoleServer> {
  const { port, apiUrl, config, mailCapture } = options;
  const bindings: ConsoleEnv['Bindings'] = {
    customer: createApiClient(`${apiUrl}/api/customer`, config.CUSTOMER_API_KEY),
    backOffice: createApiClient(`${apiUrl}/api/back-office`, config.BACK_OFFICE_API_KEY),
    mailCapture,
    passcodesByJobId: new Map(),
  };
  const httpServer = serve({
    fetch: (request) => consoleApp.fetch(request, bindings),
    hostname: LOOPBACK_ADDRESS,
    port,
  });
  await once(httpServer, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      await once(httpServer.close(), 'close');
    },
  };
}
