import type { AppServices, SqlDatabase } from '@/services/appServices';
import { getCachedWorker, storeWorker } from '@/services/queries/workerQueries';
import {
  claimLocalData,
  clearLocalData,
  openLocalDatabase,
  setDataOwner,
} from '@/services/storage/localDatabase';
import { clearPersistedQueries } from '@/services/storage/queryPersistence';
import type { Session } from '@/types/models';

import { openWorkerSession, type SessionObserver, type WorkerSession } from './workerSession';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; hasExpired: boolean }
  | { status: 'signed_in'; session: WorkerSession };

export interface SessionManager {
  /** Returns the open session, first restoring it from the stored token if that has not happened. */
  restoreSession(): Promise<WorkerSession | null>;
  startSession(credentials: Session): Promise<void>;
  /** Signs out on this phone and erases its data. The caller tells the backend first. */
  endSession(): Promise<void>;
  /** Releases timers and sockets, and keeps the stored data, as ending the process would. */
  close(): void;
}

export function createSessionManager(
  services: AppServices,
  observer: SessionObserver,
  onStateChange: (state: SessionState) => void,
): SessionManager {
  const { tokenStore, crashReporter, backgroundTasks, notifications, pushGateway } = services;
  let database: SqlDatabase | undefined;
  let currentSession: WorkerSession | null = null;
  let restoration: Promise<void> | undefined;

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await openLocalDatabase(services);
    return database;
  }

  function closeSession(): void {
    currentSession?.close();
    currentSession = null;
  }

  /** Also removes what outlives the process: background tasks, pushes, notifications and files. */
  function setSignedOut({ hasExpired }: { hasExpired: boolean }): void {
    closeSession();
    pushGateway.unregister();
    Promise.all([
      backgroundTasks.stopLocationUpdates(),
      backgroundTasks.stopPeriodicTask(),
      notifications.cancelAllNotifications(),
      services.temporaryFiles.deleteAllFiles(),
    ]).catch(crashReporter.reportError);
    onStateChange({ status: 'signed_out', hasExpired });
  }

  /** The outbox is kept, and resumes if the same worker signs in next. */
  async function expireSession(token: string): Promise<void> {
    if (currentSession?.token !== token) {
      return;
    }
    const worker = getCachedWorker(currentSession.queryClient);
    setSignedOut({ hasExpired: true });
    // iOS keeps the token through a reinstall, so a restored session's data may have no owner yet.
    if (worker !== undefined) {
      await setDataOwner(await getDatabase(), worker.id);
    }
    await clearPersistedQueries(await getDatabase());
    await tokenStore.deleteToken();
  }

  async function openSession(token: string): Promise<WorkerSession> {
    currentSession = await openWorkerSession({
      services,
      database: await getDatabase(),
      token,
      observer,
      onUnauthorized: () => void expireSession(token).catch(crashReporter.reportError),
    });
    return currentSession;
  }

  async function restoreStoredSession(): Promise<void> {
    const token = await tokenStore.getToken();
    if (token === null) {
      // A kill during sign-out can delete the token and leave the cache.
      await clearPersistedQueries(await getDatabase());
      setSignedOut({ hasExpired: false });
    } else {
      onStateChange({ status: 'signed_in', session: await openSession(token) });
    }
  }

  return {
    async restoreSession() {
      restoration ??= restoreStoredSession().catch((error: unknown) => {
        // A locked keychain rejects the read. That is not a sign-out, so the next call retries.
        restoration = undefined;
        crashReporter.reportError(error);
        onStateChange({ status: 'restore_failed' });
      });
      await restoration;
      return currentSession;
    },
    async startSession({ token, worker }) {
      await claimLocalData(await getDatabase(), worker.id);
      await tokenStore.setToken(token);
      const session = await openSession(token);
      storeWorker(session.queryClient, worker);
      onStateChange({ status: 'signed_in', session });
    },
    async endSession() {
      setSignedOut({ hasExpired: false });
      await Promise.all([tokenStore.deleteToken(), getDatabase().then(clearLocalData)]);
    },
    close: closeSession,
  };
}
