import type { AlertPayload } from '@/types/alerts';

/** The backend sends no offer to a worker whose last position is older than this. */
export const LOCATION_TTL_MS = 600_000;

export const STALE_LOCATION_ALERT: AlertPayload = {
  id: 'location_stale',
  type: 'location_stale',
  title: 'You’re not receiving offers',
  body: 'Your location is more than 10 minutes old. Open Fieldhop to update it.',
  targetId: '',
};
