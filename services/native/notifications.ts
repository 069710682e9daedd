import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '@/services/appServices';
import type { AlertPayload } from '@/types/alerts';

import { getNotificationSource } from './notificationPayload';
import { subscribeToTaps } from './notificationTaps';

const OFFER_CHANNEL_ID = 'offers';
const UPDATE_CHANNEL_ID = 'updates';
const OFFER_VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

/** Idempotent. A channel without a `sound` option plays the system's notification sound. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(OFFER_CHANNEL_ID, {
    name: 'Job offers',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: OFFER_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(UPDATE_CHANNEL_ID, {
    name: 'Messages and job updates',
    importance: Notifications.AndroidImportance.DEFAULT,
    enableVibrate: true,
  });
}

async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const source = getNotificationSource(notification);
  return {
    // The app draws its own alert for everything but a scheduled reminder.
    shouldShowBanner: source === 'scheduled',
    shouldShowList: source === 'scheduled',
    // A push goes to the PushGateway's handler, which drops duplicates and then plays the sound.
    shouldPlaySound: source !== 'push',
    shouldSetBadge: false,
  };
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const channelCreation = createChannels();
  let hasPrompted = false;

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports the status "denied" before the first prompt too.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  async function postNotification(alert: AlertPayload, delaySeconds?: number): Promise<void> {
    await channelCreation;
    const channelId = alert.type === 'offer' ? OFFER_CHANNEL_ID : UPDATE_CHANNEL_ID;
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body, sound: true, data: { ...alert } },
      trigger:
        delaySeconds === undefined
          ? { channelId }
          : {
              type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              // iOS rejects an interval of 0, and Android truncates to whole seconds.
              seconds: Math.max(1, Math.ceil(delaySeconds)),
              channelId,
            },
    });
  }

  return {
    getPermission,
    async requestPermission() {
      // Android shows no prompt until the app has a channel.
      await channelCreation;
      await Notifications.requestPermissionsAsync();
      hasPrompted = true;
      return getPermission();
    },
    showNotification: (alert) => postNotification(alert),
    scheduleNotification: postNotification,
    async cancelNotification(alertId) {
      // Waiting as postNotification does keeps a cancel behind an earlier schedule.
      await channelCreation;
      await Notifications.cancelScheduledNotificationAsync(alertId);
      await Notifications.dismissNotificationAsync(alertId);
    },
    async cancelAllNotifications() {
      await channelCreation;
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap: subscribeToTaps,
  };
}
