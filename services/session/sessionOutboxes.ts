import { buildRejectionAlert } from '@/services/alerts/alertPayloads';
import type { AlertPresenter } from '@/services/alerts/alertPresenter';
import type { SqlDatabase } from '@/services/appServices';
import { isAppInForeground } from '@/services/appState';
import { sendChatMessage, type PendingMessage } from '@/services/outbox/chatMessages';
import { openOutbox, type Outbox } from '@/services/outbox/outbox';
import { sendStatusChange, type StatusChange } from '@/services/outbox/statusChanges';
import { storeRefusedMessage } from '@/services/queries/messageQueries';
import type { QueryContext } from '@/services/queries/queryClient';
import type { WorkerSocket } from '@/services/realtime/workerSocket';

export interface OutboxObserver {
  onStatusChangeRejected(change: StatusChange, error: unknown): void;
  onMessageRejected(message: PendingMessage, error: unknown): void;
}

interface OutboxContext extends QueryContext {
  database: SqlDatabase;
  socket: WorkerSocket;
  alertPresenter: AlertPresenter;
  observer: OutboxObserver;
}

export function openStatusOutbox(context: OutboxContext): Promise<Outbox<StatusChange>> {
  const { database, queryClient, alertPresenter, observer } = context;
  return openOutbox<StatusChange>({
    queueName: 'status',
    database,
    sendEntry: (change) => sendStatusChange(context, change),
    onRejected(change, error) {
      void queryClient.invalidateQueries();
      observer.onStatusChangeRejected(change, error);
      // The observer's toast is not visible during a background flush.
      if (!isAppInForeground()) {
        alertPresenter.raiseAlert(buildRejectionAlert(change, error));
      }
    },
  });
}

/** A separate queue, so that a message that awaits a retry never blocks a status change. */
export function openChatOutbox(context: OutboxContext): Promise<Outbox<PendingMessage>> {
  const { database, queryClient, socket, observer } = context;
  return openOutbox<PendingMessage>({
    queueName: 'chat',
    database,
    sendEntry: (message) => sendChatMessage(socket, queryClient, message),
    onRejected(message, error) {
      storeRefusedMessage(queryClient, message);
      observer.onMessageRejected(message, error);
    },
  });
}
