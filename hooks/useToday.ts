import { startOfDay } from 'date-fns/startOfDay';

import { useClockValue } from './useClockValue';

const CHECK_INTERVAL_MS = 10_000;

/** Returns the start of the current day. The caller re-renders only when the date changes. */
export function useToday(): Date {
  return new Date(useClockValue(CHECK_INTERVAL_MS, () => startOfDay(Date.now()).getTime()));
}
