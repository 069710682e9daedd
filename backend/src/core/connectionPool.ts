import type { EventEmitter } from 'node:events';
import { Socket } from 'node:net';

import pg from 'pg';

import { logError } from './logger.js';

// The app times out at 15 s, and must receive the 503 before then.
const CONNECTION_TIMEOUT_MS = 10_000;
const LISTEN_HEARTBEAT_INTERVAL_MS = 3000;

class ConnectionTimeoutError extends Error {}

// pg's own query_timeout leaves the connection open, so the pool would reuse it.
function createTimeoutSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(CONNECTION_TIMEOUT_MS, () => {
    socket.destroy(new ConnectionTimeoutError(`No traffic for ${CONNECTION_TIMEOUT_MS} ms`));
  });
}

const DEFAULT_TIMEOUTS: pg.PoolConfig = {
  stream: createTimeoutSocket,
  // On a healthy connection, these two expire before the socket does.
  idleTimeoutMillis: CONNECTION_TIMEOUT_MS - 1000,
  statement_timeout: CONNECTION_TIMEOUT_MS - 1000,
  // Releases the row locks of a process that can no longer reach PostgreSQL.
  idle_in_transaction_session_timeout: CONNECTION_TIMEOUT_MS,
};

/** Calls `listener` when a library takes a client of `pool` for LISTEN, before it sends that. */
export function onListenClient(pool: pg.Pool, listener: (client: pg.PoolClient) => void): void {
  pool.on('connect', (client) => {
    const emitter: EventEmitter = client;
    emitter.on('newListener', (eventName) => {
      if (eventName === 'notification') {
        listener(client);
      }
    });
  });
}

/** Keeps a healthy LISTEN connection from timing out, until it is closed. */
function startHeartbeat(client: pg.PoolClient): void {
  const timer = setTimeout(() => {
    client.query('select 1', (error) => {
      if (!error) {
        timer.refresh();
      }
    });
  }, LISTEN_HEARTBEAT_INTERVAL_MS).unref();
}

/** Pass `{}` as `timeouts` for statements that may run for minutes, such as migrations. */
export function createPool(
  connectionString: string,
  maxSize: number,
  timeouts = DEFAULT_TIMEOUTS,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...timeouts,
  });
  // An 'error' event without a listener ends the process. The pool listens on idle clients only.
  pool.on('error', (error) => logError('Idle database connection failed', error));
  pool.on('connect', (client) => {
    client.on('error', (error) => logError('Database connection failed', error));
  });
  onListenClient(pool, startHeartbeat);
  return pool;
}

/** `pool.end()` drops the queries that wait for a client. This one queues behind them. */
export async function flushPool(pool: pg.Pool): Promise<void> {
  await pool.query('select 1').catch((error: unknown) => logError('Pool flush failed', error));
}
