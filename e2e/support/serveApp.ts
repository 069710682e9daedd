import { existsSync } from 'node:fs';
import path from 'node:path';

import { createAdaptorServer } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { listenOnLoopback } from './loopback';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the exported browser preview, unless E2E_APP_URL names an app that is already running. */
export default async function serveApp(): Promise<(() => void) | undefined> {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(
      `${EXPORT_DIRECTORY} is missing. Run \`npm run test:e2e\`, or set E2E_APP_URL.`,
    );
  }
  const app = new Hono().use(serveStatic({ root: EXPORT_DIRECTORY }));
  const server = createAdaptorServer({ fetch: app.fetch });
  process.env.E2E_APP_URL = await listenOnLoopback(server);
  return () => void server.close();
}
