import { screen } from '@testing-library/react-native';

import { buildAgentReply, buildTicket } from '@/dev/fakes/server/records';
import { launchTestApp, pressControl, type TestPhone } from '@/dev/testing/testPhone';
import type { TicketDetail } from '@/types/models';

const REPLY = 'Switch off the main breaker.';

function buildAnsweredTicket(overrides: Partial<TicketDetail> = {}) {
  const ticket = buildTicket(overrides);
  return { ...ticket, messages: [buildAgentReply(ticket.id, { body: REPLY })] };
}

async function openTicketOffline(phone: TestPhone, ticket: TicketDetail) {
  phone.setSignal(false);
  await phone.launchApp();
  await pressControl('tab', 'Support');
  await pressControl('button', new RegExp(ticket.description));
}

it('shows a ticket offline although Support was never opened', async () => {
  const ticket = buildAnsweredTicket();
  const phone = await launchTestApp({ tickets: [ticket] });
  await phone.waitUntilStored(REPLY);

  await openTicketOffline(phone, ticket);

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

it('shows a ticket offline that ticket:update announced on another tab', async () => {
  const ticket = buildAnsweredTicket();
  const phone = await launchTestApp();
  phone.server.state.tickets.push(ticket);
  phone.server.io.emit('ticket:update', { ticketId: ticket.id });
  await phone.waitUntilStored(REPLY);

  await openTicketOffline(phone, ticket);

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

it('downloads a closed ticket once across launches', async () => {
  const ticket = buildAnsweredTicket({ state: 'closed' });
  const phone = await launchTestApp({ tickets: [ticket] });
  await phone.waitUntilStored(REPLY);

  await phone.launchApp();
  await phone.waitUntilSynchronized();

  expect(phone.server.getRequests(`GET /api/tickets/${ticket.id}`)).toHaveLength(1);
});
