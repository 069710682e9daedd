import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotification, OFFER_ALERT } from '@/dev/testing/expoFixtures';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const mockedNotifications = jest.mocked(Notifications);
const { DENIED, GRANTED, UNDETERMINED } = Notifications.PermissionStatus;
const { TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;

function setPermission(status: Notifications.PermissionStatus, canAskAgain: boolean) {
  mockedNotifications.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === GRANTED,
    expires: 'never',
  });
}

function getLastRequest() {
  return mockedNotifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

function getForegroundBehavior(trigger: Notifications.NotificationTrigger) {
  createNotificationService();
  const handler = mockedNotifications.setNotificationHandler.mock.lastCall?.[0];
  return handler?.handleNotification(createNotification({ trigger }));
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    [GRANTED, true, 'granted'],
    [UNDETERMINED, true, 'undetermined'],
    [DENIED, true, 'undetermined'],
    [DENIED, false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    setPermission(status, canAskAgain);

    expect(await createNotificationService().getPermission()).toBe(expected);
  });

  it('is denied after a refused prompt, even if the system would ask again', async () => {
    setPermission(DENIED, true);

    expect(await createNotificationService().requestPermission()).toBe('denied');
  });
});

describe('channels', () => {
  it('creates a high-importance offer channel that vibrates, on Android only', () => {
    createNotificationService();

    const channels = new Map(mockedNotifications.setNotificationChannelAsync.mock.calls);
    const androidChannel = expect.objectContaining({
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    expect(channels.get('offers')).toEqual(Platform.select({ android: androidChannel }));
  });

  it.each([
    ['offer', 'offers'],
    ['chat_message', 'updates'],
  ] as const)('posts a %s alert to the %s channel', async (type, channelId) => {
    await createNotificationService().showNotification({ ...OFFER_ALERT, type });

    expect(getLastRequest()?.trigger).toEqual({ channelId });
  });
});

describe('posting', () => {
  it('identifies a notification by its alert, so a repeat replaces it', async () => {
    await createNotificationService().showNotification(OFFER_ALERT);

    expect(getLastRequest()).toMatchObject({
      identifier: OFFER_ALERT.id,
      content: { data: OFFER_ALERT },
    });
  });

  it.each([
    [599.2, 600],
    [0, 1],
  ])('schedules a delay of %d s as %d s', async (delaySeconds, seconds) => {
    await createNotificationService().scheduleNotification(OFFER_ALERT, delaySeconds);

    expect(getLastRequest()?.trigger).toMatchObject({ type: TIME_INTERVAL, seconds });
  });

  it('cancels a notification whether it is scheduled or displayed', async () => {
    await createNotificationService().cancelNotification('offer:1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('offer:1');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('offer:1');
  });

  it('cancels all scheduled and displayed notifications', async () => {
    await createNotificationService().cancelAllNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('in the foreground', () => {
  it('plays only the sound of an immediate notification', async () => {
    const behavior = await getForegroundBehavior(null);

    expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowBanner: false });
  });

  it('shows the banner of a scheduled reminder', async () => {
    const behavior = await getForegroundBehavior({ type: TIME_INTERVAL, seconds: 60 });

    expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowBanner: true });
  });

  it('presents nothing for a push', async () => {
    const behavior = await getForegroundBehavior({ type: 'push' });

    expect(behavior).toMatchObject({ shouldPlaySound: false, shouldShowBanner: false });
  });
});
