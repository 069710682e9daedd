import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PAGE_COLOR = '#0f172a';
const ACCENT_COLOR = '#0ea5e9';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const applicationId = process.env.APPLICATION_ID || 'com.fieldhop.worker';
const buildNumber = process.env.BUILD_NUMBER || '1';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const sentryDsn = process.env.SENTRY_DSN;

const config: ExpoConfig = {
  name: 'Fieldhop',
  slug: 'fieldhop',
  scheme: 'fieldhop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // The database holds the active job's address.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldhop uses your location to offer you nearby jobs and guide you to the site.',
        locationAlwaysAndWhenInUsePermission:
          'While you’re online, Fieldhop uses your location in the background so nearby jobs still reach you. It stops when you go offline.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fieldhop uses the camera to add photos to a support ticket.',
        photosPermission: 'Fieldhop adds the photos you choose to a support ticket.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: ACCENT_COLOR, defaultChannel: 'updates' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-background-task',
    // This plugin uploads source maps, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    sentryDsn,
    isPushRelayEnabled: process.env.PUSH_RELAY_ENABLED === 'true',
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

// expo-task-manager always adds the "fetch" background mode, which no task here uses.
const withBackgroundModes: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location', 'processing'];
    return plistConfig;
  });

// expo-sqlite stores its files in Documents/SQLite.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

// iOS has no setting like allowBackup, and it can purge Caches, which would lose the outbox.
const withDatabaseBackupExclusion: ConfigPlugin = (baseConfig) =>
  withAppDelegate(baseConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'database-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

// With a source map, Hermes leaves debug data out of the bytecode. Gradle writes one by default.
const withReleaseSourceMap: ConfigPlugin = (baseConfig) =>
  withXcodeProject(baseConfig, (projectConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return projectConfig;
  });

export default withReleaseSourceMap(withDatabaseBackupExclusion(withBackgroundModes(config)));
