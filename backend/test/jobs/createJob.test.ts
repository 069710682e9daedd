import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { buildJobRequest, createCategory, requestJob } from '../support/factories.js';
import { customer, startTestServer } from '../support/server.js';

function postJob(request: object) {
  return customer.post('/api/customer/jobs', request);
}

it('creates an open job when no worker is eligible', async () => {
  const category = await createCategory();
  const request = buildJobRequest(category.id, {
    instructions: `Ring twice'; <b>"dog"</b>`,
    requirements: ['Ladder, 3 m', '{NULL}'],
  });

  const response = await postJob(request);

  expect(response).toMatchObject({ status: 201, body: { job: { ...request, state: 'open' } } });
});

it.each([
  '2030-05-01T09:00:00+05:30',
  '2030-05-01T09:00:00+0530',
  '2030-04-30 22:30:00-05',
  '2030-05-01T09:00+05:30',
  '2030-05-01T03:30Z',
])('returns the scheduledAt %s in UTC', async (scheduledAt) => {
  const category = await createCategory();

  const { job } = await requestJob(category.id, { scheduledAt });

  expect(job.scheduledAt).toBe('2030-05-01T03:30:00.000Z');
});

it('answers a repeated clientId with 200, the same job and no passcodes', async () => {
  const request = buildJobRequest((await createCategory()).id, { clientId: randomUUID() });
  const { job } = await requireSuccess(postJob(request));

  const response = await postJob(request);

  expect(response).toMatchObject({
    status: 200,
    body: { job: { id: job.id }, startOtp: null, endOtp: null },
  });
});

it('creates one job for 10 concurrent requests with one clientId', async () => {
  const request = buildJobRequest((await createCategory()).id, { clientId: randomUUID() });

  const responses = await runConcurrently(10, () => postJob(request));

  expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 9 });
});

it('creates a job when another customer uses the same clientId', async () => {
  const request = buildJobRequest((await createCategory()).id, { clientId: randomUUID() });
  await requireSuccess(postJob(request));

  const response = await postJob({ ...request, customerRef: 'customer-2' });

  expect(response.status).toBe(201);
});

it.each([
  ['clientId', 'abc'],
  ['categoryId', '7d444840-9dc0-41d1-b245-5ffdce74fad2'],
  ['customerFirstName', ' '],
  ['addressFull', undefined],
  ['addressArea', '\ud800'],
  ['lat', -91],
  ['lng', 181],
  ['estMinutes', 0],
  ['estMinutes', 1441],
  ['scheduledAt', '2030-05-01T09:00:00'],
  ['scheduledAt', '2030-02-30T09:00:00Z'],
  ['scheduledAt', '0000-01-01T00:00:00Z'],
  ['requirements', 'Ladder'],
])('rejects %s = %j and creates nothing', async (path, value) => {
  const category = await createCategory();

  const response = await postJob(buildJobRequest(category.id, { [path]: value }));

  expect(response.body).toMatchObject({ code: 'validation_failed', errors: [{ path }] });
  expect(await queryRows('select from jobs where category_id = $1', [category.id])).toEqual([]);
});

it('refuses to start when CURRENCY differs from that of stored jobs', async () => {
  await requestJob((await createCategory()).id);

  await expect(startTestServer({ CURRENCY: 'EUR' })).rejects.toThrow(
    'CURRENCY is EUR, but stored jobs use USD',
  );
});
