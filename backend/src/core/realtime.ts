import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import { createPool } from './database.js';
import { MAX_JSON_BYTES } from './limits.js';
import { logError } from './logger.js';
import { hashToken } from './secrets.js';

// One client listens and one publishes. A second publisher would reorder events.
const ADAPTER_POOL_SIZE = 2;

interface SocketData {
  workerId: string;
  tokenHash: string;
}

export type WorkerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export interface Realtime {
  emitToWorker(workerId: string, eventName: string, payload: object): void;
  /** Closes the session's sockets in every backend process. */
  disconnectSession(tokenHash: string): void;
  onConnection(listener: (socket: WorkerSocket) => void): void;
  /** Closes every socket, then the HTTP server once its requests have finished. */
  close(): Promise<void>;
}

interface RealtimeOptions {
  httpServer: HttpServer;
  databaseUrl: string;
  findWorkerIdByToken: (token: string) => Promise<string | undefined>;
}

function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  // The adapter never releases its LISTEN client after a dropped connection, exhausting the pool.
  pool.on('connect', (client) => {
    client.on('end', () => {
      if (client.listenerCount('notification') > 0) {
        client.release(true);
      }
    });
  });
  return pool;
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
  const pool = createAdapterPool(options.databaseUrl);
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(
    options.httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BYTES,
      adapter: createAdapter(pool, {
        errorHandler: (error) => logError('Socket.IO adapter failed', error),
      }),
    },
  );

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

  return {
    emitToWorker: (workerId, eventName, payload) =>
      io.to(getWorkerRoom(workerId)).emit(eventName, payload),
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),
    onConnection: (listener) => io.on('connection', listener),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
