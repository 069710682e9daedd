import { expect, it } from 'vitest';

import { sendWorkerMessage } from '../../src/modules/chat/chat.service.js';
import { buildMessage, sendAsCustomer, sendAsWorker } from '../support/chat.js';
import { raceForWorkerLock, runConcurrently } from '../support/concurrency.js';
import { backdateRow, queryRows } from '../support/database.js';
import { createAcceptedJob, createCompletedJob } from '../support/factories.js';
import { customer, server, webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

async function connectToChat(createJob = createAcceptedJob) {
  const { worker, job } = await createJob();
  return { worker, job, ...(await connectSocket(worker.token)) };
}

async function sendFourTimes() {
  const chat = await connectToChat();
  const message = buildMessage();
  const acknowledgements = await runConcurrently(4, () =>
    sendAsWorker(chat.socket, chat.job, message),
  );
  return { ...chat, acknowledgements };
}

it('acknowledges a send with the stored, trimmed message', async () => {
  const { socket, job } = await connectToChat();
  const message = buildMessage('  On my way\n');

  const acknowledgement = await sendAsWorker(socket, job, message);

  expect(acknowledgement.message).toEqual({
    id: expect.any(String),
    jobId: job.id,
    clientId: message.clientId,
    author: 'worker',
    body: 'On my way',
    createdAt: expect.any(String),
  });
});

it('stores one row for four sends with one clientId', async () => {
  const { job } = await sendFourTimes();

  const rows = await queryRows('select id from messages where job_id = $1', [job.id]);

  expect(rows).toHaveLength(1);
});

it('acknowledges four sends with one clientId with the same message', async () => {
  const { worker, job, acknowledgements } = await sendFourTimes();

  const response = await worker.client.get(`/api/jobs/${job.id}/messages`);

  expect(acknowledgements).toEqual(Array(4).fill({ message: response.body.items[0] }));
});

it('emits one chat:message for four sends with one clientId', async () => {
  const { job, getEvents } = await sendFourTimes();

  // Events arrive in order, so a duplicate would precede the event of this message.
  await sendAsCustomer(job);

  await expect
    .poll(() => getEvents('chat:message'))
    .toMatchObject([{ author: 'worker' }, { author: 'customer' }]);
});

it("posts message.created with the thread's externalConversationId", async () => {
  const { socket, job } = await connectToChat();
  const [thread] = await queryRows('select * from chat_threads where job_id = $1', [job.id]);

  const { message } = await sendAsWorker(socket, job);

  await expect
    .poll(() => webhookReceiver.getEvents('message.created'))
    .toContainEqual({ ...message, externalConversationId: thread.external_conversation_id });
});

it('rejects a send 24 hours after completion', async () => {
  const { socket, job } = await connectToChat(createCompletedJob);
  await backdateRow('jobs.ended_at', job.id, '24 hours');

  const acknowledgement = await sendAsWorker(socket, job);

  expect(acknowledgement).toEqual({ error: { code: 'chat_closed' } });
});

it('acknowledges a repeat with the stored message after the thread has closed', async () => {
  const { socket, job } = await connectToChat();
  const message = buildMessage();
  const { message: storedMessage } = await sendAsWorker(socket, job, message);
  await customer.post(`/api/customer/jobs/${job.id}/cancel`, { reason: 'Plans changed' });

  const acknowledgement = await sendAsWorker(socket, job, message);

  expect(acknowledgement).toEqual({ message: storedMessage });
});

it("answers not_found for another worker's job", async () => {
  const { socket } = await connectToChat();
  const { job: otherJob } = await createAcceptedJob();

  const acknowledgement = await sendAsWorker(socket, otherJob);

  expect(acknowledgement).toEqual({ error: { code: 'not_found' } });
});

it.each([
  ['only whitespace', ' \n '],
  ['2001 characters', 'a'.repeat(2001)],
  ['a NUL character', 'a\0b'],
])('rejects a body with %s', async (_description, body) => {
  const { socket, job } = await connectToChat();

  const acknowledgement = await sendAsWorker(socket, job, buildMessage(body));

  expect(acknowledgement).toEqual({ error: { code: 'validation_failed' } });
});

it.each([
  ['no payload', []],
  ['null', [null]],
  ['a string', ['On my way']],
  ['malformed ids', [{ jobId: 1, clientId: 'abc', body: 'On my way' }]],
  ['several arguments', ['job', 'client', 'On my way']],
])('acknowledges a send of %s with validation_failed', async (_description, eventArguments) => {
  const { socket } = await connectToChat();

  const acknowledgement = await socket.emitWithAck('chat:send', ...eventArguments);

  expect(acknowledgement).toEqual({ error: { code: 'validation_failed' } });
});

it('delivers a send that has no acknowledgement callback', async () => {
  const { socket, job, getEvents } = await connectToChat();
  const message = buildMessage();

  socket.emit('chat:send', { jobId: job.id, ...message });

  await expect.poll(() => getEvents('chat:message')).toMatchObject([message]);
});

it('keeps serving a socket after a send with neither payload nor callback', async () => {
  const { socket, job } = await connectToChat();
  socket.emit('chat:send');

  const acknowledgement = await sendAsWorker(socket, job);

  expect(acknowledgement).toHaveProperty('message');
});

it("rejects a send over the worker's rate limit", async () => {
  const { worker, socket, job } = await connectToChat();
  await server.runtime.workerRateLimiter.penalty(worker.id, 600);

  const acknowledgement = await sendAsWorker(socket, job);

  expect(acknowledgement).toEqual({ error: { code: 'rate_limited' } });
});

it.each([
  ['has expired', `update sessions set expires_at = now() - interval '1 s' where worker_id = $1`],
  ['was revoked', 'delete from sessions where worker_id = $1'],
])('rejects a send on a connected socket whose session %s', async (_condition, statement) => {
  const { worker, socket, job } = await connectToChat();
  await sendAsWorker(socket, job);
  await queryRows(statement, [worker.id]);

  const acknowledgement = await sendAsWorker(socket, job);

  expect(acknowledgement).toEqual({ error: { code: 'unauthorized' } });
});

it('stores no message that is in flight while the account is deleted', async () => {
  const { worker, job } = await createCompletedJob();
  await queryRows(`update payouts set state = 'paid', paid_at = now() where worker_id = $1`, [
    worker.id,
  ]);

  const send = raceForWorkerLock(
    worker.id,
    () => worker.client.delete('/api/me'),
    () =>
      sendWorkerMessage(server.runtime, worker.id, job.id, buildMessage()).catch((error) => error),
  );

  expect(await send).toMatchObject({ code: 'unauthorized' });
});
