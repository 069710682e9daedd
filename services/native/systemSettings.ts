import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '@/services/appServices';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
