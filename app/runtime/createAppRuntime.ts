import { AppState } from 'react-native';

import type { AppRuntime } from '@/hooks/useAppRuntime';
import { createApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { createBackgroundHandlers } from '@/services/location/backgroundHandlers';
import { createSessionManager } from '@/services/session/sessionManager';
import { setSessionState } from '@/stores/sessionStore';

import { dismissAlertToasts } from './alertToasts';
import { watchNetwork, watchReconnection } from './connectivityWatchers';
import { sessionObserver } from './sessionObserver';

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
