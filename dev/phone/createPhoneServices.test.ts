import { createPhoneServices } from './createPhoneServices';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));
jest.mock('@/services/native/createNativeServices', () => ({
  createNativeServices: (apiUrl: string) => ({ apiUrl }),
}));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('finds the backend on the host that serves the bundle', () => {
  expect(createPhoneServices().apiUrl).toBe('http://192.0.2.7:4000');
});

it('prefers EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://staging.example.com/';

  expect(createPhoneServices().apiUrl).toBe('https://staging.example.com');
});
