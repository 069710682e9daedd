import { EventEmitter } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

import { createPool, flushPool, onListenClient } from './connectionPool.js';
import { logError } from './logger.js';

// One client listens and one publishes. A second publisher would reorder events.
const ADAPTER_POOL_SIZE = 2;

interface RealtimeAdapter {
  adapterFactory: ReturnType<typeof createAdapter>;
  /** Emits `listen` at startup and after each reconnection to PostgreSQL. */
  events: EventEmitter<{ listen: [] }>;
  /** Publishes the queued events, then closes the connections. Call after `io.close()`. */
  close(): Promise<void>;
}

/** The PostgreSQL adapter, which by itself leaks its LISTEN client whenever a connection fails. */
export function createRealtimeAdapter(databaseUrl: string): RealtimeAdapter {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  const events = new EventEmitter<{ listen: [] }>();
  let listenClient: pg.PoolClient | undefined;
  let isClosed = false;

  function discardListenClient(): void {
    // The adapter's own 'end' listener would schedule another reconnection.
    listenClient?.removeAllListeners('end').release(true);
  }

  onListenClient(pool, (client) => {
    // The adapter reconnects twice after a connection that failed during LISTEN.
    discardListenClient();
    listenClient = client;
    client.once('end', () => client.release(true));
    client.once('drain', () => (isClosed ? discardListenClient() : events.emit('listen')));
  });
  pool.on('release', (_error, client) => {
    if (client === listenClient) {
      listenClient = undefined;
    }
  });

  return {
    adapterFactory: createAdapter(pool, {
      errorHandler: (error) => logError('Socket.IO adapter failed', error),
    }),
    events,
    async close() {
      isClosed = true;
      await flushPool(pool);
      discardListenClient();
      await pool.end();
    },
  };
}
