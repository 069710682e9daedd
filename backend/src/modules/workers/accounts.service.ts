import { eq } from 'drizzle-orm';

import { createPage, getPageClauses, type Page, type PageQuery } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { authUsers } from '../auth/auth.model.js';
import { revokeSession } from '../auth/sessions.service.js';
import { workers } from './workers.model.js';
import { serializeWorker } from './workers.serializer.js';
import { assertWorkerNotBusy, getWorker, lockWorkerRow, updateWorker } from './workers.service.js';
import type { Worker } from './workers.validation.js';

/** The join omits deleted accounts. */
export async function listWorkers({ database }: Runtime, query: PageQuery): Promise<Page<Worker>> {
  const clauses = getPageClauses(workers.createdAt, workers.id, query);
  const accounts = await database
    .select({ worker: workers, authUser: authUsers })
    .from(workers)
    .innerJoin(authUsers, eq(authUsers.id, workers.authUserId))
    .where(clauses.where)
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  return createPage(accounts.map(serializeWorker), query, (worker) => worker.createdAt);
}

export function setSuspension(
  runtime: Runtime,
  workerId: string,
  isSuspended: boolean,
): Promise<Worker> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const worker = await lockWorkerRow(transaction, workerId);
    if (isSuspended) {
      assertWorkerNotBusy(worker);
      await revokeSession(unit, worker);
    }
    const status = isSuspended ? 'offline' : worker.status;
    await updateWorker(transaction, workerId, { isSuspended, status });
    return getWorker(transaction, workerId);
  });
}
