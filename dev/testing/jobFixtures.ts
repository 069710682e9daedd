import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '@/types/geo';
import type { ApiSchemas } from '@/types/models';

import { buildJob, getTimestamp, SITE } from '../fakes/server/records';

/** On the backend's sphere. */
const METERS_PER_LATITUDE_DEGREE = 111_194.93;

export function buildRunningJob(
  elapsedMinutes: number,
  overrides: Partial<ApiSchemas['Job']> = {},
): ApiSchemas['Job'] {
  const startedAt = getTimestamp(-elapsedMinutes * millisecondsInMinute);
  return buildJob({ state: 'in_progress', arrivedAt: startedAt, startedAt, ...overrides });
}

export function getPositionNorthOfSite(distanceMeters: number): Coordinates {
  return { lat: SITE.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: SITE.lng };
}
