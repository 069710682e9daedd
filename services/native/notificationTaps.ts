import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';

import type { Unsubscribe } from '@/services/appServices';
import type { AlertPayload } from '@/types/alerts';

import { getNotificationAlert } from './notificationPayload';

/**
 * Records a tap and returns false if it repeats the previous one. The record is a file because
 * Android replays a push's launch intent when it restarts the app from the recent apps list.
 */
function recordTap({ request, date }: Notifications.Notification): boolean {
  const tapId = `${request.identifier}@${date}`;
  const lastTapFile = new File(Paths.cache, 'last-notification-tap');
  if (lastTapFile.exists && lastTapFile.textSync() === tapId) return false;
  lastTapFile.write(tapId);
  return true;
}

export function subscribeToTaps(listener: (alert: AlertPayload) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const alert = getNotificationAlert(notification);
    if (alert && recordTap(notification)) listener(alert);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
