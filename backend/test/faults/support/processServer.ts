// Replaces support/server.ts through vi.mock, so that the factories call a child process.
import { afterAll } from 'vitest';

import { startMailCapture } from '../../../dev/mailCapture.js';
import { DEV_SETTINGS } from '../../../dev/settings.js';
import { loadConfig } from '../../../src/config.js';
import { createApiClient } from '../../support/apiClient.js';
import { database, databaseUrl } from '../../support/database.js';
import { startWebhookReceiver, WEBHOOK_SECRET } from '../../support/webhookReceiver.js';
import { startBackendProcess } from './entryProcess.js';
import { startTcpProxy } from './tcpProxy.js';

export const mailCapture = await startMailCapture();
export const webhookReceiver = await startWebhookReceiver();
export const databaseProxy = await startTcpProxy(databaseUrl);
export const smtpProxy = await startTcpProxy(mailCapture.smtpUrl);

export const testSettings = {
  ...DEV_SETTINGS,
  DATABASE_URL: databaseProxy.url,
  PGAPPNAME: 'backend_process',
  SMTP_URL: smtpProxy.url,
  WEBHOOK_URL: webhookReceiver.url,
  WEBHOOK_SECRET,
  HOST: '127.0.0.1',
  PORT: '0',
};

export let backendProcess = await startBackendProcess(testSettings);

/** Keeps the API's address the same across restarts. */
export const apiProxy = await startTcpProxy(backendProcess.url);

export const server = {
  url: apiProxy.url,
  runtime: { database, config: loadConfig(testSettings) },
};
export const anonymous = createApiClient(apiProxy.url);
export const customer = createApiClient(apiProxy.url, testSettings.CUSTOMER_API_KEY);
export const backOffice = createApiClient(apiProxy.url, testSettings.BACK_OFFICE_API_KEY);

/** Ends every network fault, and replaces `backendProcess`. */
export async function restartBackend() {
  await backendProcess.stop('SIGKILL');
  for (const proxy of [apiProxy, databaseProxy, smtpProxy]) {
    proxy.setMode('reset');
    proxy.setMode('forward');
  }
  backendProcess = await startBackendProcess(testSettings);
  apiProxy.setTarget(backendProcess.url);
}

afterAll(async () => {
  await backendProcess.stop('SIGKILL');
  for (const service of [apiProxy, databaseProxy, smtpProxy, webhookReceiver, mailCapture]) {
    await service.close();
  }
});
