import { createNotification, OFFER_ALERT } from '@/dev/testing/expoFixtures';

import { getNotificationAlert, getNotificationSource } from './notificationPayload';

it('reads the alert from the notification data', () => {
  expect(getNotificationAlert(createNotification())).toEqual(OFFER_ALERT);
});

it('returns null for data that lacks a field', () => {
  const notification = createNotification({ data: { ...OFFER_ALERT, targetId: undefined } });

  expect(getNotificationAlert(notification)).toBeNull();
});

it.each([null, { channelId: 'offers' }])('treats trigger %j as immediate', (trigger) => {
  expect(getNotificationSource(createNotification({ trigger }))).toBe('immediate');
});
