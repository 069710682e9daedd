import { useNow } from '@/hooks/useNow';
import { isOutsideWorkingHours } from '@/utils/workingHours';

import { useAvailability } from './useAvailability';

const CLOCK_INTERVAL_MS = 15_000;

/** False until the availability has loaded. */
export function useIsOutsideWorkingHours(): boolean {
  const { data: availability } = useAvailability();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  return availability !== undefined && isOutsideWorkingHours(availability, new Date(nowMs));
}
