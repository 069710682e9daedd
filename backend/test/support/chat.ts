import { randomUUID } from 'node:crypto';

import type { Socket } from 'socket.io-client';

import { customer } from './server.js';

export function buildMessage(body = 'On my way') {
  return { clientId: randomUUID(), body };
}

/** Resolves to the acknowledgement. */
export function sendAsWorker(socket: Socket, job: { id: string }, message = buildMessage()) {
  return socket.emitWithAck('chat:send', { jobId: job.id, ...message });
}

export function sendAsCustomer(job: { id: string }, message = buildMessage()) {
  return customer.post(`/api/customer/jobs/${job.id}/messages`, message);
}
