import { and, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import { createPage, getPageClauses, type PageClauses } from '../../core/pagination.js';
import type { TicketAccess } from './tickets.access.js';
import { ticketMessages, ticketPhotos, tickets } from './tickets.model.js';
import { serializeTicket, serializeTicketMessage } from './tickets.serializer.js';
import type { Ticket, TicketDetail, TicketListQuery, TicketPage } from './tickets.validation.js';

const isTicketActive = inArray(tickets.state, ['open', 'in_progress']);

async function findTickets(
  executor: Executor,
  access: TicketAccess,
  clauses: PageClauses,
): Promise<Ticket[]> {
  const rows = await executor
    .select()
    .from(tickets)
    .where(and(access.filter, clauses.where))
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  const ticketIds = rows.map((row) => row.id);
  const photos = await executor
    .select({ id: ticketPhotos.id, ticketId: ticketPhotos.ticketId })
    .from(ticketPhotos)
    .where(inArray(ticketPhotos.ticketId, ticketIds))
    .orderBy(ticketPhotos.sortIndex);
  return rows.map((row) => {
    const photoIds = photos.filter((photo) => photo.ticketId === row.id).map((photo) => photo.id);
    return serializeTicket(row, photoIds, access);
  });
}

export async function listTickets(
  executor: Executor,
  access: TicketAccess,
  query: TicketListQuery,
): Promise<TicketPage> {
  const clauses = getPageClauses(tickets.createdAt, tickets.id, query);
  const stateFilter = query.state && eq(tickets.state, query.state);
  const items = await findTickets(executor, access, {
    ...clauses,
    where: and(stateFilter, clauses.where),
  });
  return {
    ...createPage(items, query, (ticket) => ticket.createdAt),
    totalCount: await executor.$count(tickets, access.filter),
    activeCount: await executor.$count(tickets, and(access.filter, isTicketActive)),
  };
}

export async function getTicket(
  executor: Executor,
  access: TicketAccess,
  ticketId: string,
): Promise<Ticket> {
  const [ticket] = await findTickets(executor, access, {
    where: eq(tickets.id, ticketId),
    orderBy: [],
    limit: 1,
  });
  if (ticket === undefined) {
    throw createNotFoundError('Ticket', ticketId);
  }
  return ticket;
}

export async function getTicketDetail(
  executor: Executor,
  access: TicketAccess,
  ticketId: string,
): Promise<TicketDetail> {
  const ticket = await getTicket(executor, access, ticketId);
  const messageRows = await executor
    .select()
    .from(ticketMessages)
    .where(eq(ticketMessages.ticketId, ticketId))
    .orderBy(ticketMessages.createdAt, ticketMessages.id);
  return { ...ticket, messages: messageRows.map(serializeTicketMessage) };
}

export async function getPhotoJpeg(
  executor: Executor,
  access: TicketAccess,
  photoId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const [photo] = await executor
    .select({ jpeg: ticketPhotos.jpeg })
    .from(ticketPhotos)
    .innerJoin(tickets, eq(tickets.id, ticketPhotos.ticketId))
    .where(and(eq(ticketPhotos.id, photoId), access.filter));
  if (photo === undefined) {
    throw createNotFoundError('Photo', photoId);
  }
  return new Uint8Array(photo.jpeg);
}
