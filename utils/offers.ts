import type { Offer } from '@/types/models';

import { formatDistance, METERS_PER_KILOMETER } from './measurements';

const DELAYED_START_THRESHOLD_MS = 3_600_000;

// The backend rounds to this step, so `distanceKm` is 0 for a site within 50 m.
const MIN_DISTANCE_KM = 0.1;

export function formatOfferDistance({ distanceKm }: Pick<Offer, 'distanceKm'>): string {
  return formatDistance(Math.max(distanceKm, MIN_DISTANCE_KM) * METERS_PER_KILOMETER);
}

export function getOfferLifetimeMs({ sentAt, expiresAt }: Offer): number {
  return Date.parse(expiresAt) - Date.parse(sentAt);
}

/** Compares two server timestamps, so a wrong device clock has no effect. */
export function hasDelayedStart({ sentAt, scheduledAt }: Offer): boolean {
  return Date.parse(scheduledAt) - Date.parse(sentAt) > DELAYED_START_THRESHOLD_MS;
}
