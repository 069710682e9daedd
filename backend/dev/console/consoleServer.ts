import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';

import type { Config } from '../../src/config.js';
import type { MailCapture } from '../mailCapture.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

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

export async function startConsole({ port, mailCapture }: ConsoleOptions): Promise<ConsoleServer> {
  const app = new Hono().use(csrf());
  app.get('/sign-in-codes/:email', (context) => {
    const code = mailCapture.findSignInCode(context.req.param('email'));
    return context.json({ code: code ?? null });
  });

  const httpServer = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port });
  await once(httpServer, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      await once(httpServer.close(), 'close');
    },
  };
}
