import { useCallback, useSyncExternalStore } from 'react';

/** Calls `getValue` every `intervalMs`, and re-renders the caller only when its result changes. */
export function useClockValue<Value>(intervalMs: number, getValue: () => Value): Value {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(onTick, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, getValue);
}
