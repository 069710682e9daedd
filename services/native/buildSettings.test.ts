import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getBuildSettings } from './buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('turns every optional service off by default', () => {
  Object.assign(Constants, { expoConfig: {} });

  expect(getBuildSettings()).toEqual({ isPushRelayEnabled: false, hasGoogleMapsKey: false });
});

it('counts only the Maps key of the running platform', () => {
  const extra = { hasGoogleMapsKey: { android: true, ios: false } };
  Object.assign(Constants, { expoConfig: { extra } });

  expect(getBuildSettings().hasGoogleMapsKey).toBe(Platform.OS === 'android');
});
