import { getErrorMessage } from '@/services/api/errorMessages';
import { getRejectionTitle } from '@/services/outbox/statusChanges';
import type { SessionObserver } from '@/services/session/workerSession';
import { setConnected, trackSlowRequest } from '@/stores/connectivityStore';
import { showToast } from '@/stores/toastStore';

import { dismissAlertToasts, showAlertToast } from './alertToasts';

function showRejection(title: string, error: unknown): void {
  showToast({ tone: 'warning', icon: 'warning', title, message: getErrorMessage(error) });
}

/** Connects the services, which import no store, to the stores that the screens read. */
export const sessionObserver: SessionObserver = {
  onReachability: setConnected,
  onSlowRequest: trackSlowRequest,
  onForegroundAlert: showAlertToast,
  onAlertWithdrawn: (alertId) => dismissAlertToasts(({ id }) => id === alertId),
  onStatusChangeRejected: (change, error) => showRejection(getRejectionTitle(change), error),
  onMessageRejected: (_message, error) => showRejection('Message not sent', error),
};
