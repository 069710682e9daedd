import { useClockValue } from './useClockValue';

const CHECK_INTERVAL_MS = 1000;

export function useHasElapsed(deadlineMs: number): boolean {
  return useClockValue(CHECK_INTERVAL_MS, () => Date.now() >= deadlineMs);
}
