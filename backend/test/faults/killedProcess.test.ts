import { beforeAll, describe, expect, it, vi } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { runConcurrently, waitForBlockedQueries } from '../support/concurrency.js';
import { backdateRow, queryRows } from '../support/database.js';
import { createPendingExtension } from '../support/extensions.js';
import {
  createCompletedJob,
  createOfferedJob,
  createOnlineWorker,
  createStartedJob,
  SITE,
  submitOtp,
  type TestWorker,
} from '../support/factories.js';
import { sendAccept, sendTransition, type JobScenario } from '../support/jobActions.js';
import { createTicket } from '../support/tickets.js';
import { hangWebhookReceiver, holdLock } from './support/faults.js';
import { findViolatedInvariants } from './support/invariants.js';
import { backendProcess, restartBackend, webhookReceiver } from './support/processServer.js';
import { getStoredState } from './support/storedState.js';

vi.mock('../support/server.js', () => import('./support/processServer.js'));

const JOB_STEPS = [
  sendAccept,
  (scenario: JobScenario) => sendTransition(scenario, { state: 'en_route' }),
  (scenario: JobScenario) => sendTransition(scenario, { state: 'arrived', location: SITE }),
  (scenario: JobScenario) => submitOtp(scenario, 'start', scenario.startOtp),
  (scenario: JobScenario) => submitOtp(scenario, 'end', scenario.endOtp),
];

describe('after SIGKILL during a stream of jobs', () => {
  const WORKER_COUNT = 6;
  const WRITE_COUNT_BEFORE_KILL = 105;
  const acknowledgedWrites: { id: string; state: string }[] = [];
  const interruptedSteps: (() => ReturnType<typeof sendAccept>)[] = [];

  function recordWrite({ id, state }: { id: string; state: string }) {
    if (acknowledgedWrites.push({ id, state }) === WRITE_COUNT_BEFORE_KILL) {
      void backendProcess.stop('SIGKILL');
    }
  }

  /** Rejects at the first request that fails. */
  async function runJobs(worker: TestWorker, workerIndex: number) {
    for (;;) {
      const scenario = await createOfferedJob({ worker });
      recordWrite(scenario.job);
      for (const sendStep of JOB_STEPS) {
        interruptedSteps[workerIndex] = () => sendStep(scenario);
        recordWrite(await requireSuccess(sendStep(scenario)));
      }
    }
  }

  beforeAll(async () => {
    const workers = await runConcurrently(WORKER_COUNT, () => createOnlineWorker());
    await Promise.allSettled(workers.map(runJobs));
    expect(acknowledgedWrites.length).toBeGreaterThanOrEqual(WRITE_COUNT_BEFORE_KILL);
    await restartBackend();
  });

  it('every acknowledged write is stored', async () => {
    const storedWrites = await queryRows('select job_id as id, type as state from job_events');

    expect(storedWrites).toEqual(expect.arrayContaining(acknowledgedWrites));
  });

  it('every invariant holds', async () => {
    expect(await findViolatedInvariants()).toEqual([]);
  });

  it('each worker can repeat the last request', async () => {
    const responses = await Promise.all(interruptedSteps.map((sendStep) => sendStep()));

    expect(responses.map(({ status }) => status)).toEqual(Array(WORKER_COUNT).fill(200));
  });
});

it.each(['payouts', 'invoice_counters'])(
  'keeps every invariant when a completion is killed at its write to %s',
  async (tableName) => {
    const scenario = await createStartedJob();
    const releaseLock = await holdLock(`lock table ${tableName} in share mode`);
    const request = submitOtp(scenario, 'end', scenario.endOtp);
    await waitForBlockedQueries(1);

    await Promise.allSettled([request, backendProcess.stop('SIGKILL')]);
    await releaseLock();
    await restartBackend();
    await createCompletedJob();

    expect(await findViolatedInvariants()).toEqual([]);
  },
);

it('fires a timer that became due while no process ran', async () => {
  const { extension } = await createPendingExtension();

  await backendProcess.stop('SIGKILL');
  await backdateRow('extensions.created_at', extension.id, '10 min');
  await restartBackend();

  await expect.poll(() => getStoredState('extensions', extension.id)).toBe('rejected');
});

it('fires a timer that was running at the kill', async () => {
  const { job } = await createOfferedJob();
  const releaseLock = await holdLock('lock table job_events in share mode');
  await backdateRow('jobs.created_at', job.id, '10 min');
  await waitForBlockedQueries(1);

  await backendProcess.stop('SIGKILL');
  await releaseLock();
  await restartBackend();

  await expect.poll(() => getStoredState('jobs', job.id)).toBe('expired');
});

it('resends a webhook that was in flight at the kill after one minute', async () => {
  hangWebhookReceiver();
  const { ticket } = await createTicket();
  const getDeliveries = () =>
    webhookReceiver.deliveries.filter(({ data }) => data.id === ticket.id);
  await expect.poll(getDeliveries).toHaveLength(1);

  await backendProcess.stop('SIGKILL');
  await queryRows(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 min'`,
  );
  webhookReceiver.setResponder(() => 204);
  await restartBackend();

  await expect.poll(() => getDeliveries().length).toBeGreaterThan(1);
});
