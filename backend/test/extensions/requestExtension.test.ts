import { expect, it } from 'vitest';

import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { backdateRow, queryRows } from '../support/database.js';
import {
  createPendingExtension,
  decideExtension,
  requestExtension,
} from '../support/extensions.js';
import { createArrivedJob, createCompletedJob, createStartedJob } from '../support/factories.js';
import { webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

it.each([
  { minutes: 15, charge: 500 },
  { minutes: 30, charge: 1000 },
  { minutes: 60, charge: 2000 },
])(
  'creates a pending $minutes-minute extension that charges $charge',
  async ({ minutes, charge }) => {
    const scenario = await createStartedJob();

    const response = await requestExtension(scenario, minutes);

    expect(response).toMatchObject({ status: 201, body: { state: 'pending', minutes, charge } });
  },
);

it('rejects minutes other than 15, 30 and 60', async () => {
  const scenario = await createStartedJob();

  const response = await requestExtension(scenario, 45);

  expect(response.body.code).toBe('validation_failed');
});

it.each([
  ['has not started', createArrivedJob],
  ['is completed', createCompletedJob],
])('rejects a request when the job %s', async (_condition, createJob) => {
  const scenario = await createJob();

  const response = await requestExtension(scenario);

  expect(response.body.code).toBe('invalid_transition');
});

it('rejects a request while another is pending', async () => {
  const scenario = await createPendingExtension();

  const response = await requestExtension(scenario);

  expect(response.body.code).toBe('extension_pending');
});

it('accepts only one of three concurrent requests', async () => {
  const scenario = await createStartedJob();

  const responses = await runConcurrently(3, () => requestExtension(scenario));

  expect(countOutcomes(responses)).toEqual({ 201: 1, extension_pending: 2 });
});

it('accepts a request after the previous one was decided', async () => {
  const scenario = await createPendingExtension();
  await decideExtension(scenario.extension, 'rejected');

  const response = await requestExtension(scenario);

  expect(response.status).toBe(201);
});

it('accepts a request when the previous one is overdue but its timer has not run', async () => {
  const scenario = await createPendingExtension();
  await backdateRow('extensions.created_at', scenario.extension.id, '10 min');

  const response = await requestExtension(scenario);

  expect(response.status).toBe(201);
});

it('rejects a request that would raise the cap above 48 hours', async () => {
  const scenario = await createStartedJob({ request: { estMinutes: 1440 } });
  await queryRows(
    `insert into extensions (job_id, minutes, charge, state) values ($1, 1410, 47000, 'approved')`,
    [scenario.job.id],
  );

  const response = await requestExtension(scenario, 60);

  expect(response.body.code).toBe('extension_limit_reached');
});

it('emits the pending extension as extension:update', async () => {
  const scenario = await createStartedJob();
  const { getEvents } = await connectSocket(scenario.worker.token);

  const response = await requestExtension(scenario);

  await expect.poll(() => getEvents('extension:update')).toEqual([response.body]);
});

it('emits the job with its pending extension as job:update', async () => {
  const scenario = await createStartedJob();
  const { getEvents } = await connectSocket(scenario.worker.token);

  const response = await requestExtension(scenario);

  await expect
    .poll(() => getEvents('job:update').at(-1))
    .toMatchObject({ extensions: [response.body] });
});

it('posts the extension.requested webhook', async () => {
  const { extension } = await createPendingExtension();

  await expect
    .poll(() => webhookReceiver.getEvents('extension.requested'))
    .toContainEqual(extension);
});
