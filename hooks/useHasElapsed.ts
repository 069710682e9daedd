import { useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Unlike useNow, it re-renders the caller only when the result changes. */
export function useHasElapsed(deadlineMs: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= deadlineMs);
}
