import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  sentryDsn: string | undefined;
  isPushRelayEnabled: boolean;
  hasGoogleMapsKey: boolean;
}

/** Returns the settings that app.config.ts read from the environment. */
export function getBuildSettings(): BuildSettings {
  const extra = Constants.expoConfig?.extra;
  return {
    sentryDsn: extra?.sentryDsn,
    isPushRelayEnabled: extra?.isPushRelayEnabled === true,
    hasGoogleMapsKey: extra?.hasGoogleMapsKey?.[Platform.OS] === true,
  };
}
