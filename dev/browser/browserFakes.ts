import type { FakeBackgroundTasks } from '../fakes/fakeBackgroundTasks';
import type { FakeCrashReporter } from '../fakes/fakeCrashReporter';
import type { FakeFileSharing } from '../fakes/fakeFileSharing';
import type { FakeLocation } from '../fakes/fakeLocation';
import type { FakeNotifications } from '../fakes/fakeNotifications';
import type { FakePushGateway } from '../fakes/fakePushGateway';
import type { FakeSystemSettings } from '../fakes/fakeSystemSettings';

/** The fakes that the dev panel and the end-to-end tests control. */
export interface BrowserFakes {
  location: FakeLocation;
  backgroundTasks: FakeBackgroundTasks;
  notifications: FakeNotifications;
  pushGateway: FakePushGateway;
  fileSharing: FakeFileSharing;
  systemSettings: FakeSystemSettings;
  crashReporter: FakeCrashReporter;
}

declare global {
  interface Window {
    fieldhopFakes: BrowserFakes;
  }
}
