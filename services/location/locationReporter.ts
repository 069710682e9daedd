import { createStore, type StoreApi } from 'zustand/vanilla';

import { unwrapResult } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { isAppInForeground } from '@/services/appState';
import type { Outbox } from '@/services/outbox/outbox';
import { applyChangesToWorker, type StatusChange } from '@/services/outbox/statusChanges';
import { watchQueryData, type QueryContext } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { getCachedWorker } from '@/services/queries/workerQueries';
import type { Coordinates } from '@/types/geo';

import { canReadPosition, refreshAccessLevel } from './locationAccess';
import { readPosition } from './readPosition';
import { LOCATION_TTL_MS, STALE_LOCATION_ALERT } from './staleLocationAlert';

const FOREGROUND_UPLOAD_INTERVAL_MS = 60_000;

interface UploadState {
  /** When the latest accepted upload was sent, on the device clock; 0 before the first. */
  uploadedAtMs: number;
  isUploading: boolean;
}

interface ReporterOptions extends QueryContext {
  services: AppServices;
  statusOutbox: Outbox<StatusChange>;
}

/** Keeps the backend's copy of the position fresh for as long as the worker is online or busy. */
export interface LocationReporter {
  store: StoreApi<UploadState>;
  /** False while the worker is offline, a queued go-offline included. */
  isTracking(): boolean;
  /** Uploads whatever the status, as going online requires. Rejects when the request fails. */
  uploadPosition(position: Coordinates): Promise<void>;
  /** While tracking, uploads the current position at once and restarts the background updates. */
  refreshTracking(): void;
  /** Leaves the system's background updates running, as ending the process would. */
  stop(): void;
}

export function startLocationReporter(options: ReporterOptions): LocationReporter {
  const { api, queryClient, statusOutbox } = options;
  const { location, backgroundTasks, notifications, crashReporter } = options.services;
  const store = createStore<UploadState>(() => ({
    uploadedAtMs: queryClient.getQueryData<number>(queryKeys.locationUploadedAt) ?? 0,
    isUploading: false,
  }));
  /** Undefined until the worker has loaded. */
  let isTracking: boolean | undefined;
  let isStaleAlertEnabled: boolean | undefined;
  let uploadTimer: ReturnType<typeof setInterval> | undefined;

  async function rescheduleStaleAlert(): Promise<void> {
    const remainingMs = store.getState().uploadedAtMs + LOCATION_TTL_MS - Date.now();
    // An alert that has fired stays until it is no longer true.
    if (isStaleAlertEnabled && remainingMs <= 0) {
      return;
    }
    await notifications.cancelNotification(STALE_LOCATION_ALERT.id);
    if (isStaleAlertEnabled && remainingMs > 0) {
      await notifications.scheduleNotification(STALE_LOCATION_ALERT, remainingMs / 1000);
    }
  }

  async function uploadPosition({ lat, lng }: Coordinates): Promise<void> {
    const uploadedAtMs = Date.now();
    await unwrapResult(api.PUT('/api/me/location', { body: { lat, lng } }));
    store.setState({ uploadedAtMs });
    // The cache is persisted, so the background throttle also holds across relaunches.
    queryClient.setQueryData(queryKeys.locationUploadedAt, uploadedAtMs);
    await rescheduleStaleAlert().catch(crashReporter.reportError);
  }

  async function uploadCurrentPosition(): Promise<void> {
    // iOS keeps timers running during background updates, which have their own interval.
    if (!isTracking || !isAppInForeground() || store.getState().isUploading) {
      return;
    }
    store.setState({ isUploading: true });
    try {
      const accessLevel = await refreshAccessLevel(location, queryClient);
      const position = canReadPosition(accessLevel) ? await readPosition(location) : null;
      if (position !== null && isTracking) {
        // The next interval retries a failure, and Home reports the position once it is stale.
        await Promise.allSettled([uploadPosition(position)]);
      }
    } finally {
      store.setState({ isUploading: false });
    }
  }

  function requestUpload(): void {
    uploadCurrentPosition().catch(crashReporter.reportError);
  }

  async function syncBackgroundUpdates(): Promise<void> {
    const accessLevel = await refreshAccessLevel(location, queryClient);
    if (isTracking === false) {
      await backgroundTasks.stopLocationUpdates();
    } else if (isTracking && accessLevel === 'background' && isAppInForeground()) {
      await backgroundTasks.startLocationUpdates();
    }
  }

  function setTracking(nextIsTracking: boolean): void {
    // Going online has just sent a position.
    const hasFreshUpload =
      isTracking === false &&
      Date.now() - store.getState().uploadedAtMs < FOREGROUND_UPLOAD_INTERVAL_MS;
    isTracking = nextIsTracking;
    clearInterval(uploadTimer);
    if (isTracking) {
      uploadTimer = setInterval(requestUpload, FOREGROUND_UPLOAD_INTERVAL_MS);
    }
    if (!hasFreshUpload) {
      requestUpload();
    }
    syncBackgroundUpdates().catch(crashReporter.reportError);
  }

  function applyWorkerState(): void {
    const worker = getCachedWorker(queryClient);
    if (worker === undefined) {
      return;
    }
    const { status } = applyChangesToWorker(worker, statusOutbox.store.getState().entries);
    const shouldTrack = status !== 'offline';
    if (shouldTrack !== isTracking) {
      setTracking(shouldTrack);
    }
    const shouldAlert = status === 'online' && worker.isAlertingEnabled;
    if (shouldAlert !== isStaleAlertEnabled) {
      isStaleAlertEnabled = shouldAlert;
      rescheduleStaleAlert().catch(crashReporter.reportError);
    }
  }

  const stopWatchingWorker = watchQueryData(queryClient, queryKeys.worker, applyWorkerState);
  const stopWatchingOutbox = statusOutbox.store.subscribe(applyWorkerState);
  applyWorkerState();

  return {
    store,
    uploadPosition,
    isTracking: () => isTracking === true,
    refreshTracking() {
      requestUpload();
      syncBackgroundUpdates().catch(crashReporter.reportError);
    },
    stop() {
      stopWatchingWorker();
      stopWatchingOutbox();
      clearInterval(uploadTimer);
      isTracking = undefined;
      isStaleAlertEnabled = undefined;
    },
  };
}
