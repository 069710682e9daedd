import { createApiClient, type NetworkObserver } from '@/services/api/apiClient';
import type { AppServices, SqlDatabase } from '@/services/appServices';
import { sendChatMessage, type PendingMessage } from '@/services/outbox/chatMessages';
import { openOutbox, type Outbox } from '@/services/outbox/outbox';
import { sendStatusChange, type StatusChange } from '@/services/outbox/statusChanges';
import { createQueryClient, type QueryContext } from '@/services/queries/queryClient';
import { syncCacheWithSocket } from '@/services/realtime/cacheSync';
import { openWorkerSocket, type WorkerSocket } from '@/services/realtime/workerSocket';
import { persistQueries, restoreQueries } from '@/services/storage/queryPersistence';

export interface SessionObserver extends NetworkObserver {
  onStatusChangeRejected(change: StatusChange, error: unknown): void;
  onMessageRejected(message: PendingMessage, error: unknown): void;
}

interface SessionOptions {
  services: AppServices;
  database: SqlDatabase;
  token: string;
  observer: SessionObserver;
  onUnauthorized(): void;
}

/**
 * Everything that belongs to one sign-in. It needs no React, so background tasks use it too. The
 * next sign-in gets a new one, so a late reply can never reach another worker's cache.
 */
export interface WorkerSession extends QueryContext {
  token: string;
  socket: WorkerSocket;
  statusOutbox: Outbox<StatusChange>;
  chatOutbox: Outbox<PendingMessage>;
  /** Sends what is waiting and refetches what is on screen. */
  synchronize(): void;
  close(): void;
}

export async function openWorkerSession(options: SessionOptions): Promise<WorkerSession> {
  const { services, database, token, observer, onUnauthorized } = options;
  const { apiUrl, crashReporter } = services;

  const api = createApiClient({ apiUrl, token, networkObserver: observer, onUnauthorized });
  const queryClient = createQueryClient();
  await restoreQueries(database, queryClient);
  const stopPersisting = persistQueries(database, queryClient, crashReporter.reportError);

  // Two queues, so that a stuck message never blocks a job.
  const statusOutbox = await openOutbox<StatusChange>({
    queueName: 'status',
    database,
    sendEntry: (change) => sendStatusChange({ api, queryClient }, change),
    onRejected(change, error) {
      void queryClient.invalidateQueries();
      observer.onStatusChangeRejected(change, error);
    },
  });
  const chatOutbox = await openOutbox<PendingMessage>({
    queueName: 'chat',
    database,
    sendEntry: (message) => sendChatMessage(socket, queryClient, message),
    onRejected: observer.onMessageRejected,
  });

  function flushOutboxes(): void {
    statusOutbox.requestFlush();
    chatOutbox.requestFlush();
  }

  const { socket, close: closeSocket } = openWorkerSocket({ apiUrl, token, onUnauthorized });
  syncCacheWithSocket({ api, queryClient }, socket);
  socket.on('connect', flushOutboxes);
  statusOutbox.requestFlush();

  return {
    token,
    api,
    queryClient,
    socket,
    statusOutbox,
    chatOutbox,
    synchronize() {
      flushOutboxes();
      void queryClient.invalidateQueries();
    },
    close() {
      statusOutbox.stop();
      chatOutbox.stop();
      closeSocket();
      stopPersisting();
    },
  };
}
