import { beforeEach, describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { createCategory, createWorker } from '../support/factories.js';
import { anonymous, customer, server } from '../support/server.js';

describe('errors', () => {
  async function postRawBody(body: RequestInit['body'], contentType = 'application/json') {
    const response = await fetch(`${server.url}/api/auth/codes`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
      duplex: 'half',
    });
    return response.json();
  }

  it('have the media type application/problem+json', async () => {
    const response = await anonymous.get('/api/me');

    expect(response.headers.get('content-type')).toBe('application/problem+json');
  });

  it('hold status, code, detail and requestId', async () => {
    const response = await anonymous.get('/api/unknown');

    expect(response.body).toEqual({
      status: 404,
      code: 'not_found',
      detail: 'No route matches GET /api/unknown',
      requestId: expect.any(String),
    });
  });

  it('report a malformed id as validation_failed', async () => {
    const response = await customer.get('/api/customer/jobs/42');

    expect(response.body).toMatchObject({ code: 'validation_failed', errors: [{ path: 'id' }] });
  });

  it.each(['', '{"email":', 'null', '[]'])(
    'report the body %j as validation_failed',
    async (body) => {
      expect(await postRawBody(body)).toMatchObject({ status: 400, code: 'validation_failed' });
    },
  );

  it('report a missing body as validation_failed', async () => {
    const response = await anonymous.post('/api/auth/codes');

    expect(response.body.code).toBe('validation_failed');
  });

  it('report a body that is not JSON as unsupported_media_type', async () => {
    expect(await postRawBody('email=sam', 'text/plain')).toMatchObject({ status: 415 });
  });

  it.each([
    ['declared', (text: string) => text],
    ['chunked', (text: string) => new Blob([text]).stream()],
  ])('report a %s body of over 64 KB as payload_too_large', async (_encoding, createBody) => {
    const body = createBody(JSON.stringify({ email: 'x'.repeat(64 * 1024) }));

    expect(await postRawBody(body)).toMatchObject({ status: 413, code: 'payload_too_large' });
  });
});

describe('the worker rate limit', () => {
  async function createWorkerWithRequestCount(requestCount: number) {
    const worker = await createWorker();
    await server.runtime.workerRateLimiter.consume(worker.id, requestCount);
    return worker;
  }

  it('allows 600 requests per minute', async () => {
    const { client } = await createWorkerWithRequestCount(599);

    const responses = await runConcurrently(2, () => client.get('/api/me'));

    expect(countOutcomes(responses)).toEqual({ 200: 1, rate_limited: 1 });
  });

  it('sets Retry-After', async () => {
    const { client } = await createWorkerWithRequestCount(600);

    const response = await client.get('/api/me');

    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('does not affect another worker', async () => {
    await createWorkerWithRequestCount(600);
    const { client } = await createWorker();

    const response = await client.get('/api/me');

    expect(response.status).toBe(200);
  });
});

describe('pagination', () => {
  function fetchPage(query: string) {
    return requireSuccess(customer.get(`/api/customer/categories?${query}`));
  }

  beforeEach(() => queryRows('delete from service_categories'));

  it('lists the newest item first, without a cursor on the last page', async () => {
    const [older, newer] = [await createCategory(), await createCategory()];

    expect(await fetchPage('limit=2')).toEqual({ items: [newer, older], nextCursor: null });
  });

  it('returns 50 items by default', async () => {
    await runConcurrently(51, () => createCategory());

    const { items } = await fetchPage('');

    expect(items).toHaveLength(50);
  });

  it('returns each item once when timestamps are equal', async () => {
    const categories = await runConcurrently(4, () => createCategory());
    await queryRows('update service_categories set created_at = now()');

    const firstPage = await fetchPage('limit=2');
    const secondPage = await fetchPage(`limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toEqual(expect.arrayContaining(categories));
  });

  it('does not shift the next page when an item is added', async () => {
    const olderCategory = await createCategory();
    await createCategory();
    const { nextCursor } = await fetchPage('limit=1');
    await createCategory();

    const { items } = await fetchPage(`cursor=${nextCursor}`);

    expect(items).toEqual([olderCategory]);
  });

  it.each([
    ['limit', '0'],
    ['limit', '201'],
    ['limit', 'ten'],
    ['cursor', 'abc'],
  ])('rejects %s=%s', async (path, value) => {
    const response = await customer.get(`/api/customer/categories?${path}=${value}`);

    expect(response.body).toMatchObject({ status: 400, errors: [{ path }] });
  });
});

it('answers the health check without a credential', async () => {
  const response = await anonymous.get('/api/health');

  expect(response.status).toBe(200);
});
