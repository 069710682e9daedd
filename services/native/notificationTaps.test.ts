import { Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';

import { createNotification, OFFER_ALERT } from '@/dev/testing/expoFixtures';

import { subscribeToTaps } from './notificationTaps';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function createResponse(notification = createNotification()) {
  return { notification, actionIdentifier: 'default' };
}

function launchApp(launchResponse: Notifications.NotificationResponse | null) {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(launchResponse);
  const listener = jest.fn();
  subscribeToTaps(listener);
  return listener;
}

function emitTap(response: Notifications.NotificationResponse) {
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](response);
}

afterEach(() => Paths.cache.list().forEach((file) => file.delete()));

it('reports a tap while the app runs', () => {
  const listener = launchApp(null);

  emitTap(createResponse());

  expect(listener.mock.calls).toEqual([[OFFER_ALERT]]);
});

it('reports the tap that launched the app', () => {
  expect(launchApp(createResponse()).mock.calls).toEqual([[OFFER_ALERT]]);
});

it('reports the launch tap once when it also arrives as an event', () => {
  const listener = launchApp(createResponse());

  emitTap(createResponse());

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a launch tap that the system replays at a later launch', () => {
  launchApp(createResponse());

  expect(launchApp(createResponse())).not.toHaveBeenCalled();
});

it('reports a tap on a later notification with the same id', () => {
  const listener = launchApp(createResponse(createNotification({ date: 1000 })));

  emitTap(createResponse(createNotification({ date: 2000 })));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a tap on a notification without an alert', () => {
  expect(launchApp(createResponse(createNotification({ data: {} })))).not.toHaveBeenCalled();
});
