import { and, eq } from 'drizzle-orm';

import { getDatabaseTime } from '../../core/database.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { extensions } from './extensions.model.js';
import { serializeExtension } from './extensions.rules.js';

/** Call with the job locked, when it ends. */
export async function rejectPendingExtension(
  unit: UnitOfWork,
  jobId: string,
  workerId: string,
): Promise<void> {
  const [extension] = await unit.transaction
    .update(extensions)
    .set({ state: 'rejected' })
    .where(and(eq(extensions.jobId, jobId), eq(extensions.state, 'pending')))
    .returning();
  if (extension !== undefined) {
    const now = await getDatabaseTime(unit.transaction);
    unit.emitAfterCommit(workerId, 'extension:update', serializeExtension(extension, now));
  }
}
