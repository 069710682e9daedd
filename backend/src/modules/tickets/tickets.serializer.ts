import type { TicketAccess } from './tickets.access.js';
import type { TicketMessageRow, TicketRow } from './tickets.model.js';
import type { Ticket, TicketMessage } from './tickets.validation.js';

export function serializeTicket(
  ticket: TicketRow,
  photoIds: string[],
  access: TicketAccess,
): Ticket {
  const { id, workerId, jobId, category, description, state, createdAt } = ticket;
  const photoUrls = photoIds.map((photoId) => `${access.photoBasePath}/${photoId}`);
  return { id, workerId, jobId, category, description, photoUrls, state, createdAt };
}

export function serializeTicketMessage(message: TicketMessageRow): TicketMessage {
  const { id, ticketId, clientId, author, body, createdAt } = message;
  return { id, ticketId, clientId, author, body, createdAt };
}
