import { execFileSync } from 'node:child_process';

import type { ExportedConfig } from 'expo/config-plugins';

import appConfig from './app.config';

function introspectConfig(settings: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        NODE_ENV: 'development',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...settings,
      },
    },
  );
  const { extra, _internal } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  return { extra, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe('a default build', () => {
  const { extra, infoPlist, manifest } = introspectConfig();

  it('declares only the location and processing background modes on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'processing']);
  });

  it('describes only the iOS permissions that it uses', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this key and removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  // Gradle merges in CAMERA, POST_NOTIFICATIONS and others from the libraries' own manifests.
  it('declares only the Android permissions that it uses', () => {
    const elements: { $: Record<string, string> }[] = manifest['uses-permission'];
    const permissions = elements
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']?.replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns off Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('enables no hosted service', () => {
    expect(extra).toEqual({
      isPushRelayEnabled: false,
      hasGoogleMapsKey: { android: false, ios: false },
    });
  });
});

describe('a build with settings', () => {
  const { extra, infoPlist, manifest } = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    SENTRY_DSN: 'dsn-1',
    PUSH_RELAY_ENABLED: 'true',
  });

  it('passes the iOS Maps key to the SDK', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });

  it('passes the Android Maps key to the SDK', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  it('tells the app which services are configured', () => {
    expect(extra).toEqual({
      sentryDsn: 'dsn-1',
      isPushRelayEnabled: true,
      hasGoogleMapsKey: { android: true, ios: true },
    });
  });
});

it("adds the database's backup exclusion to Expo's AppDelegate template", async () => {
  const path = 'package/ios/HelloWorld/AppDelegate.swift';
  const templatePath = require.resolve('expo/template.tgz');
  const contents = execFileSync('tar', ['-xzOf', templatePath, path], { encoding: 'utf8' });
  const config: ExportedConfig = appConfig;

  const result = await config.mods?.ios?.appDelegate?.({
    ...config,
    modRawConfig: config,
    modResults: { path, contents, language: 'swift' },
    modRequest: {
      projectRoot: __dirname,
      platformProjectRoot: __dirname,
      platform: 'ios',
      modName: 'appDelegate',
      introspect: true,
    },
  });

  expect(result?.modResults.contents).toContain('isExcludedFromBackup = true');
});
