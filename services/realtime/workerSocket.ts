import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClientEvents, ServerEvents } from '@/types/socketEvents';

const REFUSED_CONNECTION_RETRY_MS = 3000;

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
  reconnect(): void;
  close(): void;
}

export function openWorkerSocket({
  apiUrl,
  token,
  onUnauthorized,
}: SocketOptions): SocketConnection {
  const socket: WorkerSocket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  const statusStore = createStore<SocketStatus>(() => 'connecting');
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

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
    reconnect() {
      clearTimeout(retryTimer);
      // connect() alone does nothing while Socket.IO waits for its next attempt.
      socket.disconnect().connect();
      statusStore.setState('connecting');
    },
    close() {
      clearTimeout(retryTimer);
      socket.removeAllListeners();
      socket.disconnect();
    },
  };
}
