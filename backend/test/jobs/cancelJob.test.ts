import { describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import {
  createAcceptedJob,
  createArrivedJob,
  createCompletedJob,
  createOfferedJob,
  createOnlineWorker,
  createStartedJob,
  findPendingOffer,
} from '../support/factories.js';
import {
  cancelAsBackOffice,
  cancelAsCustomer,
  cancelAsWorker,
  fetchLastJobEvent,
  fetchProfile,
  runDispatchRound,
  submitWrongOtps,
} from '../support/jobActions.js';
import { webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

describe.each([
  ['worker', cancelAsWorker],
  ['customer', cancelAsCustomer],
  ['back_office', cancelAsBackOffice],
])('a cancellation by the %s', (actor, cancelJob) => {
  it('is logged with its actor and reason', async () => {
    const scenario = await createArrivedJob();

    await cancelJob(scenario, 'No access');

    expect(await fetchLastJobEvent(scenario.job.id)).toMatchObject({
      type: 'cancelled',
      actor,
      reason: 'No access',
    });
  });

  it('returns the worker to online', async () => {
    const scenario = await createAcceptedJob();

    await cancelJob(scenario);

    expect(await fetchProfile(scenario.worker)).toMatchObject({ status: 'online' });
  });

  it("reaches the worker's socket with its reason", async () => {
    const scenario = await createAcceptedJob();
    const { getEvents } = await connectSocket(scenario.worker.token);

    await cancelJob(scenario, 'No access');

    await expect
      .poll(() => getEvents('job:update').at(-1))
      .toMatchObject({ cancelReason: 'No access', cancelledBy: actor });
  });

  it('reaches the customer channel as job.updated', async () => {
    const scenario = await createAcceptedJob();

    await cancelJob(scenario);

    await expect
      .poll(() => webhookReceiver.getEvents('job.updated'))
      .toContainEqual(expect.objectContaining({ id: scenario.job.id, state: 'cancelled' }));
  });

  it('keeps the first reason when repeated', async () => {
    const scenario = await createAcceptedJob();
    await cancelJob(scenario, 'First');

    const response = await cancelJob(scenario, 'Second');

    expect(response.body.cancelReason).toBe('First');
  });

  it('does not free the worker from a newer job when repeated', async () => {
    const scenario = await createAcceptedJob();
    await cancelJob(scenario);
    await createAcceptedJob({ worker: scenario.worker });

    await requireSuccess(cancelJob(scenario));

    expect(await fetchProfile(scenario.worker)).toMatchObject({ status: 'busy' });
  });

  it('ends a job that is locked before its start', async () => {
    const scenario = await createArrivedJob();
    await submitWrongOtps(scenario, 'start', 5);

    const response = await cancelJob(scenario);

    expect(response.body).toMatchObject({ state: 'cancelled', lockedAt: null });
  });

  it('is refused after completion', async () => {
    const response = await cancelJob(await createCompletedJob());

    expect(response.body.code).toBe('invalid_transition');
  });
});

it.each([
  ['worker', cancelAsWorker],
  ['customer', cancelAsCustomer],
])('does not let the %s cancel a job in progress', async (_actor, cancelJob) => {
  const response = await cancelJob(await createStartedJob());

  expect(response.body.code).toBe('invalid_transition');
});

it('lets the back office cancel a job in progress', async () => {
  const response = await cancelAsBackOffice(await createStartedJob());

  expect(response.body.state).toBe('cancelled');
});

it('emits offer:taken when the customer cancels an offered job', async () => {
  const scenario = await createOfferedJob();
  const { getEvents } = await connectSocket(scenario.worker.token);

  await cancelAsCustomer(scenario);

  await expect.poll(() => getEvents('offer:taken')).toEqual([{ jobId: scenario.job.id }]);
});

it('does not dispatch a job again after its worker has cancelled', async () => {
  const scenario = await createAcceptedJob();
  const otherWorker = await createOnlineWorker({ categoryId: scenario.worker.categoryId });
  await cancelAsWorker(scenario);

  await runDispatchRound(scenario.job.id);

  expect(await findPendingOffer(otherWorker, scenario.job.id)).toBeUndefined();
});
