import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotification, OFFER_ALERT } from '@/dev/testing/expoFixtures';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));
// Each upload starts a timeout, which would keep Jest running.
jest.useFakeTimers({ advanceTimers: true });

const fetchMock = jest.fn();
const platform = Platform.OS === 'ios' ? 'ios' : 'android';

function createGateway({ isRelayEnabled = true, reportError = jest.fn() } = {}) {
  return createPushGateway({ apiUrl: 'https://api.example.com', isRelayEnabled, reportError });
}

async function getLastRequest() {
  const [request] = fetchMock.mock.lastCall;
  const { method, url, headers } = request;
  return { method, url, authorization: headers.get('Authorization'), body: await request.json() };
}

function rotateDeviceToken(data: string) {
  jest.mocked(Notifications.addPushTokenListener).mock.lastCall?.[0]({ type: platform, data });
}

function receiveNotification(trigger: Notifications.NotificationTrigger) {
  const listener = jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall?.[0];
  listener?.(createNotification({ trigger }));
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = fetchMock.mockResolvedValue(new Response(null, { status: 204 }));
  jest
    .mocked(Notifications.getDevicePushTokenAsync)
    .mockResolvedValue({ type: platform, data: 'device-1' });
});

it('requests no device token in a build without a relay', async () => {
  await createGateway({ isRelayEnabled: false }).register('session-1');

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('uploads the device token with the session token', async () => {
  await createGateway().register('session-1');

  expect(await getLastRequest()).toEqual({
    method: 'PUT',
    url: 'https://api.example.com/api/me/push-token',
    authorization: 'Bearer session-1',
    body: { token: 'device-1', platform },
  });
});

it('rejects when the backend refuses the device token', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 503 }));

  await expect(createGateway().register('session-1')).rejects.toThrow('status 503');
});

it('uploads a rotated device token', async () => {
  await createGateway().register('session-1');

  rotateDeviceToken('device-2');

  expect((await getLastRequest()).body.token).toBe('device-2');
});

it('reports a failed upload of a rotated device token', async () => {
  const reportError = jest.fn();
  await createGateway({ reportError }).register('session-1');
  fetchMock.mockRejectedValue(new Error('Network request failed'));

  rotateDeviceToken('device-2');

  await waitFor(() => expect(reportError).toHaveBeenCalledTimes(1));
});

it('uploads nothing when the session ends before the device token arrives', async () => {
  const gateway = createGateway();
  const registration = gateway.register('session-1');

  gateway.unregister();
  await registration;

  expect(fetchMock).not.toHaveBeenCalled();
});

it('passes a received push to the handler', () => {
  const handler = jest.fn();
  createGateway().onMessage(handler);

  receiveNotification({ type: 'push' });

  expect(handler).toHaveBeenCalledWith(OFFER_ALERT);
});

it('does not pass a local notification to the handler', () => {
  const handler = jest.fn();
  createGateway().onMessage(handler);

  receiveNotification(null);

  expect(handler).not.toHaveBeenCalled();
});
