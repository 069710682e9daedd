import { beforeEach, describe, expect, it, vi } from 'vitest';

import { operations } from '../access/operations.js';
import { buildMessage, sendAsCustomer, sendAsWorker } from '../support/chat.js';
import { waitForBlockedQueries } from '../support/concurrency.js';
import { backdateRow, queryRows } from '../support/database.js';
import { createAcceptedJob, createOfferedJob } from '../support/factories.js';
import { sendTransition } from '../support/jobActions.js';
import { connectSocket } from '../support/sockets.js';
import { APP_TIMEOUT_MS, holdLock, RECOVERY_POLL_OPTIONS } from './support/faults.js';
import {
  anonymous,
  backendProcess,
  databaseProxy,
  restartBackend,
  testSettings,
} from './support/processServer.js';
import { getStoredState } from './support/storedState.js';
import { createValidRequest, sendApiRequest } from './support/validRequests.js';

vi.mock('../support/server.js', () => import('./support/processServer.js'));

async function getHealthStatus() {
  return (await anonymous.get('/api/health')).status;
}

/** Sends a state change, and resolves once its transaction has locked the job and is blocked. */
async function sendBlockedTransition() {
  const scenario = await createAcceptedJob();
  const releaseLock = await holdLock('lock table job_events in share mode');
  const sendRequest = async () => (await sendTransition(scenario, { state: 'en_route' })).status;
  const status = sendRequest();
  await waitForBlockedQueries(1);
  return { status, sendRequest, releaseLock };
}

beforeEach(restartBackend);

describe.each(['reset', 'blackhole'] as const)('with a %s of every database connection', (mode) => {
  it('every route answers 503 before the app times out', async () => {
    const requests = [];
    for (const operation of operations) {
      requests.push(await createValidRequest(operation));
    }
    databaseProxy.setMode(mode);

    const results = await Promise.all(
      requests.map(async (request) => ({
        method: request.method,
        path: request.path,
        status: await sendApiRequest(request),
      })),
    );

    expect(results.filter(({ status }) => status !== 503)).toEqual([]);
  });

  it('open and new sockets get service_unavailable before the app times out', async () => {
    const { worker, job } = await createAcceptedJob();
    const { socket } = await connectSocket(worker.token);
    await sendAsWorker(socket, job);
    databaseProxy.setMode(mode);

    const codes = Promise.all([
      sendAsWorker(socket, job).then(({ error }) => error.code),
      connectSocket(worker.token).catch((error) => error.message),
    ]);

    expect(await vi.waitFor(() => codes, APP_TIMEOUT_MS)).toEqual([
      'service_unavailable',
      'service_unavailable',
    ]);
  });

  it('requests and timers work again after the outage', async () => {
    databaseProxy.setMode(mode);
    await getHealthStatus();

    databaseProxy.setMode('forward');

    const { job } = await vi.waitFor(() => createOfferedJob(), RECOVERY_POLL_OPTIONS);
    await backdateRow('jobs.created_at', job.id, '10 min');
    await expect.poll(() => getStoredState('jobs', job.id), RECOVERY_POLL_OPTIONS).toBe('expired');
  });
});

describe('when PostgreSQL terminates every connection', () => {
  async function sendTerminatedRequest() {
    const { status, sendRequest, releaseLock } = await sendBlockedTransition();
    await queryRows(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [testSettings.PGAPPNAME],
    );
    const firstStatus = await status;
    await releaseLock();
    return { firstStatus, sendRequest };
  }

  it('a request in flight gets 503', async () => {
    const { firstStatus } = await sendTerminatedRequest();

    expect(firstStatus).toBe(503);
  });

  it('the retry of that request succeeds', async () => {
    const { sendRequest } = await sendTerminatedRequest();

    await expect.poll(sendRequest).toBe(200);
  });
});

it('frees the locks of a transaction whose connection went silent', async () => {
  const { status, sendRequest, releaseLock } = await sendBlockedTransition();

  databaseProxy.setMode('blackhole');
  await releaseLock();
  databaseProxy.setMode('forward');
  await status;

  await expect.poll(sendRequest, RECOVERY_POLL_OPTIONS).toBe(200);
});

it('stores nothing of a write whose connection fails', async () => {
  const { job } = await createAcceptedJob();
  const message = buildMessage('The gate is open');
  databaseProxy.resetOnceAt('chat_message:');

  const responses = [await sendAsCustomer(job, message), await sendAsCustomer(job, message)];

  expect(responses).toMatchObject([{ status: 503 }, { status: 201 }]);
});

it('survives a connection that fails while a task is marked as complete', async () => {
  databaseProxy.resetOnceAt('complete_job/');

  await createOfferedJob();
  await expect.poll(backendProcess.getOutput).toContain('batchCompleteJobs');

  await expect.poll(getHealthStatus).toBe(200);
});
