import type { BackgroundTaskHandlers, LocationService } from '@/services/appServices';
import { getCachedCurrentJob, getCurrentJobQuery } from '@/services/queries/jobQueries';
import { getThreadQuery } from '@/services/queries/messageQueries';
import { getOfferListQuery } from '@/services/queries/offerQueries';
import type { SessionManager } from '@/services/session/sessionManager';
import type { WorkerSession } from '@/services/session/workerSession';
import type { Position } from '@/types/geo';

import { readPosition } from './readPosition';

const BACKGROUND_UPLOAD_INTERVAL_MS = 300_000;
/** Shorter than Android's 60 s between positions, so that each of those can retry. */
const RETRY_INTERVAL_MS = 45_000;

/** The absolute value keeps a clock that was set back from suspending the uploads. */
function getElapsedMs(sinceMs: number): number {
  return Math.abs(Date.now() - sinceMs);
}

/** Android runs timers only during a task, so the socket and the outboxes cannot retry on their own. */
async function reconnectAndFlush(session: WorkerSession): Promise<void> {
  await Promise.allSettled([
    session.statusOutbox.flush(),
    session.ensureSocketConnection().then(session.chatOutbox.flush),
  ]);
}

/** Storing these replies raises the alerts that a suspended socket missed. */
async function raiseMissedAlerts(session: WorkerSession): Promise<void> {
  const { queryClient, alertPresenter } = session;
  await Promise.all([
    queryClient.prefetchQuery({ ...getOfferListQuery(session), staleTime: 0 }),
    queryClient.prefetchQuery({ ...getCurrentJobQuery(session), staleTime: 0 }),
  ]);
  const job = getCachedCurrentJob(queryClient);
  if (job !== null && job.unreadMessageCount > 0) {
    // Joins the request that a message's alert waits for, so that the task does not end first.
    await queryClient.prefetchInfiniteQuery(getThreadQuery(session, job.id));
  }
  await alertPresenter.waitUntilIdle();
}

/** No step's failure stops the next one, and the next run retries it. */
async function synchronizeInBackground(
  session: WorkerSession,
  position: Position | null,
): Promise<void> {
  const { locationReporter } = session;
  const shouldUpload = position !== null && locationReporter.isTracking();
  await Promise.allSettled([
    shouldUpload ? locationReporter.uploadPosition(position) : undefined,
    reconnectAndFlush(session),
  ]);
  if (locationReporter.isTracking()) {
    await raiseMissedAlerts(session);
  }
}

/** The handlers restore the session themselves, because a headless launch mounts no screen. */
export function createBackgroundHandlers(
  location: LocationService,
  sessionManager: SessionManager,
): BackgroundTaskHandlers {
  let uploadAttemptedAtMs = 0;
  let flushedAtMs = 0;

  // iOS ignores timeInterval and delivers positions continuously, so uploads are throttled here.
  function isUploadDue({ locationReporter }: WorkerSession): boolean {
    return (
      locationReporter.isTracking() &&
      getElapsedMs(locationReporter.store.getState().uploadedAtMs) >=
        BACKGROUND_UPLOAD_INTERVAL_MS &&
      getElapsedMs(uploadAttemptedAtMs) >= RETRY_INTERVAL_MS
    );
  }

  return {
    async onPosition(position) {
      const session = await sessionManager.restoreSession();
      if (session === null) {
        return;
      }
      if (isUploadDue(session)) {
        uploadAttemptedAtMs = Date.now();
        await synchronizeInBackground(session, position);
      } else if (getElapsedMs(flushedAtMs) >= RETRY_INTERVAL_MS) {
        flushedAtMs = Date.now();
        await reconnectAndFlush(session);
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
