import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import {
  createAcceptedJob,
  createArrivedJob,
  createCompletedJob,
  createStartedJob,
  getPositionNorthOfSite,
  SITE,
} from '../support/factories.js';
import {
  cancelAsCustomer,
  cancelAsWorker,
  fetchBackOfficeJob,
  fetchLastJobEvent,
  sendTransition,
} from '../support/jobActions.js';
import { connectSocket } from '../support/sockets.js';

async function createEnRouteJob() {
  const scenario = await createAcceptedJob();
  await requireSuccess(sendTransition(scenario, { state: 'en_route' }));
  return scenario;
}

it('logs every state change with its actor', async () => {
  const { job } = await createCompletedJob();

  const { events } = await fetchBackOfficeJob(job.id);

  expect(events).toMatchObject([
    { type: 'open', actor: 'customer' },
    { type: 'offered', actor: 'system' },
    { type: 'accepted', actor: 'worker' },
    { type: 'en_route', actor: 'worker' },
    { type: 'arrived', actor: 'worker' },
    { type: 'in_progress', actor: 'worker' },
    { type: 'completed', actor: 'worker' },
  ]);
});

it('emits a state change as job:update', async () => {
  const scenario = await createAcceptedJob();
  const { getEvents } = await connectSocket(scenario.worker.token);

  const response = await sendTransition(scenario, { state: 'en_route' });

  await expect.poll(() => getEvents('job:update')).toContainEqual(response.body);
});

it('increments the version with a state change', async () => {
  const scenario = await createAcceptedJob();

  const response = await sendTransition(scenario, { state: 'en_route' });

  expect(response.body.version).toBe(scenario.job.version + 1);
});

describe('an arrival', () => {
  it('at 199 m is no override', async () => {
    const scenario = await createEnRouteJob();

    await sendTransition(scenario, { state: 'arrived', location: getPositionNorthOfSite(199) });

    expect(await fetchLastJobEvent(scenario.job.id)).toMatchObject({
      type: 'arrived',
      isOverride: false,
    });
  });

  it.each([
    ['at 201 m', getPositionNorthOfSite(201)],
    ['without a position', undefined],
  ])('%s requires a reason', async (_title, location) => {
    const response = await sendTransition(await createEnRouteJob(), { state: 'arrived', location });

    expect(response.body).toMatchObject({ status: 422, code: 'outside_arrival_radius' });
  });

  it.each([
    ['at 350 m', getPositionNorthOfSite(350)],
    ['without a position', undefined],
  ])('%s is logged as an override with its reason', async (_title, location) => {
    const scenario = await createEnRouteJob();

    await sendTransition(scenario, { state: 'arrived', location, reason: 'Poor GPS' });

    expect(await fetchLastJobEvent(scenario.job.id)).toMatchObject({
      type: 'arrived',
      isOverride: true,
      reason: 'Poor GPS',
    });
  });

  it('requires en_route first', async () => {
    const response = await sendTransition(await createAcceptedJob(), {
      state: 'arrived',
      location: SITE,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'invalid_transition' });
  });
});

describe('the device time of an arrival', () => {
  async function sendArrival(occurredAt: Date) {
    const scenario = await createEnRouteJob();
    return requireSuccess(
      sendTransition(scenario, { state: 'arrived', location: SITE, occurredAt }),
    );
  }

  it('is shown as arrivedAt', async () => {
    const deviceTime = subMinutes(new Date(), 25);

    const job = await sendArrival(deviceTime);

    expect(job.arrivedAt).toBe(deviceTime.toISOString());
  });

  it('is logged together with the server time', async () => {
    const deviceTime = subMinutes(new Date(), 25);

    const job = await sendArrival(deviceTime);

    expect(await fetchLastJobEvent(job.id)).toMatchObject({
      occurredAt: deviceTime.toISOString(),
      createdAt: expect.toSatisfy((serverTime: string) => serverTime >= job.createdAt),
    });
  });

  it('is limited to the server time when the device clock is fast', async () => {
    const job = await sendArrival(addMinutes(new Date(), 5));

    expect(Date.parse(job.arrivedAt)).toBeLessThanOrEqual(Date.parse(job.serverTime));
  });
});

it.each([
  ['en_route', 'en_route', createEnRouteJob],
  ['en_route', 'arrived', createArrivedJob],
  ['arrived', 'arrived', createArrivedJob],
  ['arrived', 'in_progress', createStartedJob],
])(
  'accepts a repeated %s in state %s and changes nothing',
  async (state, _currentState, createScenario) => {
    const scenario = await createScenario();
    const job = await fetchBackOfficeJob(scenario.job.id);

    await requireSuccess(sendTransition(scenario, { state }));

    expect(await fetchBackOfficeJob(job.id)).toEqual({ ...job, serverTime: expect.any(String) });
  },
);

it('refuses a step on a completed job', async () => {
  const response = await sendTransition(await createCompletedJob(), { state: 'en_route' });

  expect(response.body.code).toBe('invalid_transition');
});

it('refuses a queued arrival after the customer has cancelled', async () => {
  const scenario = await createEnRouteJob();
  await cancelAsCustomer(scenario);

  const response = await sendTransition(scenario, { state: 'arrived', location: SITE });

  expect(response.body.code).toBe('invalid_transition');
});

it.each([
  [{ state: 'in_progress' }, 'state'],
  [{ state: 'cancelled' }, 'reason'],
  [{ state: 'arrived', reason: '  ' }, 'reason'],
  [{ state: 'arrived', location: { lat: 40 } }, 'location.lng'],
  [{ state: 'arrived', location: SITE, occurredAt: '10:00' }, 'occurredAt'],
])('rejects %j and changes nothing', async (transition, path) => {
  const scenario = await createEnRouteJob();

  const response = await sendTransition(scenario, transition);

  expect(response.body).toMatchObject({ code: 'validation_failed', errors: [{ path }] });
  expect(await fetchLastJobEvent(scenario.job.id)).toMatchObject({ type: 'en_route' });
});

it.each(['active', 'completed', 'cancelled'] as const)(
  "lists only the worker's own %s jobs",
  async (state) => {
    const completed = await createCompletedJob();
    const { worker } = completed;
    const cancelled = await createAcceptedJob({ worker });
    await cancelAsWorker(cancelled);
    const scenarioByState = { completed, cancelled, active: await createAcceptedJob({ worker }) };

    const response = await worker.client.get(`/api/jobs?state=${state}`);

    expect(response.body.items).toMatchObject([{ id: scenarioByState[state].job.id }]);
  },
);
