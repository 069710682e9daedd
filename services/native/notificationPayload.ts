import type { Notification } from 'expo-notifications';

import type { AlertPayload } from '@/types/alerts';

const ALERT_FIELDS: (keyof AlertPayload)[] = ['id', 'type', 'title', 'body', 'targetId'];

function isAlertPayload(data: Partial<Record<keyof AlertPayload, unknown>>): data is AlertPayload {
  return ALERT_FIELDS.every((field) => typeof data[field] === 'string');
}

/** Returns the alert that `notification` carries, or null when its data has another shape. */
export function getNotificationAlert(notification: Notification): AlertPayload | null {
  const { data } = notification.request.content;
  return data && isAlertPayload(data) ? data : null;
}

export function getNotificationSource(
  notification: Notification,
): 'push' | 'scheduled' | 'immediate' {
  const { trigger } = notification.request;
  const triggerType = trigger && 'type' in trigger ? trigger.type : null;
  if (triggerType === 'push') return 'push';
  return triggerType === 'timeInterval' ? 'scheduled' : 'immediate';
}
