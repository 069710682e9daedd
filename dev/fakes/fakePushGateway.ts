import { io, type Socket } from 'socket.io-client';

import type { PushGateway } from '@/services/appServices';
import type { AlertPayload } from '@/types/alerts';

import { createEmitter } from './emitter';

export interface FakePushGateway extends PushGateway {
  isConnected(): boolean;
  /** Delivers `alert` without a server. */
  deliverMessage(alert: AlertPayload): void;
}

/** Receives the development backend's pushes over a Socket.IO connection of its own. */
export function createFakePushGateway(apiUrl: string): FakePushGateway {
  const emitter = createEmitter<AlertPayload>();
  let socket: Socket | null = null;

  function closeSocket(): void {
    socket?.disconnect();
    socket = null;
  }

  return {
    isConnected: () => socket?.connected ?? false,
    deliverMessage: emitter.emit,
    async register(token) {
      closeSocket();
      socket = io(apiUrl, { transports: ['websocket'], forceNew: true, auth: { token } });
      socket.on('push:message', emitter.emit);
    },
    unregister: closeSocket,
    onMessage: emitter.subscribe,
  };
}
