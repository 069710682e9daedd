import type { Browser, BrowserContext, ViewportSize } from '@playwright/test';

import type { LocationAccess, NotificationPermission } from '@/services/appServices';
import type { Coordinates } from '@/types/geo';

import { createAppControls, waitForFakes, type App } from './appControls';
import { START_POSITION } from './positions';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

/** The permissions default to granted for a signed-in worker, and to undetermined otherwise. */
export interface AppOptions {
  /** Without a worker, the app opens signed out. */
  worker?: { token: string };
  position?: Coordinates;
  locationPermission?: LocationAccess['permission'];
  notificationPermission?: NotificationPermission;
  viewport?: ViewportSize;
  hasDevPanel?: boolean;
}

/** Returns the localStorage entries from which the browser's fakes restore their state. */
function createStorageEntries({
  worker,
  position = START_POSITION,
  locationPermission = worker ? 'background' : 'undetermined',
  notificationPermission = worker ? 'granted' : 'undetermined',
}: AppOptions) {
  const locationState = {
    position: { headingDegrees: null, ...position },
    access: { permission: locationPermission, isServiceEnabled: true },
  };
  const notificationState = { permission: notificationPermission };
  return [
    { name: 'fieldhop.fakeLocation', value: JSON.stringify(locationState) },
    { name: 'fieldhop.fakeNotifications', value: JSON.stringify(notificationState) },
    ...(worker ? [{ name: 'fieldhop.sessionToken', value: worker.token }] : []),
  ];
}

export function createAppLauncher(browser: Browser, apiUrl: string) {
  const { origin } = new URL(String(process.env.E2E_APP_URL));
  const resources: (BrowserContext | TcpProxy)[] = [];
  const pageErrors: Error[] = [];

  /** Each call is another phone: a browser context with its own storage and network link. */
  async function openApp(options: AppOptions = {}): Promise<App> {
    const backendProxy = await startTcpProxy(apiUrl);
    const context = await browser.newContext({
      ...(options.viewport && { viewport: options.viewport }),
      storageState: {
        cookies: [],
        origins: [{ origin, localStorage: createStorageEntries(options) }],
      },
    });
    resources.push(context, backendProxy);
    context.on('weberror', (webError) => pageErrors.push(webError.error()));

    const app = await createAppControls(await context.newPage(), backendProxy);
    const devPanel = options.hasDevPanel ? 'on' : 'off';
    const query = new URLSearchParams({ apiUrl: backendProxy.url, devPanel });
    await app.page.goto(`${origin}/?${query}`);
    await waitForFakes(app.page);
    return app;
  }

  async function closeApps(): Promise<void> {
    for (const resource of resources) {
      await resource.close();
    }
  }

  return { openApp, closeApps, pageErrors };
}
