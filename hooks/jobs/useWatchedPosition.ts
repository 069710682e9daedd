import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useLocationAccess } from '@/hooks/device/useLocationAccess';
import { useServices } from '@/hooks/useAppRuntime';
import type { LocationAccess, Unsubscribe } from '@/services/appServices';
import type { Position } from '@/types/geo';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function canReadPosition({ permission, isServiceEnabled }: LocationAccess): boolean {
  return isServiceEnabled && (permission === 'foreground' || permission === 'background');
}

/** The live position. It is null without access, and from a return to the app until the next fix. */
export function useWatchedPosition(): Position | null {
  const { location, crashReporter } = useServices();
  const { data: access } = useLocationAccess();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [position, setPosition] = useState<Position | null>(null);
  const isWatching = access !== undefined && canReadPosition(access) && appState !== 'background';

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const subscription = location.watchPosition(setPosition).catch(crashReporter.reportError);
    return () => {
      void subscription.then((unsubscribe) => unsubscribe?.());
      setPosition(null);
    };
  }, [isWatching, location, crashReporter]);

  return isWatching ? position : null;
}
