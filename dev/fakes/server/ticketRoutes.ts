import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import type { Ticket, TicketMessage } from '@/types/models';

import { buildTicket, getTimestamp } from './records';
import { getPage, getRecordById, type ServerState } from './serverState';

type TicketForm = Pick<Ticket, 'category' | 'description'> & {
  clientId: string;
  jobId?: string;
};

export function createTicketRoutes(state: ServerState): Hono {
  const ticketByClientId = new Map<string, Ticket>();

  return new Hono()
    .get('/tickets', (context) => {
      const activeTickets = state.tickets.filter((ticket) =>
        ['open', 'in_progress'].includes(ticket.state),
      );
      const listedTickets = state.tickets.map((ticket) => ({ ...ticket, messages: undefined }));
      return context.json({
        ...getPage(context, listedTickets),
        totalCount: state.tickets.length,
        activeCount: activeTickets.length,
      });
    })
    .post('/tickets', async (context) => {
      const form = await context.req.parseBody<TicketForm>();
      const storedTicket = ticketByClientId.get(form.clientId);
      if (storedTicket !== undefined) {
        return context.json(storedTicket, 200);
      }
      const { category, description, jobId = null } = form;
      const { photos = [] } = await context.req.parseBody({ all: true });
      const photoUrls = [photos].flat().map(() => `/api/photos/${randomUUID()}`);
      const ticket = buildTicket({ category, description, jobId, photoUrls });
      ticketByClientId.set(form.clientId, ticket);
      state.tickets.unshift(ticket);
      return context.json(ticket, 201);
    })
    .get('/tickets/:id', (context) => context.json(getRecordById(context, state.tickets)))
    .post('/tickets/:id/messages', async (context) => {
      const ticket = getRecordById(context, state.tickets);
      const reply = await context.req.json<Pick<TicketMessage, 'clientId' | 'body'>>();
      const storedMessage = ticket.messages.find(({ clientId }) => clientId === reply.clientId);
      if (storedMessage !== undefined) {
        return context.json(storedMessage, 200);
      }
      const message: TicketMessage = {
        ...reply,
        id: randomUUID(),
        ticketId: ticket.id,
        author: 'worker',
        createdAt: getTimestamp(),
      };
      ticket.messages.push(message);
      return context.json(message, 201);
    });
}
