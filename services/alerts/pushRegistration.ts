import type { PushGateway } from '@/services/appServices';
import type { WorkerSocket } from '@/services/realtime/workerSocket';

/** Registration fails without a connection, so it is retried when the socket next connects. */
export function registerForPushes(
  pushGateway: PushGateway,
  socket: WorkerSocket,
  token: string,
): void {
  pushGateway.register(token).catch(() => {
    socket.once('connect', () => registerForPushes(pushGateway, socket, token));
  });
}
