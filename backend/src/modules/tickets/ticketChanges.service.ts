import { and, eq } from 'drizzle-orm';

import { getOnlyRow, type Executor } from '../../core/database.js';
import { createNotFoundError, ProblemError } from '../../core/errors.js';
import type { PushPayload } from '../../core/push.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import type { MessageInput } from '../chat/chat.validation.js';
import { enqueuePushes } from '../push/push.service.js';
import { getTicket, getTicketDetail } from './ticketQueries.service.js';
import { BACK_OFFICE_ACCESS, type TicketAccess } from './tickets.access.js';
import { ticketMessages, tickets, type TicketMessageRow, type TicketRow } from './tickets.model.js';
import { serializeTicketMessage } from './tickets.serializer.js';
import type { Ticket, TicketMessage } from './tickets.validation.js';

async function lockTicketRow(
  transaction: Executor,
  access: TicketAccess,
  ticketId: string,
): Promise<TicketRow> {
  const [ticket] = await transaction
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), access.filter))
    .for('no key update');
  if (ticket === undefined) {
    throw createNotFoundError('Ticket', ticketId);
  }
  return ticket;
}

function assertTicketNotClosed(ticket: TicketRow): void {
  if (ticket.state === 'closed') {
    throw new ProblemError('ticket_closed', `Ticket ${ticket.id} is closed and read-only`);
  }
}

// The push omits the reply, which is free text and may name the street.
function createReplyPush(message: TicketMessageRow): PushPayload {
  return {
    id: `ticket_reply:${message.id}`,
    type: 'ticket_reply',
    title: 'Support replied',
    body: 'Open your ticket to read the reply.',
    targetId: message.ticketId,
  };
}

/** Tells the worker's socket and the webhook receiver that the ticket was created or changed. */
export async function publishTicket(unit: UnitOfWork, { id, workerId }: TicketRow): Promise<void> {
  unit.emitAfterCommit(workerId, 'ticket:update', { ticketId: id });
  const detail = await getTicketDetail(unit.transaction, BACK_OFFICE_ACCESS, id);
  await enqueueWebhook(unit, 'ticket.updated', detail);
}

export function replyToTicket(
  runtime: Runtime,
  access: TicketAccess,
  ticketId: string,
  { clientId, body }: MessageInput,
): Promise<{ message: TicketMessage; isRepeat: boolean }> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const { author } = access;
    const ticket = await lockTicketRow(transaction, access, ticketId);
    const [storedRow] = await transaction
      .select()
      .from(ticketMessages)
      .where(
        and(
          eq(ticketMessages.ticketId, ticketId),
          eq(ticketMessages.author, author),
          eq(ticketMessages.clientId, clientId),
        ),
      );
    if (storedRow !== undefined) {
      return { message: serializeTicketMessage(storedRow), isRepeat: true };
    }
    assertTicketNotClosed(ticket);

    const row = getOnlyRow(
      await transaction
        .insert(ticketMessages)
        .values({ ticketId, clientId, author, body })
        .returning(),
    );
    if (author === 'worker' && ticket.state === 'resolved') {
      await transaction.update(tickets).set({ state: 'open' }).where(eq(tickets.id, ticketId));
    }
    if (author === 'agent') {
      await enqueuePushes(unit, [{ workerId: ticket.workerId, payload: createReplyPush(row) }]);
    }
    await publishTicket(unit, ticket);
    return { message: serializeTicketMessage(row), isRepeat: false };
  });
}

export function setTicketState(
  runtime: Runtime,
  ticketId: string,
  state: Ticket['state'],
): Promise<Ticket> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const ticket = await lockTicketRow(transaction, BACK_OFFICE_ACCESS, ticketId);
    if (ticket.state !== state) {
      assertTicketNotClosed(ticket);
      await transaction.update(tickets).set({ state }).where(eq(tickets.id, ticketId));
      await publishTicket(unit, ticket);
    }
    return getTicket(transaction, BACK_OFFICE_ACCESS, ticketId);
  });
}
