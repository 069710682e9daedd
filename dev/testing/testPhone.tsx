import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import { createAppRuntime } from '@/app/runtime/createAppRuntime';
import type { AppRuntime } from '@/hooks/useAppRuntime';
import type { SessionManager } from '@/services/session/sessionManager';
import type { WorkerSession } from '@/services/session/workerSession';
import { claimLocalData, openLocalDatabase } from '@/services/storage/localDatabase';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { setSessionState, useSessionStore } from '@/stores/sessionStore';
import { useToastStore } from '@/stores/toastStore';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createEmitter } from '../fakes/emitter';
import { startFakeServer, type FakeServer } from '../fakes/server/fakeServer';
import type { ServerState } from '../fakes/server/serverState';

export interface TestPhone {
  server: FakeServer;
  services: FakeServices;
  /** Starts the app's process without a screen, as the system does for a background task. */
  launchHeadless(): Promise<void>;
  /** Starts and renders the app. A second call is a relaunch after a kill. */
  launchApp(): Promise<void>;
  getSession(): WorkerSession;
  getSessionManager(): SessionManager;
  /** Resolves once the socket is connected and no query is fetching. */
  waitUntilSynchronized(): Promise<void>;
  setSignal(hasSignal: boolean): void;
  setAppState(appState: AppStateStatus): void;
  /** Every row of every SQLite table, as JSON. */
  dumpDatabase(): Promise<string>;
  /** Resolves once SQLite holds `text`. */
  waitUntilStored(text: string): Promise<void>;
}

const cleanupCallbacks: (() => Promise<void>)[] = [];

// Replies and socket events arrive over real connections at any moment, so act() cannot wrap them.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  for (const cleanUp of cleanupCallbacks.splice(0)) {
    await cleanUp();
  }
});

function getSession(): WorkerSession {
  const state = useSessionStore.getState();
  if (state.status !== 'signed_in') {
    throw new Error(`Expected session status signed_in, received ${state.status}`);
  }
  return state.session;
}

async function dumpDatabase(services: FakeServices): Promise<string> {
  const database = await services.openDatabase();
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => database.getAllAsync(`SELECT * FROM ${name}`, []))),
  );
}

/** A phone with fake services and a fake server. It is signed in, and the app is not running yet. */
export async function createTestPhone(serverState: Partial<ServerState> = {}): Promise<TestPhone> {
  const server = await startFakeServer(serverState);
  const services = createFakeServices(server.url);
  await services.tokenStore.setToken(server.state.token);
  await claimLocalData(await openLocalDatabase(services), server.state.worker.id);

  const appStateChanges = createEmitter<AppStateStatus>();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateChanges.subscribe(listener) }));

  let runtime: AppRuntime | undefined;
  let unmountApp: (() => void) | undefined;

  function killApp(): void {
    unmountApp?.();
    unmountApp = undefined;
    runtime?.close();
  }

  async function startRuntime(): Promise<AppRuntime> {
    killApp();
    setSessionState({ status: 'restoring' });
    useConnectivityStore.setState({ isConnected: true });
    useToastStore.setState({ toasts: [] });
    runtime = createAppRuntime(services);
    await runtime.sessionManager.restoreSession();
    return runtime;
  }

  cleanupCallbacks.push(async () => {
    killApp();
    await services.dispose();
    await server.close();
  });

  return {
    server,
    services,
    getSession,
    getSessionManager() {
      if (runtime === undefined) {
        throw new Error('Call launchApp or launchHeadless before getSessionManager');
      }
      return runtime.sessionManager;
    },
    dumpDatabase: () => dumpDatabase(services),
    async waitUntilStored(text) {
      await waitFor(async () => expect(await dumpDatabase(services)).toContain(text));
    },
    async launchHeadless() {
      await startRuntime();
    },
    async launchApp() {
      unmountApp = render(<App runtime={await startRuntime()} />).unmount;
    },
    waitUntilSynchronized: () =>
      waitFor(() => {
        expect(getSession().socket.connected).toBe(true);
        expect(getSession().queryClient.isFetching()).toBe(0);
      }),
    setSignal(hasSignal) {
      server.setReachable(hasSignal);
      act(() => services.connectivity.setConnected(hasSignal));
    },
    setAppState(appState) {
      AppState.currentState = appState;
      act(() => appStateChanges.emit(appState));
    },
  };
}

/** Launches the signed-in app and waits until it has loaded the server's state. */
export async function launchTestApp(serverState: Partial<ServerState> = {}): Promise<TestPhone> {
  const phone = await createTestPhone(serverState);
  await phone.launchApp();
  await phone.waitUntilSynchronized();
  return phone;
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
