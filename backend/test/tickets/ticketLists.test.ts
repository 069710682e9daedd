import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { createWorker } from '../support/factories.js';
import { backOffice } from '../support/server.js';
import { createTicket, setTicketState, submitTicket } from '../support/tickets.js';

async function createWorkerWithTickets(states: string[]) {
  const worker = await createWorker();
  for (const state of states) {
    const ticket = await requireSuccess(submitTicket(worker));
    await requireSuccess(setTicketState(ticket, state));
  }
  return worker;
}

it('lists the newest tickets first', async () => {
  const worker = await createWorkerWithTickets(['closed', 'resolved', 'open']);

  const response = await worker.client.get('/api/tickets?limit=2');

  expect(response.body.items).toMatchObject([{ state: 'open' }, { state: 'resolved' }]);
});

it('continues the list from the cursor', async () => {
  const worker = await createWorkerWithTickets(['closed', 'resolved', 'open']);
  const { nextCursor } = await requireSuccess(worker.client.get('/api/tickets?limit=2'));

  const response = await worker.client.get(`/api/tickets?cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ state: 'closed' }], nextCursor: null });
});

it('counts all tickets and the active ones, whatever the page size', async () => {
  const worker = await createWorkerWithTickets(['open', 'in_progress', 'resolved', 'closed']);

  const response = await worker.client.get('/api/tickets?limit=1');

  expect(response.body).toMatchObject({ totalCount: 4, activeCount: 2 });
});

it("neither lists nor counts another worker's tickets", async () => {
  await createTicket();
  const worker = await createWorker();

  const response = await worker.client.get('/api/tickets');

  expect(response.body).toEqual({ items: [], nextCursor: null, totalCount: 0, activeCount: 0 });
});

it("lists every worker's tickets for the back office", async () => {
  const { ticket: olderTicket } = await createTicket();
  const { ticket: newerTicket } = await createTicket();

  const response = await backOffice.get('/api/back-office/tickets?limit=2');

  expect(response.body.items).toEqual([newerTicket, olderTicket]);
});

it('filters the back-office list by state', async () => {
  const worker = await createWorkerWithTickets(['resolved', 'open']);

  const response = await backOffice.get('/api/back-office/tickets?state=resolved&limit=1');

  expect(response.body.items).toMatchObject([{ workerId: worker.id, state: 'resolved' }]);
});
