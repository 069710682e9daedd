import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { buildMessage, sendAsCustomer, sendAsWorker } from '../support/chat.js';
import { backdateRow } from '../support/database.js';
import { createAcceptedJob, createCompletedJob, createOfferedJob } from '../support/factories.js';
import { customer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

async function createThread(createJob = createAcceptedJob) {
  const { worker, job } = await createJob();
  const { socket } = await connectSocket(worker.token);
  await sendAsCustomer(job, buildMessage('First'));
  await sendAsWorker(socket, job, buildMessage('Second'));
  await sendAsCustomer(job, buildMessage('Third'));
  return { worker, job, path: `/api/jobs/${job.id}/messages` };
}

it('lists the newest messages first', async () => {
  const { worker, path } = await createThread();

  const response = await worker.client.get(`${path}?limit=2`);

  expect(response.body.items).toMatchObject([{ body: 'Third' }, { body: 'Second' }]);
});

it('continues from the cursor although a message has arrived since', async () => {
  const { worker, job, path } = await createThread();
  const { nextCursor } = await requireSuccess(worker.client.get(`${path}?limit=2`));
  await sendAsCustomer(job, buildMessage('Fourth'));

  const response = await worker.client.get(`${path}?limit=2&cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ body: 'First' }], nextCursor: null });
});

it("lists both authors' messages for the customer", async () => {
  const { job } = await createThread();

  const response = await customer.get(`/api/customer/jobs/${job.id}/messages?limit=2`);

  expect(response.body.items).toMatchObject([{ author: 'customer' }, { author: 'worker' }]);
});

it('keeps a closed thread readable', async () => {
  const { worker, job, path } = await createThread(createCompletedJob);
  await backdateRow('jobs.ended_at', job.id, '25 hours');

  const response = await worker.client.get(path);

  expect(response.body.items).toHaveLength(3);
});

it('hides the thread from a worker who only holds an offer', async () => {
  const { worker, job } = await createOfferedJob();

  const response = await worker.client.get(`/api/jobs/${job.id}/messages`);

  expect(response.body.code).toBe('not_found');
});

it('answers the customer with not_found for an unknown job', async () => {
  const response = await customer.get(`/api/customer/jobs/${randomUUID()}/messages`);

  expect(response.body.code).toBe('not_found');
});

it("counts only the customer's messages as unread", async () => {
  const { worker, job } = await createThread();

  const response = await worker.client.get(`/api/jobs/${job.id}`);

  expect(response.body.unreadMessageCount).toBe(2);
});

it('clears the unread count when the thread is marked read', async () => {
  const { worker, job, path } = await createThread();
  await worker.client.post(`${path}/read`);

  const response = await worker.client.get(`/api/jobs/${job.id}`);

  expect(response.body.unreadMessageCount).toBe(0);
});

it('keeps the unread count when another thread is marked read', async () => {
  const { worker, job } = await createThread(createCompletedJob);
  const { job: otherJob } = await createAcceptedJob({ worker });
  await requireSuccess(worker.client.post(`/api/jobs/${otherJob.id}/messages/read`));

  const response = await worker.client.get(`/api/jobs/${job.id}`);

  expect(response.body.unreadMessageCount).toBe(2);
});
