import { randomBytes } from 'node:crypto';

import DataLoader from 'dataloader';
import { and, eq, not, sql } from 'drizzle-orm';

import {
  databaseTime,
  definePreparedQuery,
  getOnlyRow,
  type Database,
  type Executor,
} from '../../core/database.js';
import { ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { hashToken } from '../../core/secrets.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { workers, type WorkerRow } from '../workers/workers.model.js';
import {
  getWorker,
  lockSignedInWorkerRow,
  lockWorkerRow,
  updateWorker,
} from '../workers/workers.service.js';
import { authUsers } from './auth.model.js';
import type { Session } from './auth.validation.js';
import { isSessionValid, sessions } from './sessions.model.js';

const SESSION_TTL_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

/** The requests of one event loop iteration share a query. Nothing is cached. */
const getWorkerIdLoader = definePreparedQuery((database) => {
  const hasTokenHash = sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`;
  const query = database
    .select({ tokenHash: sessions.tokenHash, workerId: sessions.workerId })
    .from(sessions)
    .where(and(hasTokenHash, isSessionValid))
    .prepare('find_sessions');
  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await query.execute({ tokenHashes });
      const workerIdByTokenHash = new Map(rows.map((row) => [row.tokenHash, row.workerId]));
      return tokenHashes.map((tokenHash) => workerIdByTokenHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

export function findWorkerIdByToken(
  database: Database,
  token: string,
): Promise<string | undefined> {
  return getWorkerIdLoader(database).load(hashToken(token));
}

async function findOrCreateWorkerId(transaction: Executor, email: string): Promise<string> {
  // The no-op updates make RETURNING yield the existing row on a conflict.
  const { authUserId } = getOnlyRow(
    await transaction
      .insert(authUsers)
      .values({ email })
      .onConflictDoUpdate({ target: authUsers.email, set: { createdAt: authUsers.createdAt } })
      .returning({ authUserId: authUsers.id }),
  );
  const { workerId } = getOnlyRow(
    await transaction
      .insert(workers)
      .values({ authUserId })
      .onConflictDoUpdate({ target: workers.authUserId, set: { createdAt: workers.createdAt } })
      .returning({ workerId: workers.id }),
  );
  return workerId;
}

/** Ends the locked worker's session, with its sockets and its push token. */
export async function revokeSession(unit: UnitOfWork, worker: WorkerRow): Promise<void> {
  const [session] = await unit.transaction
    .delete(sessions)
    .where(eq(sessions.workerId, worker.id))
    .returning();
  await updateWorker(unit.transaction, worker.id, { pushToken: null, pushPlatform: null });
  if (session !== undefined) {
    unit.disconnectAfterCommit(session.tokenHash);
  }
}

/** Signs in the owner of a verified `email`, creating the worker on first use. */
export function createSession(runtime: Runtime, email: string): Promise<Session> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const worker = await lockWorkerRow(transaction, await findOrCreateWorkerId(transaction, email));
    if (worker.isSuspended) {
      throw new ProblemError('account_suspended', `Worker ${worker.id} is suspended`);
    }
    await revokeSession(unit, worker);

    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction.insert(sessions).values({
      workerId: worker.id,
      tokenHash: hashToken(token),
      expiresAt: sql`${databaseTime} + make_interval(days => ${SESSION_TTL_DAYS})`,
    });
    return { token, worker: await getWorker(transaction, worker.id) };
  });
}

/** A busy worker stays busy, and goes offline when the job ends. */
async function signOutLockedWorker(unit: UnitOfWork, worker: WorkerRow): Promise<void> {
  await revokeSession(unit, worker);
  if (worker.status === 'online') {
    await updateWorker(unit.transaction, worker.id, { status: 'offline' });
  }
}

export function signOutWorker(
  runtime: Runtime,
  workerId: string,
  sessionToken: string,
): Promise<void> {
  return runUnitOfWork(runtime, async (unit) => {
    const worker = await lockSignedInWorkerRow(unit.transaction, workerId, sessionToken);
    await signOutLockedWorker(unit, worker);
  });
}

/** Requests check the expiry themselves. This ends the socket, push token and online status. */
export async function signOutExpiredSessions(runtime: Runtime): Promise<void> {
  const expiredSessions = await runtime.database.select().from(sessions).where(not(isSessionValid));
  for (const { workerId, tokenHash } of expiredSessions) {
    await runUnitOfWork(runtime, async (unit) => {
      const worker = await lockWorkerRow(unit.transaction, workerId);
      // The worker may have signed in again since the select.
      if ((await unit.transaction.$count(sessions, eq(sessions.tokenHash, tokenHash))) > 0) {
        await signOutLockedWorker(unit, worker);
      }
    });
  }
}
