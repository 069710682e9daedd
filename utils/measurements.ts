import { millisecondsInSecond, minutesInHour, secondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '@/types/geo';

import { oneDecimalFormatter } from './numberFormats';

export const METERS_PER_KILOMETER = 1000;
const COORDINATE_DECIMAL_COUNT = 5;
const METER_ROUNDING_STEP = 10;

/** "350 m", "3.6 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / METER_ROUNDING_STEP) * METER_ROUNDING_STEP;
  return roundedMeters < METERS_PER_KILOMETER
    ? `${roundedMeters} m`
    : `${oneDecimalFormatter.format(meters / METERS_PER_KILOMETER)} km`;
}

/** "48 min", "2 h", "1 h 10 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "9 min 12 s", "45 s". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return minutes === 0 ? `${seconds} s` : `${minutes} min ${seconds} s`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}
