import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { buildMessage } from '../support/chat.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { STREET } from '../support/factories.js';
import { backOffice, webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTicket, setTicketState } from '../support/tickets.js';

type Scenario = Awaited<ReturnType<typeof createTicket>>;

function replyAsWorker({ worker, ticket }: Scenario, message = buildMessage()) {
  return worker.client.post(`/api/tickets/${ticket.id}/messages`, message);
}

function replyAsAgent({ ticket }: Scenario, message = buildMessage()) {
  return backOffice.post(`/api/back-office/tickets/${ticket.id}/messages`, message);
}

function getTicketDetail({ worker, ticket }: Scenario) {
  return requireSuccess(worker.client.get(`/api/tickets/${ticket.id}`));
}

const AUTHORS = [
  ['worker', replyAsWorker],
  ['agent', replyAsAgent],
] as const;

it('returns the thread with the oldest message first', async () => {
  const scenario = await createTicket();
  await replyAsAgent(scenario, buildMessage('Is the power off?'));
  await replyAsWorker(scenario, buildMessage('Yes'));

  const { messages } = await getTicketDetail(scenario);

  expect(messages).toMatchObject([
    { author: 'agent', body: 'Is the power off?' },
    { author: 'worker', body: 'Yes' },
  ]);
});

it.each(AUTHORS)(
  'stores one %s reply for concurrent requests with one clientId',
  async (_author, sendReply) => {
    const scenario = await createTicket();
    const message = buildMessage();

    const responses = await runConcurrently(3, () => sendReply(scenario, message));

    expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 2 });
  },
);

it('rejects a reply of 2001 characters', async () => {
  const scenario = await createTicket();

  const response = await replyAsWorker(scenario, buildMessage('a'.repeat(2001)));

  expect(response.body.errors).toMatchObject([{ path: 'body' }]);
});

it("reopens a resolved ticket on the worker's reply", async () => {
  const scenario = await createTicket();
  await requireSuccess(setTicketState(scenario.ticket, 'resolved'));

  await replyAsWorker(scenario);

  expect(await getTicketDetail(scenario)).toMatchObject({ state: 'open' });
});

it("keeps a ticket in progress on the worker's reply", async () => {
  const scenario = await createTicket();
  await setTicketState(scenario.ticket, 'in_progress');

  await requireSuccess(replyAsWorker(scenario));

  expect(await getTicketDetail(scenario)).toMatchObject({ state: 'in_progress' });
});

it("keeps a ticket resolved on an agent's reply", async () => {
  const scenario = await createTicket();
  await setTicketState(scenario.ticket, 'resolved');

  await requireSuccess(replyAsAgent(scenario));

  expect(await getTicketDetail(scenario)).toMatchObject({ state: 'resolved' });
});

it('keeps a ticket resolved when the worker repeats an earlier reply', async () => {
  const scenario = await createTicket();
  const message = buildMessage();
  await replyAsWorker(scenario, message);
  await setTicketState(scenario.ticket, 'resolved');

  await requireSuccess(replyAsWorker(scenario, message));

  expect(await getTicketDetail(scenario)).toMatchObject({ state: 'resolved' });
});

it.each(AUTHORS)("rejects the %s's reply to a closed ticket", async (_author, sendReply) => {
  const scenario = await createTicket();
  await setTicketState(scenario.ticket, 'closed');

  const response = await sendReply(scenario);

  expect(response.body.code).toBe('ticket_closed');
});

it('returns the stored reply for a repeat after the ticket has closed', async () => {
  const scenario = await createTicket();
  const message = buildMessage();
  const storedMessage = await requireSuccess(replyAsWorker(scenario, message));
  await setTicketState(scenario.ticket, 'closed');

  const response = await replyAsWorker(scenario, message);

  expect(response.body).toEqual(storedMessage);
});

it('refuses to change the state of a closed ticket', async () => {
  const { ticket } = await createTicket();
  await setTicketState(ticket, 'closed');

  const response = await setTicketState(ticket, 'open');

  expect(response.body.code).toBe('ticket_closed');
});

it('returns the ticket when closing is repeated', async () => {
  const { ticket } = await createTicket();
  await setTicketState(ticket, 'closed');

  const response = await setTicketState(ticket, 'closed');

  expect(response.body).toEqual({ ...ticket, state: 'closed' });
});

it.each([
  ["an agent's reply", (scenario: Scenario) => replyAsAgent(scenario)],
  ['a state change', (scenario: Scenario) => setTicketState(scenario.ticket, 'resolved')],
])('emits ticket:update for %s', async (_change, changeTicket) => {
  const scenario = await createTicket();
  const { getEvents } = await connectSocket(scenario.worker.token);

  await changeTicket(scenario);

  await expect
    .poll(() => getEvents('ticket:update'))
    .toContainEqual({ ticketId: scenario.ticket.id });
});

it("posts ticket.updated with the worker's reply", async () => {
  const scenario = await createTicket();

  const message = await requireSuccess(replyAsWorker(scenario));

  await expect
    .poll(() => webhookReceiver.getEvents('ticket.updated'))
    .toContainEqual({ ...scenario.ticket, messages: [message] });
});

it("sends a push for an agent's reply, without its body", async () => {
  const scenario = await createTicket();

  const response = await replyAsAgent(scenario, buildMessage(`Leave ${STREET} now`));

  await expect
    .poll(() => webhookReceiver.getPushes(scenario.worker.id))
    .toEqual([
      {
        id: `ticket_reply:${response.body.id}`,
        type: 'ticket_reply',
        title: 'Support replied',
        body: 'Open your ticket to read the reply.',
        targetId: scenario.ticket.id,
      },
    ]);
});
