import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './loopback';

export interface TcpProxy {
  url: string;
  /** Turning it off closes the open connections, WebSockets included, and each new one. */
  setForwarding(isEnabled: boolean): void;
  close(): Promise<void>;
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let isForwarding = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isForwarding) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  function setForwarding(isEnabled: boolean): void {
    isForwarding = isEnabled;
    if (!isEnabled) {
      clientSockets.forEach((socket) => socket.destroy());
    }
  }

  return {
    url: await listenOnLoopback(server),
    setForwarding,
    async close() {
      setForwarding(false);
      await once(server.close(), 'close');
    },
  };
}
