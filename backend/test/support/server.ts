import { afterAll } from 'vitest';

import { startMailCapture } from '../../dev/mailCapture.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { loadConfig } from '../../src/config.js';
import { createSmtpMailer } from '../../src/core/mailer.js';
import { createWebhookPushSender } from '../../src/modules/push/push.service.js';
import { straightRoutePlanner } from '../../src/modules/routing/straightRoute.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from './apiClient.js';
import { database, databaseUrl } from './database.js';
import { startWebhookReceiver, WEBHOOK_SECRET } from './webhookReceiver.js';

export const mailCapture = await startMailCapture();
export const webhookReceiver = await startWebhookReceiver();

export const testSettings = {
  ...DEV_SETTINGS,
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailCapture.smtpUrl,
  WEBHOOK_URL: webhookReceiver.url,
  WEBHOOK_SECRET,
  HOST: '127.0.0.1',
  PORT: '0',
};

/** Starts a server on this test file's database. The caller closes it. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const config = loadConfig({ ...testSettings, ...settings });
  const runningServer = await startServer({
    config,
    database,
    mailer: createSmtpMailer(config),
    pushSender: createWebhookPushSender(config, database),
    routePlanner: straightRoutePlanner,
  });
  return { ...runningServer, url: `http://127.0.0.1:${runningServer.port}` };
}

export const server = await startTestServer();
export const anonymous = createApiClient(server.url);
export const customer = createApiClient(server.url, DEV_SETTINGS.CUSTOMER_API_KEY);
export const backOffice = createApiClient(server.url, DEV_SETTINGS.BACK_OFFICE_API_KEY);

afterAll(async () => {
  await server.close();
  await webhookReceiver.close();
  await mailCapture.close();
});
