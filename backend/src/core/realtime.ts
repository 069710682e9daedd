import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';

import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import { MAX_JSON_BYTES } from './limits.js';
import { logError } from './logger.js';
import { createRealtimeAdapter } from './realtimeAdapter.js';
import { createFragmentCodec, type Fragment } from './realtimeFragments.js';
import { hashToken } from './secrets.js';

interface SocketData {
  workerId: string;
  tokenHash: string;
}

export type WorkerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

interface WorkerEvent {
  workerId: string;
  eventName: string;
  payload: object;
}

export interface Realtime {
  /** Resolves once this process receives the events of other processes. */
  ready: Promise<unknown>;
  /** Delivers events in call order, in whichever backend process holds the worker's socket. */
  emitToWorker(workerId: string, eventName: string, payload: object): void;
  /** Closes the session's sockets in every backend process. */
  disconnectSession(tokenHash: string): void;
  onConnection(listener: (socket: WorkerSocket) => void): void;
  /** Closes every socket, then the HTTP server once its connections have ended. */
  close(): Promise<void>;
}

interface RealtimeOptions {
  httpServer: HttpServer;
  databaseUrl: string;
  findWorkerIdByToken: (token: string) => Promise<string | undefined>;
}

function getWorkerRoom(workerId: string): string {
  return `worker:${workerId}`;
}

function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}

async function joinRooms(socket: WorkerSocket, options: RealtimeOptions): Promise<void> {
  await socket.join([getWorkerRoom(socket.data.workerId), getSessionRoom(socket.data.tokenHash)]);
  // A revocation between authentication and the join found the session's room empty.
  const workerId = await options.findWorkerIdByToken(String(socket.handshake.auth.token));
  if (workerId === undefined) {
    socket.disconnect(true);
  }
}

export function createRealtime(options: RealtimeOptions): Realtime {
  const adapter = createRealtimeAdapter(options.databaseUrl);
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(
    options.httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BYTES,
      adapter: adapter.adapterFactory,
    },
  );

  // Events and sign-outs that other processes published while LISTEN was down are lost. Closing
  // the transport makes each app reconnect, which authenticates it again and refetches its data.
  adapter.events.on('listen', () => {
    for (const socket of io.sockets.sockets.values()) {
      socket.conn.close();
    }
  });

  // Socket.IO sends the error's message to the client, so the message is the problem code.
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') {
      return next(new Error('unauthorized'));
    }
    options.findWorkerIdByToken(token).then(
      (workerId) => {
        if (workerId === undefined) {
          return next(new Error('unauthorized'));
        }
        socket.data = { workerId, tokenHash: hashToken(token) };
        next();
      },
      (error) => {
        logError('Socket authentication failed', error);
        next(new Error('service_unavailable'));
      },
    );
  });
  io.on('connection', (socket) => {
    joinRooms(socket, options).catch((error: unknown) => {
      logError('Socket session check failed', error);
      // Unlike disconnect(), closing the transport lets the client reconnect.
      socket.conn.close();
    });
  });

  const codec = createFragmentCodec<WorkerEvent[]>();
  const pendingEvents: WorkerEvent[] = [];

  function deliverLocally({ workerId, eventName, payload }: WorkerEvent): void {
    const room = getWorkerRoom(workerId);
    // emit() encodes the payload even for an empty room, and most offered workers have no socket.
    if (io.sockets.adapter.rooms.has(room)) {
      io.local.to(room).emit(eventName, payload);
    }
  }

  function publishPendingEvents(): void {
    if (pendingEvents.length > 0) {
      for (const fragment of codec.encodeMessage(pendingEvents.splice(0))) {
        io.serverSideEmit('fragment', fragment);
      }
    }
  }

  io.on('fragment', (fragment: Fragment) =>
    codec.decodeFragment(fragment)?.forEach(deliverLocally),
  );

  return {
    ready: once(adapter.events, 'listen'),
    emitToWorker(workerId, eventName, payload) {
      const event = { workerId, eventName, payload };
      deliverLocally(event);
      // The other processes get the events of one commit as one message.
      if (pendingEvents.push(event) === 1) {
        queueMicrotask(publishPendingEvents);
      }
    },
    disconnectSession(tokenHash) {
      const room = getSessionRoom(tokenHash);
      publishPendingEvents();
      // The adapter closes local sockets only after its NOTIFY, so later events would reach them.
      io.local.in(room).disconnectSockets(true);
      io.in(room).disconnectSockets(true);
    },
    onConnection: (listener) => io.on('connection', listener),
    async close() {
      await io.close();
      await adapter.close();
    },
  };
}
