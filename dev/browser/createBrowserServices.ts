import { createElement, type ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import { createPhotoPicker } from '@/services/native/photoPicker';

import { getDevApiUrl } from '../devApiUrl';
import { createFakeBackgroundTasks } from '../fakes/fakeBackgroundTasks';
import { createFakeCrashReporter } from '../fakes/fakeCrashReporter';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakePushGateway } from '../fakes/fakePushGateway';
import { createFakeSystemSettings } from '../fakes/fakeSystemSettings';
import { createFakeTemporaryFiles } from '../fakes/fakeTemporaryFiles';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { FakeSiteMap } from '../fakes/map/FakeSiteMap';
import { browserConnectivity } from './browserConnectivity';
import { openBrowserDatabase } from './browserDatabase';
import type { BrowserFakes } from './browserFakes';
import { createBrowserFileSharing } from './browserFileSharing';
import { browserTokenStore } from './browserTokenStore';
import { DevPanel, openDevPanel } from './DevPanel';

const BACKGROUND_POSITION_INTERVAL_MS = 60_000;

function persistStore<State>(store: StoreApi<State>, storageKey: string): void {
  const savedState = localStorage.getItem(storageKey);
  if (savedState) store.setState(JSON.parse(savedState));
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
}

/** A hidden tab is the app in the background, where the system supplies the positions. */
function startBackgroundPositions({ backgroundTasks, location }: BrowserFakes): void {
  setInterval(() => {
    const { hasFix, position } = location.store.getState();
    if (document.hidden && hasFix && backgroundTasks.isUpdatingLocation()) {
      void backgroundTasks.deliverPosition(position);
    }
  }, BACKGROUND_POSITION_INTERVAL_MS);
}

export function createBrowserServices(): { services: AppServices; DevPanel: ComponentType } {
  const { hostname, searchParams } = new URL(window.location.href);
  const apiUrl = searchParams.get('apiUrl') ?? getDevApiUrl(hostname);
  const isPanelEnabled = searchParams.get('devPanel') !== 'off';

  const fakes: BrowserFakes = {
    location: createFakeLocation(),
    backgroundTasks: createFakeBackgroundTasks(),
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(apiUrl),
    fileSharing: createFakeFileSharing(),
    systemSettings: createFakeSystemSettings(openDevPanel),
    crashReporter: createFakeCrashReporter(console.error),
  };
  persistStore(fakes.location.store, 'fieldhop.fakeLocation');
  persistStore(fakes.notifications.store, 'fieldhop.fakeNotifications');
  startBackgroundPositions(fakes);
  window.fieldhopFakes = fakes;

  return {
    services: {
      ...fakes,
      apiUrl,
      tokenStore: browserTokenStore,
      connectivity: browserConnectivity,
      openDatabase: openBrowserDatabase,
      SiteMap: FakeSiteMap,
      TimePicker: FakeTimePicker,
      photoPicker: createPhotoPicker(async (uri) => (await fetch(uri)).blob()),
      fileSharing: createBrowserFileSharing(fakes.fileSharing),
      temporaryFiles: createFakeTemporaryFiles(),
    },
    DevPanel: () => (isPanelEnabled ? createElement(DevPanel, { apiUrl, fakes }) : null),
  };
}
