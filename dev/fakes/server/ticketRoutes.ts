import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import type { Ticket, TicketMessage } from '@/types/models';

import { buildTicket, getTimestamp } from './records';
import { getPage, getRecordById, type ServerState } from './serverState';

export function createTicketRoutes(state: ServerState): Hono {
  return new Hono()
    .get('/tickets', (context) => {
      const activeTickets = state.tickets.filter((ticket) =>
        ['open', 'in_progress'].includes(ticket.state),
      );
      return context.json({
        ...getPage(context, state.tickets),
        totalCount: state.tickets.length,
        activeCount: activeTickets.length,
      });
    })
    .post('/tickets', async (context) => {
      const { category, description, jobId } = await context.req.parseBody<
        Pick<Ticket, 'category' | 'description'> & { jobId?: string }
      >();
      const ticket = buildTicket({ category, description, jobId: jobId ?? null });
      state.tickets.unshift(ticket);
      return context.json(ticket, 201);
    })
    .get('/tickets/:id', (context) => context.json(getRecordById(context, state.tickets)))
    .post('/tickets/:id/messages', async (context) => {
      const ticket = getRecordById(context, state.tickets);
      const message: TicketMessage = {
        ...(await context.req.json()),
        id: randomUUID(),
        ticketId: ticket.id,
        author: 'worker',
        createdAt: getTimestamp(),
      };
      ticket.messages.push(message);
      return context.json(message, 201);
    });
}
