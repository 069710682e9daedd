import type { StoreApi } from 'zustand/vanilla';

import { buildRejectionAlert } from '@/services/alerts/alertPayloads';
import {
  createAlertPresenter,
  type AlertObserver,
  type AlertPresenter,
} from '@/services/alerts/alertPresenter';
import { watchAlertSources } from '@/services/alerts/alertSources';
import { registerForPushes } from '@/services/alerts/pushRegistration';
import { createApiClient, type NetworkObserver } from '@/services/api/apiClient';
import type { AppServices, SqlDatabase } from '@/services/appServices';
import { isAppInForeground } from '@/services/appState';
import { startLocationReporter, type LocationReporter } from '@/services/location/locationReporter';
import { startRoutePrefetch } from '@/services/location/routePrefetch';
import { sendChatMessage, type PendingMessage } from '@/services/outbox/chatMessages';
import { openOutbox, type Outbox } from '@/services/outbox/outbox';
import { sendStatusChange, type StatusChange } from '@/services/outbox/statusChanges';
import { startEarningsPrefetch } from '@/services/queries/earningsPrefetch';
import { storeRefusedMessage } from '@/services/queries/messageQueries';
import { scheduleOfferExpiry } from '@/services/queries/offerQueries';
import { createQueryClient, type QueryContext } from '@/services/queries/queryClient';
import { syncCacheWithSocket } from '@/services/realtime/cacheSync';
import {
  openWorkerSocket,
  type SocketStatus,
  type WorkerSocket,
} from '@/services/realtime/workerSocket';
import { startPaidTimeReminders } from '@/services/reminders/paidTimeReminders';
import { persistQueries, restoreQueries } from '@/services/storage/queryPersistence';

export interface SessionObserver extends NetworkObserver, AlertObserver {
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
  socketStatusStore: StoreApi<SocketStatus>;
  locationReporter: LocationReporter;
  alertPresenter: AlertPresenter;
  statusOutbox: Outbox<StatusChange>;
  chatOutbox: Outbox<PendingMessage>;
  /** Connects, sends the position and what is waiting, and refetches what is on screen. */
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

  // Two queues, so that a stuck message never blocks a job.
  const statusOutbox = await openOutbox<StatusChange>({
    queueName: 'status',
    database,
    sendEntry: (change) => sendStatusChange({ api, queryClient }, change),
    onRejected(change, error) {
      void queryClient.invalidateQueries();
      observer.onStatusChangeRejected(change, error);
      // Nobody sees the observer's toast during a background flush.
      if (!isAppInForeground()) {
        alertPresenter.raiseAlert(buildRejectionAlert(change, error));
      }
    },
  });
  const chatOutbox = await openOutbox<PendingMessage>({
    queueName: 'chat',
    database,
    sendEntry: (message) => sendChatMessage(socket, queryClient, message),
    onRejected(message, error) {
      storeRefusedMessage(queryClient, message);
      observer.onMessageRejected(message, error);
    },
  });

  function flushOutboxes(): void {
    statusOutbox.requestFlush();
    chatOutbox.requestFlush();
  }

  const connection = openWorkerSocket({ apiUrl, token, onUnauthorized });
  const { socket } = connection;
  const alertPresenter = createAlertPresenter({ services, database, queryClient, observer });
  const stopWatchingAlerts = watchAlertSources(
    { api, queryClient, socket, pushGateway },
    alertPresenter,
  );
  const stopOfferExpiry = scheduleOfferExpiry(queryClient);
  const stopReminders = startPaidTimeReminders(queryClient, services);
  const stopRoutePrefetch = startRoutePrefetch({ api, queryClient }, services.location);
  const locationReporter = startLocationReporter({ services, api, queryClient, statusOutbox });
  registerForPushes(pushGateway, socket, token);
  // It runs while offline too, because it also sends a queued go-offline.
  backgroundTasks.startPeriodicTask().catch(crashReporter.reportError);
  syncCacheWithSocket({ api, queryClient }, socket);
  const stopEarningsPrefetch = startEarningsPrefetch({ api, queryClient }, socket);
  socket.on('connect', flushOutboxes);
  statusOutbox.requestFlush();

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
    reconnectSocket: connection.reconnect,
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
      stopWatchingAlerts();
      stopOfferExpiry();
      stopReminders();
      stopRoutePrefetch();
      stopEarningsPrefetch();
      connection.close();
      stopPersisting();
    },
  };
}
