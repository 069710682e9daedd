import type { ApiClient } from '@/services/api/apiClient';
import type { ConnectivityService, Unsubscribe } from '@/services/appServices';
import { setConnected, useConnectivityStore } from '@/stores/connectivityStore';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** After a failed request, NetInfo may report no change, so the backend is polled until it answers. */
export function watchReconnection(publicApi: ApiClient, onReconnect: () => void): Unsubscribe {
  let healthCheckTimer: ReturnType<typeof setInterval> | undefined;

  const unsubscribe = useConnectivityStore.subscribe(({ isConnected }, previousState) => {
    if (isConnected && !previousState.isConnected) {
      clearInterval(healthCheckTimer);
      onReconnect();
    } else if (!isConnected && previousState.isConnected) {
      // The API client reports the outcome to the connectivity store.
      healthCheckTimer = setInterval(
        () => void Promise.allSettled([publicApi.GET('/api/health')]),
        HEALTH_CHECK_INTERVAL_MS,
      );
    }
  });

  return () => {
    unsubscribe();
    clearInterval(healthCheckTimer);
  };
}

/**
 * Copies the device's connectivity to the store. Calls `onNewNetwork` when a network returns or
 * replaces another, as cellular replaces Wi-Fi.
 */
export function watchNetwork(
  connectivity: ConnectivityService,
  onNewNetwork: () => void,
): Unsubscribe {
  let previousState: { isConnected: boolean; networkType?: string } | undefined;
  return connectivity.onChange((isConnected, networkType) => {
    const hasChanged =
      previousState !== undefined &&
      (!previousState.isConnected || previousState.networkType !== networkType);
    if (isConnected && hasChanged) {
      onNewNetwork();
    }
    previousState = { isConnected, networkType };
    setConnected(isConnected);
  });
}
