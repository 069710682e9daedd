import type { QueryClient } from '@tanstack/react-query';

import type { AppServices, SqlDatabase } from '@/services/appServices';
import { isAppInForeground } from '@/services/appState';
import { playOfferHaptic } from '@/services/haptics';
import { areAlertsSilenced } from '@/services/queries/workerQueries';
import { markOfferAlertsWithdrawn, pruneAlertLog, recordAlert } from '@/services/storage/alertLog';
import type { AlertPayload } from '@/types/alerts';

/** With alerts switched off, these still appear in the app, without sound. */
const ALWAYS_SHOWN_TYPES: AlertPayload['type'][] = ['job_cancelled', 'job_updated'];

export interface AlertObserver {
  onForegroundAlert(alert: AlertPayload): void;
  onAlertWithdrawn(alertId: string): void;
}

interface PresenterOptions {
  services: AppServices;
  database: SqlDatabase;
  queryClient: QueryClient;
  observer: AlertObserver;
}

export interface AlertPresenter {
  /** Presents each `alert.id` once, also across relaunches. */
  raiseAlert(alert: AlertPayload): void;
  /** Raises `openAlerts` and withdraws every other offer alert. */
  setOfferAlerts(openAlerts: AlertPayload[]): void;
  /** A background task awaits this, because the system may suspend the app once the task ends. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

export function createAlertPresenter(options: PresenterOptions): AlertPresenter {
  const { database, queryClient, observer } = options;
  const { notifications, crashReporter } = options.services;
  let lastOperation = pruneAlertLog(database).catch(crashReporter.reportError);
  let isStopped = false;

  // Operations run in order, so that a withdrawal never runs before the alert that it withdraws.
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(() => (isStopped ? undefined : operation()))
      .catch(crashReporter.reportError);
  }

  async function presentAlert(alert: AlertPayload): Promise<void> {
    const isNew = await recordAlert(database, alert.id);
    const isSilenced = areAlertsSilenced(queryClient);
    if (!isNew || isStopped || (isSilenced && !ALWAYS_SHOWN_TYPES.includes(alert.type))) {
      return;
    }
    if (isAppInForeground()) {
      observer.onForegroundAlert(alert);
      if (alert.type === 'offer') {
        playOfferHaptic();
      }
    }
    if (!isSilenced) {
      await notifications.showNotification(alert);
    }
  }

  async function withdrawOfferAlerts(openAlertIds: string[]): Promise<void> {
    for (const alertId of await markOfferAlertsWithdrawn(database, openAlertIds)) {
      observer.onAlertWithdrawn(alertId);
      await notifications.cancelNotification(alertId);
    }
  }

  function raiseAlert(alert: AlertPayload): void {
    enqueueOperation(() => presentAlert(alert));
  }

  return {
    raiseAlert,
    setOfferAlerts(openAlerts) {
      openAlerts.forEach(raiseAlert);
      enqueueOperation(() => withdrawOfferAlerts(openAlerts.map(({ id }) => id)));
    },
    waitUntilIdle: () => lastOperation,
    stop() {
      isStopped = true;
    },
  };
}
