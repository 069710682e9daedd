import { AppState } from 'react-native';

import type { AppRuntime } from '@/hooks/useAppRuntime';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import type { AppServices, ConnectivityService, Unsubscribe } from '@/services/appServices';
import { createBackgroundHandlers } from '@/services/location/backgroundHandlers';
import { createSessionManager } from '@/services/session/sessionManager';
import { setConnected, useConnectivityStore } from '@/stores/connectivityStore';
import { setSessionState } from '@/stores/sessionStore';

import { dismissAlertToasts } from './alertToasts';
import { sessionObserver } from './sessionObserver';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** After a failed request, NetInfo may report no change, so the backend is polled until it answers. */
function watchReconnection(publicApi: ApiClient, onReconnect: () => void): Unsubscribe {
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

/** Calls `onNewNetwork` when a network returns or replaces another, as cellular replaces Wi-Fi. */
function watchNetwork(connectivity: ConnectivityService, onNewNetwork: () => void): Unsubscribe {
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

/** Call once, while the entry module loads. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const publicApi = createApiClient({ apiUrl: services.apiUrl, networkObserver: sessionObserver });
  const sessionManager = createSessionManager(services, sessionObserver, (state) => {
    if (state.status === 'signed_out') {
      dismissAlertToasts();
    }
    setSessionState(state);
  });
  services.backgroundTasks.defineTasks(createBackgroundHandlers(services.location, sessionManager));

  function synchronizeSession(): void {
    void sessionManager.restoreSession().then((session) => session?.synchronize());
  }

  const stopWatchingReconnection = watchReconnection(publicApi, synchronizeSession);
  const stopWatchingNetwork = watchNetwork(services.connectivity, () => {
    // A socket on the previous network can look connected until its ping times out.
    void sessionManager.restoreSession().then((session) => session?.reconnectSocket());
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      synchronizeSession();
    }
  });
  void sessionManager.restoreSession();

  return {
    services,
    publicApi,
    sessionManager,
    close() {
      stopWatchingReconnection();
      stopWatchingNetwork();
      appStateSubscription.remove();
      sessionManager.close();
    },
  };
}
