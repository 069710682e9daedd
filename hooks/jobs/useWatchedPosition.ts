import { useEffect, useState } from 'react';

import { useAccessLevel } from '@/hooks/device/useLocationAccess';
import { useServices } from '@/hooks/useAppRuntime';
import { useAppState } from '@/hooks/useAppState';
import { canReadPosition } from '@/services/location/locationAccess';
import type { Position } from '@/types/geo';

/** The live position. It is null without access, and from a return to the app until the next fix. */
export function useWatchedPosition(): Position | null {
  const { location, crashReporter } = useServices();
  const accessLevel = useAccessLevel();
  const appState = useAppState();
  const [position, setPosition] = useState<Position | null>(null);
  const isWatching =
    accessLevel !== undefined && canReadPosition(accessLevel) && appState !== 'background';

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
