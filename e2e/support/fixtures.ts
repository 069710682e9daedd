import { test as baseTest, expect } from '@playwright/test';
import { Pool } from 'pg';

import type { App } from './appControls';
import { createAppLauncher, type AppOptions } from './appLauncher';
import { connectBackend, type Backend } from './backend';
import { startBackendProcess } from './backendProcess';
import { removeSharedData } from './cleanup';
import { createJobFactory } from './jobFactory';
import { createWorkerFactory } from './workerFactory';

interface TestFixtures {
  factory: ReturnType<typeof createWorkerFactory> & ReturnType<typeof createJobFactory>;
  openApp(options?: AppOptions): Promise<App>;
}

interface WorkerFixtures {
  /** The time zone in which the backend seeds the test worker's history. */
  backendTimeZone: string;
  backend: Backend;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backendTimeZone: ['America/New_York', { scope: 'worker', option: true }],

  backend: [
    async ({ backendTimeZone }, provideFixture) => {
      const backendProcess = await startBackendProcess(backendTimeZone);
      const pool = new Pool({ connectionString: backendProcess.settings.databaseUrl, max: 1 });
      await provideFixture(connectBackend(backendProcess.settings, pool));
      await pool.end();
      await backendProcess.stop();
    },
    { scope: 'worker' },
  ],

  async factory({ backend }, provideFixture) {
    const seededCategories = await backend.queryRows('select id from service_categories');
    const seededCategoryIds = seededCategories.map(({ id }) => id);
    await provideFixture({ ...createWorkerFactory(backend), ...createJobFactory(backend) });
    await removeSharedData(backend, seededCategoryIds);
  },

  async openApp({ browser, backend }, provideFixture) {
    const { openApp, closeApps, pageErrors } = createAppLauncher(browser, backend.apiUrl);
    await provideFixture(openApp);
    await closeApps();
    expect(pageErrors, 'The app throws no uncaught error').toEqual([]);
  },
});

export { expect };
