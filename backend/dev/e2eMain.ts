// Each Playwright worker forks this entry: the dev backend on free ports and a temporary database.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { dropDatabase, getDatabaseUrl, createEmptyDatabase } from './databases.js';
import { startDevBackend } from './devBackend.js';
import { DEV_SETTINGS } from './settings.js';

const stopRequest = Promise.race(
  ['SIGTERM', 'SIGINT', 'disconnect'].map((eventName) => once(process, eventName)),
);
const databaseName = `fieldhop_e2e_${randomBytes(4).toString('hex')}`;
const databaseUrl = getDatabaseUrl(databaseName);

await createEmptyDatabase(databaseName);
try {
  // The developer's other settings are left out, so that they cannot change a test's result.
  const backend = await startDevBackend({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    DEV_CONSOLE_PORT: '0',
  });
  process.send?.({
    apiUrl: backend.apiUrl,
    consoleUrl: backend.consoleUrl,
    databaseUrl,
    customerApiKey: DEV_SETTINGS.CUSTOMER_API_KEY,
    backOfficeApiKey: DEV_SETTINGS.BACK_OFFICE_API_KEY,
  });
  await stopRequest;
  await backend.close();
} finally {
  await dropDatabase(databaseName);
}
process.exit();
