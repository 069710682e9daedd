import type { StoreApi } from 'zustand/vanilla';

import {
  createAlertPresenter,
  type AlertObserver,
  type AlertPresenter,
} from '@/services/alerts/alertPresenter';
import { registerForPushes } from '@/services/alerts/pushRegistration';
import { createApiClient, type NetworkObserver } from '@/services/api/apiClient';
import type { AppServices, SqlDatabase } from '@/services/appServices';
import { startLocationReporter, type LocationReporter } from '@/services/location/locationReporter';
import type { PendingMessage } from '@/services/outbox/chatMessages';
import type { Outbox } from '@/services/outbox/outbox';
import type { StatusChange } from '@/services/outbox/statusChanges';
import { createQueryClient, type QueryContext } from '@/services/queries/queryClient';
import {
  createWorkerSocket,
  type SocketStatus,
  type WorkerSocket,
} from '@/services/realtime/workerSocket';
import { persistQueries, restoreQueries } from '@/services/storage/queryPersistence';

import { openChatOutbox, openStatusOutbox, type OutboxObserver } from './sessionOutboxes';
import { startSessionWatchers } from './sessionWatchers';

export type SessionObserver = NetworkObserver & AlertObserver & OutboxObserver;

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
  socketStatusStore: StoreApi<SocketStatus>;
  locationReporter: LocationReporter;
  alertPresenter: AlertPresenter;
  statusOutbox: Outbox<StatusChange>;
  chatOutbox: Outbox<PendingMessage>;
  /** Connects, uploads the position, flushes the outboxes and refetches the active queries. */
  synchronize(): void;
  reconnectSocket(): void;
  ensureSocketConnection(): Promise<void>;
  close(): void;
}

export async function openWorkerSession(options: SessionOptions): Promise<WorkerSession> {
  const { services, database, token, observer, onUnauthorized } = options;
  const { apiUrl, crashReporter, pushGateway, backgroundTasks } = services;

  const api = createApiClient({ apiUrl, token, networkObserver: observer, onUnauthorized });
  const queryClient = createQueryClient();
  await restoreQueries(database, queryClient);
  const stopPersisting = persistQueries(database, queryClient, crashReporter.reportError);

  const connection = createWorkerSocket({ apiUrl, token, onUnauthorized });
  const { socket } = connection;
  const alertPresenter = createAlertPresenter({ services, database, queryClient, observer });
  const context = { services, database, observer, api, queryClient, socket, alertPresenter };
  const statusOutbox = await openStatusOutbox(context);
  const chatOutbox = await openChatOutbox(context);

  function flushOutboxes(): void {
    statusOutbox.requestFlush();
    chatOutbox.requestFlush();
  }

  const stopWatchers = startSessionWatchers(context);
  const locationReporter = startLocationReporter({ services, api, queryClient, statusOutbox });
  socket.on('connect', flushOutboxes);
  socket.connect();
  statusOutbox.requestFlush();
  registerForPushes(pushGateway, socket, token);
  // It runs while offline too, because it also sends a queued go-offline.
  backgroundTasks.startPeriodicTask().catch(crashReporter.reportError);

  return {
    token,
    api,
    queryClient,
    socket,
    statusOutbox,
    chatOutbox,
    locationReporter,
    alertPresenter,
    socketStatusStore: connection.statusStore,
    reconnectSocket: connection.reconnectSocket,
    ensureSocketConnection: connection.ensureConnection,
    synchronize() {
      void connection.ensureConnection();
      flushOutboxes();
      locationReporter.refreshTracking();
      void queryClient.invalidateQueries();
    },
    close() {
      statusOutbox.stop();
      chatOutbox.stop();
      locationReporter.stop();
      alertPresenter.stop();
      stopWatchers();
      connection.close();
      stopPersisting();
    },
  };
}
