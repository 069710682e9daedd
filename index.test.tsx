import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-location', () => ({ Accuracy: {}, hasStartedLocationUpdatesAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('@/dev/fakes/fakeDatabase').openFakeDatabase,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

// Not an import, because the entry reads this setting while it loads.
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
jest.requireActual('./index');

it('defines both background tasks before anything renders', () => {
  const taskNames = jest.mocked(defineTask).mock.calls.map(([taskName]) => taskName);

  expect(taskNames).toEqual(['fieldhop.location', 'fieldhop.periodic']);
});

it('boots to Sign in with the native services', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall ?? [() => null];

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});
