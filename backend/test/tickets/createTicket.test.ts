import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { countOutcomes, raceForWorkerLock, runConcurrently } from '../support/concurrency.js';
import { createAcceptedJob, createArrivedJob, createWorker } from '../support/factories.js';
import { submitWrongOtps } from '../support/jobActions.js';
import { webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createPhoto, createTicket, submitTicket } from '../support/tickets.js';

it('creates an open ticket', async () => {
  const worker = await createWorker();
  const fields = { category: 'payment', description: 'When is my next payout due?' };

  const response = await submitTicket(worker, fields);

  expect(response).toMatchObject({
    status: 201,
    body: { ...fields, workerId: worker.id, state: 'open', jobId: null, photoUrls: [] },
  });
});

it.each([
  ['5 characters', 'Water'],
  ['9 characters and padding', '   123456789   '],
  ['9 emoji', '💧'.repeat(9)],
  ['2001 characters', 'a'.repeat(2001)],
])('rejects a description of %s', async (_length, description) => {
  const worker = await createWorker();

  const response = await submitTicket(worker, { description });

  expect(response.body.errors).toEqual([
    { path: 'description', message: 'Must have 10 to 2000 characters' },
  ]);
});

it('counts a line break in the description as one character', async () => {
  const description = `${'a'.repeat(1000)}\n${'b'.repeat(999)}`;

  const { ticket } = await createTicket({ description });

  expect(ticket.description).toBe(description);
});

it('rejects an unknown category', async () => {
  const worker = await createWorker();

  const response = await submitTicket(worker, { category: 'billing' });

  expect(response.body.errors).toMatchObject([{ path: 'category' }]);
});

it('rejects a JSON body', async () => {
  const worker = await createWorker();

  const response = await worker.client.post('/api/tickets', { category: 'app' });

  expect(response.body.code).toBe('unsupported_media_type');
});

it("links a ticket to the worker's own job", async () => {
  const { worker, job } = await createAcceptedJob();

  const response = await submitTicket(worker, { jobId: job.id });

  expect(response.body.jobId).toBe(job.id);
});

it("answers not_found for another worker's jobId", async () => {
  const { job } = await createAcceptedJob();
  const otherWorker = await createWorker();

  const response = await submitTicket(otherWorker, { jobId: job.id });

  expect(response.body.code).toBe('not_found');
});

it('returns the stored ticket and photos for a repeated clientId', async () => {
  const fields = { clientId: randomUUID(), photos: [await createPhoto()] };
  const { worker, ticket } = await createTicket(fields);

  const response = await submitTicket(worker, fields);

  expect(response).toMatchObject({ status: 200, body: ticket });
});

it('creates one ticket for concurrent requests with one clientId', async () => {
  const worker = await createWorker();
  const clientId = randomUUID();

  const responses = await runConcurrently(4, () => submitTicket(worker, { clientId }));

  expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 3 });
});

it('scopes a clientId to its worker', async () => {
  const clientId = randomUUID();
  await createTicket({ clientId });
  const otherWorker = await createWorker();

  const response = await submitTicket(otherWorker, { clientId });

  expect(response.status).toBe(201);
});

it('rejects an upload that is in flight while the account is deleted', async () => {
  const worker = await createWorker();

  const response = await raceForWorkerLock(
    worker.id,
    () => worker.client.delete('/api/me'),
    () => submitTicket(worker),
  );

  expect(response.body.code).toBe('unauthorized');
});

it('emits ticket:update for a new ticket', async () => {
  const worker = await createWorker();
  const { getEvents } = await connectSocket(worker.token);

  const ticket = await requireSuccess(submitTicket(worker));

  await expect.poll(() => getEvents('ticket:update')).toEqual([{ ticketId: ticket.id }]);
});

it('posts ticket.updated for a new ticket', async () => {
  const { ticket } = await createTicket();

  await expect
    .poll(() => webhookReceiver.getEvents('ticket.updated'))
    .toContainEqual({ ...ticket, messages: [] });
});

it('posts ticket.updated for the ticket that a passcode lock opens', async () => {
  const scenario = await createArrivedJob();

  await submitWrongOtps(scenario, 'start', 5);

  await expect
    .poll(() => webhookReceiver.getEvents('ticket.updated'))
    .toContainEqual(expect.objectContaining({ jobId: scenario.job.id, category: 'site_issue' }));
});
