import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { countOutcomes } from '../support/concurrency.js';
import { backdateRow } from '../support/database.js';
import {
  createPendingExtension,
  decideExtension,
  requestExtension,
} from '../support/extensions.js';
import { submitOtp } from '../support/factories.js';
import { webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const DECISIONS = ['approved', 'rejected'] as const;

it('raises the time cap on approval', async () => {
  const { worker, job, extension } = await createPendingExtension();
  await decideExtension(extension, 'approved');

  const response = await worker.client.get(`/api/jobs/${job.id}`);

  expect(response.body).toMatchObject({
    maxBillableMinutes: 150,
    extensions: [{ state: 'approved' }],
  });
});

it('keeps the time cap on rejection', async () => {
  const { worker, job, extension } = await createPendingExtension();
  await decideExtension(extension, 'rejected');

  const response = await worker.client.get(`/api/jobs/${job.id}`);

  expect(response.body).toMatchObject({
    maxBillableMinutes: 120,
    extensions: [{ state: 'rejected' }],
  });
});

it('bills only the used part of an approved extension', async () => {
  const scenario = await createPendingExtension();
  await decideExtension(scenario.extension, 'approved');
  await backdateRow('jobs.started_at', scenario.job.id, '125 min');
  await submitOtp(scenario, 'end', scenario.endOtp);

  const response = await scenario.worker.client.get(`/api/jobs/${scenario.job.id}/invoice`);

  expect(response.body).toMatchObject({ billedMinutes: 135, subtotal: 5000 });
});

it.each(DECISIONS)('returns the extension when the decision %s is repeated', async (state) => {
  const { extension } = await createPendingExtension();
  await decideExtension(extension, state);

  const response = await decideExtension(extension, state);

  expect(response.body).toEqual({ ...extension, state });
});

it('emits no event for a repeated decision', async () => {
  const scenario = await createPendingExtension();
  const { getEvents } = await connectSocket(scenario.worker.token);

  await decideExtension(scenario.extension, 'approved');
  await decideExtension(scenario.extension, 'approved');
  // Events arrive in order, so a duplicate would precede the event of this request.
  await requestExtension(scenario);

  await expect
    .poll(() => getEvents('extension:update'))
    .toMatchObject([{ state: 'approved' }, { state: 'pending' }]);
});

it.each([
  ['approved', 'rejected'],
  ['rejected', 'approved'],
] as const)('refuses to change a decision from %s to %s', async (firstState, secondState) => {
  const { extension } = await createPendingExtension();
  await decideExtension(extension, firstState);

  const response = await decideExtension(extension, secondState);

  expect(response.body.code).toBe('extension_decided');
});

it('accepts only one of two concurrent opposite decisions', async () => {
  const { extension } = await createPendingExtension();

  const responses = await Promise.all(DECISIONS.map((state) => decideExtension(extension, state)));

  expect(countOutcomes(responses)).toEqual({ 200: 1, extension_decided: 1 });
});

it('rejects an approval after the job is completed', async () => {
  const scenario = await createPendingExtension();
  await submitOtp(scenario, 'end', scenario.endOtp);

  const response = await decideExtension(scenario.extension, 'approved');

  expect(response.body.code).toBe('extension_decided');
});

it('answers not_found for an unknown extension', async () => {
  const response = await decideExtension({ id: randomUUID() }, 'approved');

  expect(response.body.code).toBe('not_found');
});

it.each(DECISIONS)('emits the %s extension as extension:update', async (state) => {
  const { worker, extension } = await createPendingExtension();
  const { getEvents } = await connectSocket(worker.token);

  await decideExtension(extension, state);

  await expect.poll(() => getEvents('extension:update')).toContainEqual({ ...extension, state });
});

it('emits the raised time cap as job:update', async () => {
  const { worker, extension } = await createPendingExtension();
  const { getEvents } = await connectSocket(worker.token);

  await decideExtension(extension, 'approved');

  await expect
    .poll(() => getEvents('job:update').at(-1))
    .toMatchObject({ maxBillableMinutes: 150 });
});

it.each([
  ['approved', 'Extra time approved'],
  ['rejected', 'Extra time not approved'],
] as const)('sends a push that opens the job when the extension is %s', async (state, title) => {
  const { worker, job, extension } = await createPendingExtension();

  await decideExtension(extension, state);

  await expect
    .poll(() => webhookReceiver.getPushes(worker.id))
    .toContainEqual(
      expect.objectContaining({
        id: `extension_decision:${extension.id}`,
        title,
        targetId: job.id,
      }),
    );
});
