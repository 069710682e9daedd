import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@/types/socketEvents';

const REFUSED_CONNECTION_RETRY_MS = 3000;

export type WorkerSocket = Socket<ServerEvents, ClientEvents>;

interface SocketOptions {
  apiUrl: string;
  token: string;
  onUnauthorized(): void;
}

interface SocketConnection {
  socket: WorkerSocket;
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
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects with backoff after a lost connection, but not after the two cases below.
  socket.on('connect_error', (error) => {
    // The backend's middleware sends the problem code as the message.
    if (error.message === 'unauthorized') {
      onUnauthorized();
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_CONNECTION_RETRY_MS);
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      retryTimer = setTimeout(() => socket.connect());
    }
  });

  return {
    socket,
    close() {
      clearTimeout(retryTimer);
      socket.removeAllListeners();
      socket.disconnect();
    },
  };
}
