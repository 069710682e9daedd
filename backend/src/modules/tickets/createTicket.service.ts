import { and, eq } from 'drizzle-orm';

import { getOnlyRow } from '../../core/database.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { getWorkerJob } from '../jobs/jobQueries.service.js';
import { lockSignedInWorkerRow } from '../workers/workers.service.js';
import { encodePhotos } from './photoEncoding.js';
import { publishTicket } from './ticketChanges.service.js';
import { getTicket } from './ticketQueries.service.js';
import { getWorkerAccess } from './tickets.access.js';
import { ticketPhotos, tickets } from './tickets.model.js';
import type { Ticket, TicketForm } from './tickets.validation.js';

export async function createTicket(
  runtime: Runtime,
  workerId: string,
  { clientId, category, description, jobId, photos = [] }: TicketForm,
): Promise<{ ticket: Ticket; isRepeat: boolean }> {
  const job = jobId === undefined ? undefined : await getWorkerJob(runtime, workerId, jobId);
  // Encoding is slow, so it runs before the transaction takes a connection.
  const jpegs = await encodePhotos(photos);

  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const access = getWorkerAccess(workerId);
    // The lock serializes repeats of one clientId.
    await lockSignedInWorkerRow(transaction, workerId);
    const [storedRow] = await transaction
      .select({ id: tickets.id })
      .from(tickets)
      .where(and(access.filter, eq(tickets.clientId, clientId)));
    if (storedRow !== undefined) {
      return { ticket: await getTicket(transaction, access, storedRow.id), isRepeat: true };
    }

    const row = getOnlyRow(
      await transaction
        .insert(tickets)
        .values({ workerId, clientId, category, description, jobId: job?.id })
        .returning(),
    );
    for (const [sortIndex, jpeg] of jpegs.entries()) {
      await transaction.insert(ticketPhotos).values({ ticketId: row.id, sortIndex, jpeg });
    }
    await publishTicket(unit, row);
    return { ticket: await getTicket(transaction, access, row.id), isRepeat: false };
  });
}
