import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAgentReply, buildJob, buildTicket } from '@/dev/fakes/server/records';
import { dropNextReply } from '@/dev/testing/replyInterception';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';
import { sendText } from '@/dev/testing/threadScreens';
import type { ApiSchemas, TicketDetail } from '@/types/models';

const COMPOSER_LABEL = 'Reply to support';
const OFFLINE_MESSAGE = 'Connection needed to send a reply';

async function launchOnSupport(tickets: TicketDetail[], jobs: ApiSchemas['Job'][] = []) {
  const phone = await launchTestApp({ tickets, jobs });
  await pressControl('tab', 'Support');
  return phone;
}

async function launchOnTicket(ticket: TicketDetail, jobs: ApiSchemas['Job'][] = []) {
  const phone = await launchOnSupport([ticket], jobs);
  await pressControl('button', new RegExp(ticket.description));
  await screen.findByText(/^No replies/);
  await phone.waitUntilSynchronized();
  return phone;
}

describe('ticket list', () => {
  it('says when there are no tickets', async () => {
    await launchOnSupport([]);

    expect(await screen.findByText('No tickets')).toBeOnTheScreen();
  });

  it('counts all tickets and the active ones', async () => {
    await launchOnSupport([buildTicket(), buildTicket({ state: 'closed' })]);

    expect(await screen.findByText('2 tickets · 1 active')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const { server } = await launchOnSupport(Array.from({ length: 51 }, () => buildTicket()));

    fireEvent(await screen.findByRole('button', { name: 'Show more' }), 'endReached');

    await waitFor(() => expect(server.getRequests('GET /api/tickets')).toHaveLength(2));
  });

  it('shows cached tickets after a restart without a connection', async () => {
    const ticket = buildTicket();
    const phone = await launchOnSupport([ticket]);
    await screen.findByText(ticket.description);
    phone.setSignal(false);

    await phone.launchApp();
    await pressControl('tab', 'Support');

    expect(await screen.findByText(ticket.description)).toBeOnTheScreen();
  });
});

describe('ticket', () => {
  it('names the linked job', async () => {
    const job = buildJob({ state: 'completed' });

    await launchOnTicket(buildTicket({ jobId: job.id }), [job]);

    expect(await screen.findByRole('button', { name: /Electrical · Lawnton/ })).toBeOnTheScreen();
  });

  it('loads a photo with the session token and without a disk cache', async () => {
    const { server } = await launchOnTicket(buildTicket({ photoUrls: ['/api/photos/1'] }));

    expect(screen.getByLabelText('Ticket photo').props).toMatchObject({
      source: [
        {
          uri: `${server.url}/api/photos/1`,
          headers: { Authorization: `Bearer ${server.state.token}` },
        },
      ],
      cachePolicy: 'memory',
    });
  });

  it('enlarges a tapped photo', async () => {
    await launchOnTicket(buildTicket({ photoUrls: ['/api/photos/1', '/api/photos/2'] }));

    await pressControl('button', 'Enlarge photo 2');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('shows an agent reply when ticket:update arrives', async () => {
    const ticket = buildTicket();
    const { server } = await launchOnTicket(ticket);

    ticket.messages.push(buildAgentReply(ticket.id, { body: 'On it' }));
    server.io.emit('ticket:update', { ticketId: ticket.id });

    expect(await screen.findByLabelText(/^Support: On it/)).toBeOnTheScreen();
  });

  it('says that a reply reopens a resolved ticket', async () => {
    await launchOnTicket(buildTicket({ state: 'resolved' }));

    expect(screen.getByText('This ticket is resolved. A reply reopens it.')).toBeOnTheScreen();
  });

  it('replaces the composer of a closed ticket with a notice', async () => {
    await launchOnTicket(buildTicket({ state: 'closed' }));

    expect(screen.getByText('This ticket is closed')).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  });
});

describe('replying', () => {
  it('keeps the text of a reply that is refused without a connection', async () => {
    const phone = await launchOnTicket(buildTicket());
    phone.setSignal(false);

    await sendText(COMPOSER_LABEL, 'Still leaking');
    await screen.findByText(OFFLINE_MESSAGE);

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Still leaking');
  });

  it('stores one reply when a send is repeated after a lost response', async () => {
    const ticket = buildTicket();
    await launchOnTicket(ticket);
    dropNextReply(`POST /api/tickets/${ticket.id}/messages`);
    await sendText(COMPOSER_LABEL, 'Still leaking');
    await screen.findByText(OFFLINE_MESSAGE);

    await pressControl('button', 'Send');
    await waitFor(() => expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(''));

    expect(ticket.messages).toHaveLength(1);
  });

  it('delivers text that was edited after a lost response', async () => {
    const ticket = buildTicket();
    await launchOnTicket(ticket);
    dropNextReply(`POST /api/tickets/${ticket.id}/messages`);
    await sendText(COMPOSER_LABEL, 'Still leaking');
    await screen.findByText(OFFLINE_MESSAGE);

    await sendText(COMPOSER_LABEL, 'It has stopped');

    expect(await screen.findByLabelText(/^You: It has stopped/)).toBeOnTheScreen();
  });

  it('keeps text that is typed during a send', async () => {
    await launchOnTicket(buildTicket());
    await sendText(COMPOSER_LABEL, 'Still leaking.');

    fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'Still leaking. Also');

    expect(await screen.findByDisplayValue('Also')).toBeOnTheScreen();
  });

  it('shows a reply as not sent when the ticket closed first', async () => {
    const ticket = buildTicket();
    const { server } = await launchOnTicket(ticket);
    ticket.state = 'closed';
    server.overrideRoute(`POST /api/tickets/${ticket.id}/messages`, {
      status: 409,
      code: 'ticket_closed',
    });

    await sendText(COMPOSER_LABEL, 'Still leaking');

    expect(await screen.findByLabelText('You: Still leaking, Not sent')).toBeOnTheScreen();
  });
});
