import { init } from '@sentry/react-native';
import { File } from 'expo-file-system';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///a.heic' }] }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('./buildSettings', () => ({ getBuildSettings: () => ({ sentryDsn: 'dsn-1' }) }));
jest.mock('./compressPhoto', () => ({ compressPhoto: async () => 'file:///a.jpg' }));

it('starts Sentry with the DSN of the build', () => {
  createNativeServices('https://api.example.com');

  expect(init).toHaveBeenCalledWith(expect.objectContaining({ dsn: 'dsn-1' }));
});

it('returns a picked photo as an expo-file-system File', async () => {
  const { photoPicker } = createNativeServices('https://api.example.com');

  expect(await photoPicker.pickPhotos(1)).toMatchObject({ photos: [{ file: expect.any(File) }] });
});
