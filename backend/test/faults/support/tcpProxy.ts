import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** `reset` ends every connection. `blackhole` keeps each open, and never delivers its data again. */
type ProxyMode = 'forward' | 'reset' | 'blackhole';

/** Starts a loopback proxy. Its `url` is `initialTargetUrl` with the proxy's host and port. */
export async function startTcpProxy(initialTargetUrl: string) {
  const sockets = new Set<Socket>();
  const blackholedSockets = new WeakSet<Socket>();
  let target = new URL(initialTargetUrl);
  let mode: ProxyMode = 'forward';
  let resetTrigger: string | undefined;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    return socket.setNoDelay();
  }

  function forwardData(source: Socket, destination: Socket) {
    source.on('data', (chunk) => {
      if (resetTrigger !== undefined && chunk.includes(resetTrigger)) {
        resetTrigger = undefined;
        source.destroy();
      } else if (!blackholedSockets.has(source)) {
        destination.write(chunk);
      }
    });
    source.on('close', () => blackholedSockets.has(source) || destination.end());
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === 'reset') {
        socket.destroy();
      } else if (mode === 'blackhole') {
        blackholedSockets.add(socket);
      }
    }
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'reset') {
      client.resetAndDestroy();
    } else if (mode === 'forward') {
      const port = Number(target.port || DEFAULT_POSTGRES_PORT);
      const upstream = trackSocket(connect(port, target.hostname));
      forwardData(client, upstream);
      forwardData(upstream, client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(initialTargetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href.replace(/\/$/, ''),
    setMode,
    setTarget(targetUrl: string) {
      target = new URL(targetUrl);
    },
    /** Ends the next connection that carries `text`, without delivering it. */
    resetOnceAt(text: string) {
      resetTrigger = text;
    },
    async close() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
