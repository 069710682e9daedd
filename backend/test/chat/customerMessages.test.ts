import { expect, it, onTestFinished } from 'vitest';

import { buildMessage, sendAsCustomer, sendAsWorker } from '../support/chat.js';
import { backdateRow } from '../support/database.js';
import {
  createAcceptedJob,
  createCompletedJob,
  createOfferedJob,
  STREET,
} from '../support/factories.js';
import { customer, startTestServer, webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

it("creates the customer's message once the job is accepted", async () => {
  const { job } = await createAcceptedJob();
  const message = buildMessage('Use the <b>side</b> door');

  const response = await sendAsCustomer(job, message);

  expect(response).toMatchObject({ status: 201, body: { ...message, author: 'customer' } });
});

it('returns the stored message for a repeated clientId', async () => {
  const { job } = await createAcceptedJob();
  const message = buildMessage();
  const firstResponse = await sendAsCustomer(job, message);

  const response = await sendAsCustomer(job, { ...message, body: 'Edited' });

  expect(response).toMatchObject({ status: 200, body: firstResponse.body });
});

it('scopes a clientId to its author', async () => {
  const { worker, job } = await createAcceptedJob();
  const { socket } = await connectSocket(worker.token);
  const message = buildMessage();
  await sendAsWorker(socket, job, message);

  const response = await sendAsCustomer(job, message);

  expect(response.status).toBe(201);
});

it('rejects a message before acceptance', async () => {
  const { job } = await createOfferedJob();

  const response = await sendAsCustomer(job);

  expect(response.body.code).toBe('chat_closed');
});

it('rejects a message right after cancellation', async () => {
  const { job } = await createAcceptedJob();
  await customer.post(`/api/customer/jobs/${job.id}/cancel`, { reason: 'Plans changed' });

  const response = await sendAsCustomer(job);

  expect(response.body.code).toBe('chat_closed');
});

it('accepts a message within 24 hours of completion', async () => {
  const { job } = await createCompletedJob();
  await backdateRow('jobs.ended_at', job.id, '23 hours 58 min');

  const response = await sendAsCustomer(job);

  expect(response.status).toBe(201);
});

it('rejects a message 24 hours after completion', async () => {
  const { job } = await createCompletedJob();
  await backdateRow('jobs.ended_at', job.id, '24 hours');

  const response = await sendAsCustomer(job);

  expect(response.body.code).toBe('chat_closed');
});

it('emits the message to the worker as chat:message', async () => {
  const { worker, job } = await createAcceptedJob();
  const { getEvents } = await connectSocket(worker.token);

  const response = await sendAsCustomer(job);

  await expect.poll(() => getEvents('chat:message')).toEqual([response.body]);
});

it('delivers an event over the 8 KB limit of NOTIFY to a socket on another server', async () => {
  const otherServer = await startTestServer();
  onTestFinished(() => otherServer.close());
  const { worker, job } = await createAcceptedJob();
  const { getEvents } = await connectSocket(worker.token, otherServer.url);
  const message = buildMessage('🔧'.repeat(2000));

  await sendAsCustomer(job, message);

  await expect.poll(() => getEvents('chat:message')).toMatchObject([message]);
});

it('sends a push without the message body', async () => {
  const { worker, job } = await createAcceptedJob();

  const response = await sendAsCustomer(job, buildMessage(`Come to ${STREET}`));

  await expect
    .poll(() => webhookReceiver.getPushes(worker.id))
    .toContainEqual({
      id: `chat_message:${response.body.id}`,
      type: 'chat_message',
      title: 'New message',
      body: 'Tessa sent you a message.',
      targetId: job.id,
    });
});
