import type { LocationObject, LocationObjectCoords } from 'expo-location';
import type { Notification, NotificationTrigger } from 'expo-notifications';

import type { AlertPayload } from '@/types/alerts';

export const OFFER_ALERT: AlertPayload = {
  id: 'offer:offer-1',
  type: 'offer',
  title: 'New Electrical job',
  body: 'Lawnton, 3.0 km away',
  targetId: 'offer-1',
};

export function createLocationObject(coords: Partial<LocationObjectCoords> = {}): LocationObject {
  return {
    timestamp: 0,
    coords: {
      latitude: 40.27,
      longitude: -76.82,
      altitude: null,
      accuracy: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
      ...coords,
    },
  };
}

interface NotificationOptions {
  data?: Record<string, unknown>;
  trigger?: NotificationTrigger;
  date?: number;
}

export function createNotification(options: NotificationOptions = {}): Notification {
  const { data = { ...OFFER_ALERT }, trigger = null, date = 0 } = options;
  return {
    date,
    request: {
      identifier: OFFER_ALERT.id,
      trigger,
      content: {
        title: null,
        subtitle: null,
        body: null,
        categoryIdentifier: null,
        sound: null,
        data,
      },
    },
  };
}
