import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(2, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
});
