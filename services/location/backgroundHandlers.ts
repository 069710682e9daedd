import type { BackgroundTaskHandlers, LocationService } from '@/services/appServices';
import { getCurrentJobQuery } from '@/services/queries/jobQueries';
import { getOfferListQuery } from '@/services/queries/offerQueries';
import type { SessionManager } from '@/services/session/sessionManager';
import type { WorkerSession } from '@/services/session/workerSession';
import type { Position } from '@/types/geo';

import { readPosition } from './readPosition';

const BACKGROUND_UPLOAD_INTERVAL_MS = 300_000;
const UPLOAD_RETRY_INTERVAL_MS = 45_000;

/** The absolute value keeps a clock that was set back from suspending the uploads. */
function getElapsedMs(sinceMs: number): number {
  return Math.abs(Date.now() - sinceMs);
}

/** No step's failure stops the next one, and the next run retries it. */
async function synchronizeInBackground(
  session: WorkerSession,
  position: Position | null,
): Promise<void> {
  const { queryClient, locationReporter, statusOutbox, chatOutbox } = session;
  const shouldUpload = position !== null && locationReporter.isTracking();
  await Promise.allSettled([
    shouldUpload ? locationReporter.uploadPosition(position) : undefined,
    statusOutbox.flush(),
    chatOutbox.flush(),
  ]);
  if (locationReporter.isTracking()) {
    // Storing these replies raises the alerts that a suspended socket missed.
    await Promise.all([
      queryClient.prefetchQuery({ ...getOfferListQuery(session), staleTime: 0 }),
      queryClient.prefetchQuery({ ...getCurrentJobQuery(session), staleTime: 0 }),
    ]);
    await session.alertPresenter.waitUntilIdle();
  }
}

/** The handlers restore the session themselves, because a headless launch mounts no screen. */
export function createBackgroundHandlers(
  location: LocationService,
  sessionManager: SessionManager,
): BackgroundTaskHandlers {
  let attemptedAtMs = 0;

  // iOS ignores timeInterval and delivers positions continuously, so uploads are throttled here.
  function isUploadDue({ locationReporter }: WorkerSession): boolean {
    return (
      locationReporter.isTracking() &&
      getElapsedMs(locationReporter.store.getState().uploadedAtMs) >=
        BACKGROUND_UPLOAD_INTERVAL_MS &&
      getElapsedMs(attemptedAtMs) >= UPLOAD_RETRY_INTERVAL_MS
    );
  }

  return {
    async onPosition(position) {
      const session = await sessionManager.restoreSession();
      if (session !== null && isUploadDue(session)) {
        attemptedAtMs = Date.now();
        await synchronizeInBackground(session, position);
      }
    },
    async onPeriodicRun() {
      const session = await sessionManager.restoreSession();
      if (session !== null) {
        const position = isUploadDue(session) ? await readPosition(location) : null;
        await synchronizeInBackground(session, position);
      }
    },
  };
}
