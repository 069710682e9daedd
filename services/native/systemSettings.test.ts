import { Platform } from 'react-native';

import { systemSettings } from './systemSettings';

const mockOpenPage = jest.fn();
jest.mock('expo-linking', () => ({
  openSettings: () => mockOpenPage('app'),
  sendIntent: (action: string) => mockOpenPage(action),
}));

beforeEach(() => mockOpenPage.mockClear());

it('opens the settings page of the app', async () => {
  await systemSettings.openAppSettings();

  expect(mockOpenPage).toHaveBeenCalledWith('app');
});

it('opens the location switch on Android and the settings page of the app on iOS', async () => {
  await systemSettings.openLocationSettings();

  expect(mockOpenPage).toHaveBeenCalledWith(
    Platform.select({ android: 'android.settings.LOCATION_SOURCE_SETTINGS', ios: 'app' }),
  );
});
