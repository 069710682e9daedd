import { getErrorMessage } from '@/services/api/errorMessages';
import type { StatusChange } from '@/services/outbox/statusChanges';
import type { SessionObserver } from '@/services/session/workerSession';
import { setConnected, trackSlowRequest } from '@/stores/connectivityStore';
import { showToast } from '@/stores/toastStore';

const TITLE_BY_TRANSITION_STATE = {
  en_route: 'Couldn’t mark you en route',
  arrived: 'Couldn’t mark you as arrived',
  cancelled: 'Couldn’t cancel the job',
};

function getRejectionTitle(change: StatusChange): string {
  return change.type === 'go_offline'
    ? 'Couldn’t go offline'
    : TITLE_BY_TRANSITION_STATE[change.transition.state];
}

function showRejection(title: string, error: unknown): void {
  showToast({ tone: 'warning', icon: 'warning', title, message: getErrorMessage(error) });
}

/** Connects the services, which import no store, to the stores that the screens read. */
export const sessionObserver: SessionObserver = {
  onReachability: setConnected,
  onSlowRequest: trackSlowRequest,
  onStatusChangeRejected: (change, error) => showRejection(getRejectionTitle(change), error),
  onMessageRejected: (_message, error) => showRejection('Message not sent', error),
};
