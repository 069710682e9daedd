import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

const DATE_CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function getTodayStartMs(): number {
  return startOfDay(Date.now()).getTime();
}

/** Returns the start of the current day. The caller re-renders only when the date changes. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getTodayStartMs));
}
