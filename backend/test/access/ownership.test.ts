import { describe, expect, it } from 'vitest';

import type { ApiClient } from '../support/apiClient.js';
import { buildMessage } from '../support/chat.js';
import {
  createAcceptedJob,
  createArrivedJob,
  createCompletedJob,
  createOfferedJob,
  createOnlineWorker,
  createStartedJob,
  SITE,
} from '../support/factories.js';
import { createPhoto, createTicket } from '../support/tickets.js';
import { operations } from './operations.js';

/** A record, its owner, and a body with which the owner's request succeeds. */
interface Fixture {
  worker: { client: ApiClient };
  id: string;
  body?: object;
}

async function createOfferFixture(): Promise<Fixture> {
  const { worker, offer } = await createOfferedJob();
  return { worker, id: offer.id };
}

async function createJobFixture(
  createJob: typeof createAcceptedJob,
  body?: object,
): Promise<Fixture> {
  const { worker, job } = await createJob();
  return { worker, id: job.id, body };
}

async function createOtpFixture(): Promise<Fixture> {
  const { worker, job, startOtp } = await createArrivedJob();
  return { worker, id: job.id, body: { otpType: 'start', code: startOtp } };
}

async function createTicketFixture(body?: object): Promise<Fixture> {
  const { worker, ticket } = await createTicket();
  return { worker, id: ticket.id, body };
}

async function createPhotoFixture(): Promise<Fixture> {
  const { worker, ticket } = await createTicket({ photos: [await createPhoto()] });
  return { worker, id: ticket.photoUrls[0].split('/').at(-1) };
}

const FIXTURE_FACTORY_BY_OPERATION: Record<string, () => Promise<Fixture>> = {
  'GET /api/offers/{id}': createOfferFixture,
  'POST /api/offers/{id}/accept': createOfferFixture,
  'POST /api/offers/{id}/decline': createOfferFixture,
  'GET /api/jobs/{id}': () => createJobFixture(createAcceptedJob),
  'POST /api/jobs/{id}/transitions': () =>
    createJobFixture(createAcceptedJob, { state: 'en_route' }),
  'POST /api/jobs/{id}/route': () => createJobFixture(createAcceptedJob, SITE),
  'POST /api/jobs/{id}/otp': createOtpFixture,
  'POST /api/jobs/{id}/extensions': () => createJobFixture(createStartedJob, { minutes: 15 }),
  'GET /api/jobs/{id}/invoice': () => createJobFixture(createCompletedJob),
  'GET /api/jobs/{id}/messages': () => createJobFixture(createAcceptedJob),
  'POST /api/jobs/{id}/messages/read': () => createJobFixture(createAcceptedJob),
  'GET /api/tickets/{id}': createTicketFixture,
  'POST /api/tickets/{id}/messages': () => createTicketFixture(buildMessage()),
  'GET /api/photos/{id}': createPhotoFixture,
};

const operationsWithId = operations.filter(
  ({ schemeName, path }) => schemeName === 'sessionToken' && path.includes('{id}'),
);

it('has a fixture for every worker route with an id', () => {
  const operationNames = operationsWithId.map(({ name }) => name);

  expect(Object.keys(FIXTURE_FACTORY_BY_OPERATION).sort()).toEqual(operationNames.sort());
});

describe.each(operationsWithId)('$name', ({ name, method, path }) => {
  const createFixture = FIXTURE_FACTORY_BY_OPERATION[name];

  it('accepts the owner', async () => {
    const { worker, id, body } = await createFixture();

    const response = await worker.client.sendRequest(method, path.replace('{id}', id), body);

    expect(response.status).toBeOneOf([200, 201, 204]);
  });

  it('answers another worker with not_found', async () => {
    const { id, body } = await createFixture();
    const otherWorker = await createOnlineWorker();

    const response = await otherWorker.client.sendRequest(method, path.replace('{id}', id), body);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
