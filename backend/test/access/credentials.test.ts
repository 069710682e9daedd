import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createApp } from '../../src/app.js';
import { createApiClient } from '../support/apiClient.js';
import { createWorker } from '../support/factories.js';
import { anonymous, backOffice, customer, server } from '../support/server.js';
import { operations } from './operations.js';

const CLIENT_BY_CREDENTIAL = {
  missing: anonymous,
  unknown: createApiClient(server.url, 'unknown-token'),
  sessionToken: (await createWorker()).client,
  customerKey: customer,
  backOfficeKey: backOffice,
};

const protectedOperations = operations.filter(({ schemeName }) => schemeName !== undefined);

function getExpectedSchemeName(path: string) {
  if (path.startsWith('/api/customer/')) {
    return 'customerKey';
  }
  return path.startsWith('/api/back-office/') ? 'backOfficeKey' : 'sessionToken';
}

it('documents every mounted route in openapi.json', () => {
  // Hono lists application-wide middleware under the path `/*`.
  const mountedRoutes = createApp().routes.filter(({ path }) => path !== '/*');
  const mountedNames = mountedRoutes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );

  expect(new Set(mountedNames)).toEqual(new Set(operations.map(({ name }) => name)));
});

it('leaves only the health check and sign-in public', () => {
  const publicOperations = operations.filter(({ schemeName }) => schemeName === undefined);

  expect(publicOperations.map(({ name }) => name).sort()).toEqual([
    'GET /api/health',
    'POST /api/auth/codes',
    'POST /api/auth/sessions',
  ]);
});

it('assigns each protected route to the audience of its path prefix', () => {
  const mismatches = protectedOperations.filter(
    ({ path, schemeName }) => schemeName !== getExpectedSchemeName(path),
  );

  expect(mismatches).toEqual([]);
});

for (const { name, method, path, schemeName } of protectedOperations) {
  describe(name, () => {
    const requestPath = path.replace('{id}', randomUUID()).replace('{date}', '2030-01-01');
    const refusedClients = Object.entries(CLIENT_BY_CREDENTIAL).filter(
      ([credential]) => credential !== schemeName,
    );

    it.each(refusedClients)('refuses the %s credential', async (_credential, client) => {
      const response = await client.sendRequest(method, requestPath);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });
  });
}
