import type { LocationService } from '@/services/appServices';
import type { Position } from '@/types/geo';

const POSITION_TIMEOUT_MS = 12_000;

/** Returns null when the phone refuses the request or has no fix within `timeoutMs`. */
export function readPosition(
  location: LocationService,
  timeoutMs = POSITION_TIMEOUT_MS,
): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
