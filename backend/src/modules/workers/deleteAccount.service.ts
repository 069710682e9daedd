import { and, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { authUsers, signInCodes } from '../auth/auth.model.js';
import { revokeSession } from '../auth/sessions.service.js';
import { availabilitySlots } from '../availability/availability.model.js';
import { messages } from '../chat/chat.model.js';
import { jobs } from '../jobs/jobs.model.js';
import { payouts } from '../payouts/payouts.model.js';
import { ticketMessages, ticketPhotos, tickets } from '../tickets/tickets.model.js';
import type { WorkerRow } from './workers.model.js';
import {
  assertWorkerNotBusy,
  getWorker,
  lockSignedInWorkerRow,
  updateWorker,
} from './workers.service.js';

const ERASED_PROFILE: Partial<WorkerRow> = {
  name: '',
  skills: [],
  status: 'offline',
  lastLat: null,
  lastLng: null,
  lastSeenAt: null,
};

async function assertNoPendingPayout(transaction: Executor, workerId: string): Promise<void> {
  const pendingCount = await transaction.$count(
    payouts,
    and(eq(payouts.workerId, workerId), eq(payouts.state, 'pending')),
  );
  if (pendingCount > 0) {
    throw new ProblemError('payout_pending', `Worker ${workerId} has a pending payout`);
  }
}

async function deleteTickets(transaction: Executor, workerId: string): Promise<void> {
  // Locked, so that an agent's reply cannot arrive between the deletions.
  const ticketRows = await transaction
    .select({ id: tickets.id })
    .from(tickets)
    .where(eq(tickets.workerId, workerId))
    .for('update');
  const ticketIds = ticketRows.map((ticket) => ticket.id);
  await transaction.delete(ticketPhotos).where(inArray(ticketPhotos.ticketId, ticketIds));
  await transaction.delete(ticketMessages).where(inArray(ticketMessages.ticketId, ticketIds));
  await transaction.delete(tickets).where(inArray(tickets.id, ticketIds));
}

async function deleteChatMessages(transaction: Executor, workerId: string): Promise<void> {
  const jobIds = transaction.select({ id: jobs.id }).from(jobs).where(eq(jobs.workerId, workerId));
  await transaction
    .delete(messages)
    .where(and(inArray(messages.jobId, jobIds), eq(messages.author, 'worker')));
}

/** Erases personal data. Jobs, invoices and payouts stay, linked to an anonymous worker row. */
export function deleteAccount(runtime: Runtime, workerId: string): Promise<void> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const { authUserId, email } = await getWorker(transaction, workerId);
    // Sign-in locks the auth user before the worker. The opposite order would deadlock with it.
    await transaction.select().from(authUsers).where(eq(authUsers.id, authUserId)).for('update');
    const worker = await lockSignedInWorkerRow(transaction, workerId);
    assertWorkerNotBusy(worker);
    await assertNoPendingPayout(transaction, workerId);

    await revokeSession(unit, worker);
    await updateWorker(transaction, workerId, ERASED_PROFILE);
    await transaction.delete(authUsers).where(eq(authUsers.id, authUserId));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.delete(availabilitySlots).where(eq(availabilitySlots.workerId, workerId));
    await deleteTickets(transaction, workerId);
    await deleteChatMessages(transaction, workerId);
  });
}
