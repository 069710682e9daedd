import type { Page } from '@playwright/test';

import type { AlertPayload } from '@/types/alerts';
import type { Coordinates } from '@/types/geo';

import type { TcpProxy } from './tcpProxy';

const ONLINE_STORAGE_KEY = 'e2e.isOnline';

export type App = Awaited<ReturnType<typeof createAppControls>>;

export async function waitForFakes(page: Page): Promise<void> {
  await page.waitForFunction(() => window.fieldhopFakes !== undefined);
}

/** Call before the page's first navigation. */
export async function createAppControls(page: Page, backendProxy: TcpProxy) {
  // Playwright's setOffline() also blocks a reload, whereas a phone relaunches without a signal.
  await page.addInitScript((storageKey) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => localStorage.getItem(storageKey) !== 'false',
    });
  }, ONLINE_STORAGE_KEY);

  return {
    page,
    async relaunchApp() {
      await page.reload();
      await waitForFakes(page);
    },
    async setAirplaneMode(isEnabled: boolean) {
      backendProxy.setForwarding(!isEnabled);
      await page.evaluate(
        ({ storageKey, isOnline }) => {
          localStorage.setItem(storageKey, String(isOnline));
          window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
        },
        { storageKey: ONLINE_STORAGE_KEY, isOnline: !isEnabled },
      );
    },
    setPosition: (position: Coordinates) =>
      page.evaluate((value) => window.fieldhopFakes.location.setPosition(value), position),
    getNotifications: () => page.evaluate(() => window.fieldhopFakes.notifications.getShown()),
    tapNotification: (alert: AlertPayload) =>
      page.evaluate((value) => window.fieldhopFakes.notifications.tapNotification(value), alert),
  };
}
