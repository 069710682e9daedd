import { once } from 'node:events';
import { connect } from 'node:net';

import { beforeEach, expect, it, vi } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { waitForBlockedQueries } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { createStartedJob, createWorker, submitOtp } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { createTicket } from '../support/tickets.js';
import { hangWebhookReceiver, holdLock } from './support/faults.js';
import {
  anonymous,
  apiProxy,
  backendProcess,
  databaseProxy,
  restartBackend,
  webhookReceiver,
} from './support/processServer.js';

vi.mock('../support/server.js', () => import('./support/processServer.js'));

// A shutdown that waited for a client would reach its own timeout, and exit with 1.
beforeEach(async () => {
  if (!backendProcess.isRunning()) {
    await restartBackend();
  }
});

async function sendSignalsDuringRequest(signalCount: number) {
  const scenario = await createStartedJob();
  const { socket } = await connectSocket(scenario.worker.token);
  const releaseLock = await holdLock('select from jobs where id = $1 for update', [
    scenario.job.id,
  ]);
  const request = submitOtp(scenario, 'end', scenario.endOtp);
  await waitForBlockedQueries(1);

  for (let index = 0; index < signalCount; index += 1) {
    void backendProcess.stop('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
  }
  await releaseLock();
  return { jobState: (await request).body.state, exitCode: await backendProcess.exitCode };
}

it('finishes a request in flight, then exits with 0', async () => {
  expect(await sendSignalsDuringRequest(1)).toEqual({ jobState: 'completed', exitCode: 0 });
});

it('ignores a repeated SIGTERM', async () => {
  expect(await sendSignalsDuringRequest(2)).toEqual({ jobState: 'completed', exitCode: 0 });
});

it('does not wait for keep-alive or unused connections', async () => {
  const unusedConnection = connect(Number(new URL(apiProxy.url).port), '127.0.0.1').resume();
  await once(unusedConnection, 'connect');
  await requireSuccess(anonymous.get('/api/health'));

  expect(await backendProcess.stop('SIGTERM')).toBe(0);
});

it('does not wait for the socket of a phone that has lost signal', async () => {
  await connectSocket((await createWorker()).token);
  apiProxy.setMode('blackhole');

  expect(await backendProcess.stop('SIGTERM')).toBe(0);
});

it('aborts a hanging webhook before its timeout, and leaves it queued', async () => {
  await expect
    .poll(() =>
      queryRows(`select from graphile_worker.jobs where task_identifier = 'deliver_webhook'`),
    )
    .toEqual([]);
  hangWebhookReceiver();
  await createTicket();
  await expect.poll(() => webhookReceiver.getEvents('ticket.updated')).toHaveLength(1);

  const exitCode = await backendProcess.stop('SIGTERM');

  const tasks = await queryRows(
    'select locked_at, last_error from graphile_worker.jobs where last_error is not null',
  );
  expect({ exitCode, tasks }).toEqual({
    exitCode: 0,
    tasks: [{ locked_at: null, last_error: expect.not.stringContaining('WebhookTimeoutError') }],
  });
});

it('exits with 0 while PostgreSQL refuses connections', async () => {
  databaseProxy.setMode('reset');
  await anonymous.get('/api/health');

  expect(await backendProcess.stop('SIGTERM')).toBe(0);
});
