import type { AppServices, SqlDatabase } from '@/services/appServices';

import { createFakeBackgroundTasks, type FakeBackgroundTasks } from './fakeBackgroundTasks';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './fakeCrashReporter';
import { openFakeDatabase } from './fakeDatabase';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFakeSystemSettings, type FakeSystemSettings } from './fakeSystemSettings';
import { createFakeTemporaryFiles } from './fakeTemporaryFiles';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeTokenStore, type FakeTokenStore } from './fakeTokenStore';
import { FakeSiteMap } from './map/FakeSiteMap';

export interface FakeServices extends AppServices {
  tokenStore: FakeTokenStore;
  location: FakeLocation;
  backgroundTasks: FakeBackgroundTasks;
  notifications: FakeNotifications;
  pushGateway: FakePushGateway;
  connectivity: FakeConnectivity;
  photoPicker: FakePhotoPicker;
  fileSharing: FakeFileSharing;
  systemSettings: FakeSystemSettings;
  crashReporter: FakeCrashReporter;
  /** Closes the push socket and clears the timers. Call it after each test. */
  dispose(): Promise<void>;
}

/** Creates one in-memory phone for a Jest test. Its state outlives a relaunch of the app. */
export function createFakeServices(apiUrl: string): FakeServices {
  const location = createFakeLocation();
  const notifications = createFakeNotifications();
  const pushGateway = createFakePushGateway(apiUrl);
  let database: Promise<SqlDatabase> | undefined;

  return {
    apiUrl,
    tokenStore: createFakeTokenStore(),
    location,
    backgroundTasks: createFakeBackgroundTasks(),
    notifications,
    pushGateway,
    connectivity: createFakeConnectivity(),
    openDatabase: () => (database ??= openFakeDatabase()),
    SiteMap: FakeSiteMap,
    TimePicker: FakeTimePicker,
    photoPicker: createFakePhotoPicker(),
    fileSharing: createFakeFileSharing(),
    temporaryFiles: createFakeTemporaryFiles(),
    systemSettings: createFakeSystemSettings(),
    crashReporter: createFakeCrashReporter(),
    async dispose() {
      pushGateway.unregister();
      // Settles pending position requests, which clears their timeouts.
      location.setHasFix(true);
      await notifications.cancelAllNotifications();
    },
  };
}
