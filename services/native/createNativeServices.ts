import { File } from 'expo-file-system';

import type { AppServices } from '@/services/appServices';

import { backgroundTasks } from './backgroundTasks';
import { getBuildSettings } from './buildSettings';
import { createConnectivityService } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { openDatabase } from './database';
import { fileSharing } from './fileSharing';
import { locationService } from './location';
import { GoogleSiteMap } from './map/GoogleSiteMap';
import { NativeTimePicker } from './NativeTimePicker';
import { createNotificationService } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { systemSettings } from './systemSettings';
import { temporaryFiles } from './temporaryFiles';
import { tokenStore } from './tokenStore';

export function createNativeServices(apiUrl: string): AppServices {
  const { sentryDsn, isPushRelayEnabled } = getBuildSettings();
  const crashReporter = createCrashReporter(sentryDsn);

  return {
    apiUrl,
    tokenStore,
    location: locationService,
    backgroundTasks,
    notifications: createNotificationService(),
    pushGateway: createPushGateway({
      apiUrl,
      isRelayEnabled: isPushRelayEnabled,
      reportError: crashReporter.reportError,
    }),
    connectivity: createConnectivityService(apiUrl),
    openDatabase,
    SiteMap: GoogleSiteMap,
    TimePicker: NativeTimePicker,
    // Expo's fetch rejects `{ uri, name, type }` form parts and accepts a File.
    photoPicker: createPhotoPicker(async (uri) => new File(uri)),
    fileSharing,
    temporaryFiles,
    systemSettings,
    crashReporter,
  };
}
