import { useClockValue } from '@/hooks/useClockValue';
import { isOutsideWorkingHours } from '@/utils/workingHours';

import { useAvailability } from './useAvailability';

const CLOCK_INTERVAL_MS = 15_000;

/** False until the availability has loaded. */
export function useIsOutsideWorkingHours(): boolean {
  const { data: availability } = useAvailability();
  return useClockValue(
    CLOCK_INTERVAL_MS,
    () => availability !== undefined && isOutsideWorkingHours(availability, new Date()),
  );
}
