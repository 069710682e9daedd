import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

// Longer than the 60 s for which proxies reuse a connection, or they would race its closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// A proxy may have just sent a request on a connection that still looks idle.
const DRAIN_DELAY_MS = 500;

interface DrainableServer {
  httpServer: Server;
  /** Ends keep-alive. Await it before `httpServer.close()`, which then waits for responses only. */
  drainConnections: () => Promise<void>;
}

/** `httpServer.close()` alone waits for keep-alive clients and for phones that have lost signal. */
export function createDrainableServer(handleRequest: RequestListener): DrainableServer {
  const lastResponseByConnection = new Map<Socket, ServerResponse | undefined>();
  let isDraining = false;

  const httpServer = createServer((request, response) => {
    lastResponseByConnection.set(request.socket, response);
    if (isDraining) {
      response.shouldKeepAlive = false;
    }
    handleRequest(request, response);
  });
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('connection', (connection) => {
    lastResponseByConnection.set(connection, undefined);
    connection.on('close', () => lastResponseByConnection.delete(connection));
  });

  function closeConnections(): void {
    for (const [connection, response] of lastResponseByConnection) {
      if (response === undefined || response.writableFinished) {
        connection.destroy();
      } else {
        response.shouldKeepAlive = false;
        response.once('finish', () => connection.destroySoon());
      }
    }
  }

  async function drainConnections(): Promise<void> {
    isDraining = true;
    await delay(DRAIN_DELAY_MS);
    // The last connections to be accepted get the same time to send their request.
    setTimeout(closeConnections, DRAIN_DELAY_MS).unref();
  }

  return { httpServer, drainConnections };
}
