import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createCategory, createWorker } from '../support/factories.js';
import { backOffice, customer } from '../support/server.js';

const CATEGORIES_PATH = '/api/back-office/categories';

it('lists a new category for workers, customers and the back office', async () => {
  const { client } = await createWorker();
  const category = await createCategory();

  const responses = await Promise.all([
    client.get('/api/categories'),
    customer.get('/api/customer/categories'),
    backOffice.get(CATEGORIES_PATH),
  ]);

  expect(responses.map(({ body }) => body.items[0])).toEqual(Array(3).fill(category));
});

it('keeps 3 decimals of taxRatePct', async () => {
  const category = await createCategory({ taxRatePct: 8.875 });

  expect(category.taxRatePct).toBe(8.875);
});

it.each([{ hourlyRate: 2500 }, {}])('updates only the fields in %j', async (update) => {
  const category = await createCategory({ icon: 'flash' });

  const response = await backOffice.patch(`${CATEGORIES_PATH}/${category.id}`, update);

  expect(response.body).toEqual({ ...category, ...update });
});

it('answers not_found for an update of an unknown category', async () => {
  const response = await backOffice.patch(`${CATEGORIES_PATH}/${randomUUID()}`, { baseFee: 1 });

  expect(response.body.code).toBe('not_found');
});

it.each([
  ['name', ' '],
  ['baseFee', -1],
  ['baseFee', 4.99],
  ['hourlyRate', 2 ** 31],
  ['minMinutes', 1441],
  ['taxRatePct', 8.8755],
  ['taxRatePct', 101],
  ['icon', 'rocket'],
])('rejects %s = %j and changes nothing', async (path, value) => {
  const category = await createCategory();

  const response = await backOffice.patch(`${CATEGORIES_PATH}/${category.id}`, { [path]: value });

  expect(response.body).toMatchObject({ code: 'validation_failed', errors: [{ path }] });
  expect((await backOffice.get(CATEGORIES_PATH)).body.items[0]).toEqual(category);
});
