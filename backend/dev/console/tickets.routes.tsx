import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import type { Ticket, TicketDetail } from '../../src/modules/tickets/tickets.validation.js';
import { StateBadge, Table } from './components.js';
import type { ConsoleEnv } from './consoleEnv.js';
import { formatEnumValue, formatTime } from './format.js';
import { TicketPage } from './TicketPage.js';
import { getEmailByWorkerId } from './workerDirectory.js';

export const ticketRoutes = new Hono<ConsoleEnv>();

ticketRoutes.get('/tickets', async (context) => {
  const { backOffice } = context.env;
  const emailByWorkerId = await getEmailByWorkerId(backOffice);
  const tickets = await backOffice.listItems<Ticket>('/tickets');
  return context.render(
    <>
      <h1>Tickets</h1>
      <section>
        <Table
          headings={['Description', 'Category', 'Worker', 'Created', 'State']}
          rows={tickets.map((ticket) => [
            <a class="truncated" href={`/tickets/${ticket.id}`}>
              {ticket.description}
            </a>,
            formatEnumValue(ticket.category),
            emailByWorkerId.get(ticket.workerId),
            formatTime(ticket.createdAt),
            <StateBadge state={ticket.state} />,
          ])}
          emptyText="Create a ticket in the app's Support tab."
        />
      </section>
    </>,
  );
});

ticketRoutes.get('/tickets/:id', async (context) => {
  const { backOffice } = context.env;
  const ticket = await backOffice.getJson<TicketDetail>(`/tickets/${context.req.param('id')}`);
  const workerEmail = (await getEmailByWorkerId(backOffice)).get(ticket.workerId);
  return context.render(<TicketPage ticket={ticket} workerEmail={workerEmail} />);
});

ticketRoutes.post('/tickets/:id/messages', async (context) => {
  const ticketPath = `/tickets/${context.req.param('id')}`;
  const { body } = await context.req.parseBody();
  await context.env.backOffice.postJson(`${ticketPath}/messages`, { body, clientId: randomUUID() });
  return context.redirect(ticketPath, 303);
});

ticketRoutes.post('/tickets/:id/state', async (context) => {
  const ticketPath = `/tickets/${context.req.param('id')}`;
  await context.env.backOffice.sendRequest('PATCH', ticketPath, await context.req.parseBody());
  return context.redirect(ticketPath, 303);
});

// An <img> cannot send the API key, so the console relays the photo.
ticketRoutes.get('/photos/:id', async (context) => {
  const photoPath = `/photos/${context.req.param('id')}`;
  const response = await context.env.backOffice.sendRequest('GET', photoPath);
  return context.body(await response.arrayBuffer(), 200, { 'content-type': 'image/jpeg' });
});
