import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, NotificationService } from '@/services/appServices';
import type { AlertPayload } from '@/types/alerts';

import { createEmitter } from './emitter';

interface FakeNotificationState {
  permission: NotificationPermission;
  shownAlerts: AlertPayload[];
}

interface ScheduledNotification {
  alert: AlertPayload;
  delaySeconds: number;
}

export interface FakeNotifications extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  setPermission(permission: NotificationPermission): void;
  /** Returns each alert shown with permission and not cancelled or tapped since, oldest first. */
  getShown(): AlertPayload[];
  getScheduled(): ScheduledNotification[];
  tapNotification(alert: AlertPayload): void;
  /** Sets the tap that launches the app. The next `onTap` listener receives it, once. */
  setLaunchTap(alert: AlertPayload): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapEmitter = createEmitter<AlertPayload>();
  const schedule = new Map<
    string,
    ScheduledNotification & { timer: ReturnType<typeof setTimeout> }
  >();
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'undetermined',
    shownAlerts: [],
  }));
  let launchAlert: AlertPayload | null = null;

  function showAlert(alert: AlertPayload): void {
    const { permission, shownAlerts } = store.getState();
    if (permission === 'granted') store.setState({ shownAlerts: [...shownAlerts, alert] });
  }

  function dismissAlert(alertId: string): void {
    store.setState(({ shownAlerts }) => ({
      shownAlerts: shownAlerts.filter((alert) => alert.id !== alertId),
    }));
  }

  function unscheduleAlert(alertId: string): void {
    clearTimeout(schedule.get(alertId)?.timer);
    schedule.delete(alertId);
  }

  return {
    store,
    setPermission: (permission) => store.setState({ permission }),
    getShown: () => store.getState().shownAlerts,
    getScheduled: () =>
      [...schedule.values()].map(({ alert, delaySeconds }) => ({ alert, delaySeconds })),
    tapNotification(alert) {
      dismissAlert(alert.id);
      tapEmitter.emit(alert);
    },
    setLaunchTap(alert) {
      launchAlert = alert;
    },

    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },
    showNotification: async (alert) => showAlert(alert),
    async scheduleNotification(alert, delaySeconds) {
      unscheduleAlert(alert.id);
      const timer = setTimeout(() => {
        schedule.delete(alert.id);
        showAlert(alert);
      }, delaySeconds * 1000);
      schedule.set(alert.id, { alert, delaySeconds, timer });
    },
    async cancelNotification(alertId) {
      unscheduleAlert(alertId);
      dismissAlert(alertId);
    },
    async cancelAllNotifications() {
      [...schedule.keys()].forEach(unscheduleAlert);
      store.setState({ shownAlerts: [] });
    },
    onTap(listener) {
      const alert = launchAlert;
      launchAlert = null;
      if (alert) listener(alert);
      return tapEmitter.subscribe(listener);
    },
  };
}
