import { dismissToasts, showToast, type ToastContent } from '@/stores/toastStore';
import type { AlertPayload } from '@/types/alerts';

import { isAlertTargetVisible, openAlertTarget } from './navigation/alertNavigation';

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

export function showAlertToast(alert: AlertPayload): void {
  if (!isAlertTargetVisible(alert)) {
    showToast({
      ...STYLE_BY_ALERT_TYPE[alert.type],
      alert,
      title: alert.title,
      message: alert.body,
      onPress: () => openAlertTarget(alert),
    });
  }
}

export function dismissAlertToasts(isMatch: (alert: AlertPayload) => boolean = () => true): void {
  dismissToasts(({ alert }) => alert !== undefined && isMatch(alert));
}
