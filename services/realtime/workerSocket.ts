import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClientEvents, ServerEvents } from '@/types/socketEvents';

const REFUSED_CONNECTION_RETRY_MS = 3000;
/** The backend pings every 25 s, and a connection attempt times out after 20 s. */
const MAX_IDLE_MS = 30_000;

export type WorkerSocket = Socket<ServerEvents, ClientEvents>;

/** `connecting` covers the first attempt only. During automatic retries it is `disconnected`. */
export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

interface SocketOptions {
  apiUrl: string;
  token: string;
  onUnauthorized(): void;
}

interface SocketConnection {
  socket: WorkerSocket;
  statusStore: StoreApi<SocketStatus>;
  /** Opens a new connection at once, without waiting for the backoff delay. */
  reconnectSocket(): void;
  /** Reconnects unless the socket is live. Resolves once the attempt has succeeded or failed. */
  ensureConnection(): Promise<void>;
  close(): void;
}

function waitForAttempt(statusStore: StoreApi<SocketStatus>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = statusStore.subscribe((status) => {
      if (status !== 'connecting') {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** The caller adds its listeners, then calls `socket.connect()`. */
export function createWorkerSocket({
  apiUrl,
  token,
  onUnauthorized,
}: SocketOptions): SocketConnection {
  const socket: WorkerSocket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
  });
  const statusStore = createStore<SocketStatus>(() => 'connecting');
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastActivityMs = Date.now();
  let isClosed = false;

  function recordActivity(): void {
    lastActivityMs = Date.now();
  }

  function reconnectSocket(): void {
    // A background task can outlive its session.
    if (isClosed) {
      return;
    }
    clearTimeout(retryTimer);
    recordActivity();
    // connect() alone does nothing while Socket.IO waits for its next attempt.
    socket.disconnect().connect();
    statusStore.setState('connecting');
  }

  socket.io.on('open', recordActivity);
  socket.io.on('ping', recordActivity);
  socket.on('connect', () => statusStore.setState('connected'));
  // Socket.IO reconnects with backoff after a lost connection, but not after the two cases below.
  socket.on('connect_error', (error) => {
    statusStore.setState('disconnected');
    // The backend's middleware sends the problem code as the message.
    if (error.message === 'unauthorized') {
      onUnauthorized();
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_CONNECTION_RETRY_MS);
    }
  });
  socket.on('disconnect', (reason) => {
    statusStore.setState('disconnected');
    if (reason === 'io server disconnect') {
      retryTimer = setTimeout(() => socket.connect());
    }
  });

  return {
    socket,
    statusStore,
    reconnectSocket,
    async ensureConnection() {
      // Socket.IO's timeouts and retries use timers, which pause while the app is suspended.
      if (statusStore.getState() === 'disconnected' || Date.now() - lastActivityMs > MAX_IDLE_MS) {
        reconnectSocket();
      }
      if (statusStore.getState() === 'connecting') {
        await waitForAttempt(statusStore);
      }
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.removeAllListeners();
      socket.disconnect();
      statusStore.setState('disconnected');
    },
  };
}
