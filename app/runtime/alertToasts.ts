import { isAlertTargetVisible, openAlertTarget } from '@/app/navigation/alertNavigation';
import { getCachedJob } from '@/services/queries/jobQueries';
import { useSessionStore } from '@/stores/sessionStore';
import { dismissToasts, showToast, type ToastContent } from '@/stores/toastStore';
import type { AlertPayload } from '@/types/alerts';

const MAX_REASON_LENGTH = 120;

const STYLE_BY_ALERT_TYPE: Record<AlertPayload['type'], Pick<ToastContent, 'tone' | 'icon'>> = {
  offer: { tone: 'success', icon: 'briefcase' },
  chat_message: { tone: 'primary', icon: 'chatbubble' },
  extension_decision: { tone: 'primary', icon: 'time' },
  paid_time_ending: { tone: 'warning', icon: 'time' },
  ticket_reply: { tone: 'primary', icon: 'help-buoy' },
  job_cancelled: { tone: 'danger', icon: 'close-circle' },
  job_updated: { tone: 'primary', icon: 'briefcase' },
  location_stale: { tone: 'warning', icon: 'location' },
};

/** An alert omits the reason, which may name the street, because a locked screen can show it. */
function getJobChangeReason({ type, targetId }: AlertPayload): string | null {
  const state = useSessionStore.getState();
  if (state.status !== 'signed_in' || (type !== 'job_cancelled' && type !== 'job_updated')) {
    return null;
  }
  const job = getCachedJob(state.session.queryClient, targetId);
  return (type === 'job_cancelled' ? job?.cancelReason : job?.backOfficeReason) ?? null;
}

function getToastMessage(alert: AlertPayload): string {
  const reason = getJobChangeReason(alert);
  if (reason === null) {
    return alert.body;
  }
  const excerpt = [...reason].slice(0, MAX_REASON_LENGTH).join('');
  return `${alert.body}\nReason: ${excerpt === reason ? reason : `${excerpt}…`}`;
}

export function showAlertToast(alert: AlertPayload): void {
  if (!isAlertTargetVisible(alert)) {
    showToast({
      ...STYLE_BY_ALERT_TYPE[alert.type],
      alert,
      title: alert.title,
      message: getToastMessage(alert),
      onPress: () => openAlertTarget(alert),
    });
  }
}

export function dismissAlertToasts(isMatch: (alert: AlertPayload) => boolean = () => true): void {
  dismissToasts(({ alert }) => alert !== undefined && isMatch(alert));
}
