import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { createNotFoundError, createValidationError, ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { hashToken } from '../../core/secrets.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { authUsers } from '../auth/auth.model.js';
import { isSessionValid, sessions } from '../auth/sessions.model.js';
import { serviceCategories } from '../categories/categories.model.js';
import { workers, type WorkerRow } from './workers.model.js';
import { isProfileComplete, serializeWorker } from './workers.serializer.js';
import type { ProfileUpdate, PushToken, StatusUpdate, Worker } from './workers.validation.js';

export async function getWorker(executor: Executor, workerId: string): Promise<Worker> {
  const [account] = await executor
    .select({ worker: workers, authUser: authUsers })
    .from(workers)
    .innerJoin(authUsers, eq(authUsers.id, workers.authUserId))
    .where(eq(workers.id, workerId));
  if (account === undefined) {
    throw createNotFoundError('Worker', workerId);
  }
  return serializeWorker(account);
}

export async function lockWorkerRow(transaction: Executor, workerId: string): Promise<WorkerRow> {
  const [worker] = await transaction
    .select()
    .from(workers)
    .where(eq(workers.id, workerId))
    .for('no key update');
  if (worker === undefined) {
    throw createNotFoundError('Worker', workerId);
  }
  return worker;
}

async function hasValidSession(
  executor: Executor,
  workerId: string,
  sessionToken?: string,
): Promise<boolean> {
  const tokenFilter =
    sessionToken === undefined ? undefined : eq(sessions.tokenHash, hashToken(sessionToken));
  const sessionFilter = and(eq(sessions.workerId, workerId), isSessionValid, tokenFilter);
  return (await executor.$count(sessions, sessionFilter)) > 0;
}

/**
 * Rejects a request whose session ended after its authentication, by sign-out, suspension or
 * deletion. Pass `sessionToken` where the request must not affect a newer session either.
 */
export async function lockSignedInWorkerRow(
  transaction: Executor,
  workerId: string,
  sessionToken?: string,
): Promise<WorkerRow> {
  const worker = await lockWorkerRow(transaction, workerId);
  if (!(await hasValidSession(transaction, workerId, sessionToken))) {
    throw new ProblemError('unauthorized', 'The session ended during the request');
  }
  return worker;
}

export async function updateWorker(
  executor: Executor,
  workerId: string,
  changes: Partial<WorkerRow>,
): Promise<void> {
  await executor.update(workers).set(changes).where(eq(workers.id, workerId));
}

export function assertWorkerNotBusy(worker: WorkerRow): void {
  if (worker.status === 'busy') {
    throw new ProblemError('worker_busy', `Worker ${worker.id} has an active job`);
  }
}

export async function updateProfile(
  runtime: Runtime,
  workerId: string,
  update: ProfileUpdate,
): Promise<Worker> {
  if (update.skills !== undefined) {
    const knownCount = await runtime.database.$count(
      serviceCategories,
      inArray(serviceCategories.id, update.skills),
    );
    if (knownCount < update.skills.length) {
      throw createValidationError('skills', 'Must hold only ids of existing categories');
    }
  }
  return runUnitOfWork(runtime, async ({ transaction }) => {
    await lockSignedInWorkerRow(transaction, workerId);
    if (Object.keys(update).length > 0) {
      await updateWorker(transaction, workerId, update);
    }
    return getWorker(transaction, workerId);
  });
}

export function updateStatus(
  runtime: Runtime,
  workerId: string,
  { status }: StatusUpdate,
): Promise<Worker> {
  return runUnitOfWork(runtime, async ({ transaction }) => {
    const worker = await lockSignedInWorkerRow(transaction, workerId);
    assertWorkerNotBusy(worker);
    if (status === 'online' && !isProfileComplete(worker)) {
      throw new ProblemError('profile_incomplete', 'Going online requires a name and a skill');
    }
    await updateWorker(transaction, workerId, { status });
    return getWorker(transaction, workerId);
  });
}

export async function updatePushToken(
  runtime: Runtime,
  workerId: string,
  { token, platform }: PushToken,
  sessionToken: string,
): Promise<void> {
  // The token names a phone. Its previous user's alerts must not reach the new one.
  // Outside the transaction, because locking two workers in either order can deadlock.
  await runtime.database
    .update(workers)
    .set({ pushToken: null, pushPlatform: null })
    .where(and(eq(workers.pushToken, token), ne(workers.id, workerId)));
  await runUnitOfWork(runtime, async ({ transaction }) => {
    await lockSignedInWorkerRow(transaction, workerId, sessionToken);
    await updateWorker(transaction, workerId, { pushToken: token, pushPlatform: platform });
  });
}

/** Ends `busy` when the worker's job ends: online if signed in, otherwise offline. */
export async function releaseWorker(transaction: Executor, workerId: string): Promise<WorkerRow> {
  const worker = await lockWorkerRow(transaction, workerId);
  const status = (await hasValidSession(transaction, workerId)) ? 'online' : 'offline';
  await updateWorker(transaction, workerId, { status });
  return { ...worker, status };
}
