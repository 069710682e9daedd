import { getApiUrl } from './apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('returns an HTTPS URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('names the setting when it is missing', () => {
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});

it.each(['http://api.example.com', 'api.example.com', 'https://'])('refuses %s', (url) => {
  process.env.EXPO_PUBLIC_API_URL = url;

  expect(getApiUrl).toThrow(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${url}"`);
});
