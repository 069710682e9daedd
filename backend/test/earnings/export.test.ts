import { expect, it } from 'vitest';

import {
  createJobEndedAt,
  DEFAULT_END_TIME,
  getExportRows,
  requestExport,
} from '../support/earnings.js';
import {
  createCategory,
  createCompletedJob,
  createOnlineWorker,
  createWorker,
} from '../support/factories.js';

const HEADER_LINE =
  '\uFEFFDate,Invoice number,Category,Area,Billed minutes,Subtotal,Tax,Total,Currency,Payout state\n';

it('writes a byte order mark, a header and one row per invoice', async () => {
  const { worker, invoice } = await createJobEndedAt('2026-06-10T12:00Z');

  const response = await requestExport(worker);

  expect(response.body).toBe(
    `${HEADER_LINE}2026-06-10,${invoice.number},Electrical,Lawnton,75,30.00,3.00,33.00,USD,pending\n`,
  );
});

it('writes only the header for a worker without invoices', async () => {
  await createJobEndedAt(DEFAULT_END_TIME);

  const response = await requestExport(await createWorker());

  expect(response.body).toBe(HEADER_LINE);
});

it('serves a CSV attachment named after its dates', async () => {
  const query = { from: '2026-01-01', to: '2026-12-31' };

  const { headers } = await requestExport(await createWorker(), query);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="earnings-2026-01-01-to-2026-12-31.csv"',
  });
});

it('includes both dates, in the given time zone', async () => {
  const { worker } = await createJobEndedAt('2025-12-31T23:59:59.999-05:00');
  await createJobEndedAt('2026-01-01T00:00-05:00', worker);
  await createJobEndedAt('2026-12-31T23:59:59.999-05:00', worker);
  await createJobEndedAt('2027-01-01T00:00-05:00', worker);
  const query = { from: '2026-01-01', to: '2026-12-31', timeZone: 'America/New_York' };

  const rows = await getExportRows(worker, query);

  expect(rows.map((row) => row.Date)).toEqual(['2026-01-01', '2026-12-31']);
});

it.each(['渋谷区', 'حولي', 'Kadıköy', 'Lawnton, "East"', 'Lawnton\nEast'])(
  'keeps the area %j in one cell',
  async (addressArea) => {
    const { worker } = await createCompletedJob({ request: { addressArea } });

    expect(await getExportRows(worker)).toMatchObject([{ Area: addressArea }]);
  },
);

it.each(['=1+1', '+1 repairs', '-Heating', '@home'])(
  'marks the category %j as text',
  async (name) => {
    const worker = await createOnlineWorker({ categoryId: (await createCategory({ name })).id });
    await createCompletedJob({ worker });

    expect(await getExportRows(worker)).toMatchObject([{ Category: `'${name}` }]);
  },
);

it('quotes text that holds a semicolon', async () => {
  const { worker } = await createCompletedJob({ request: { addressArea: 'Lawnton;=1+1' } });

  const response = await requestExport(worker);

  expect(response.body).toContain(',"Lawnton;=1+1",');
});

it.each([
  { from: '2026-06-11', to: '2026-06-10' },
  { from: '2026-02-30', to: '2026-06-10' },
  { from: '2026-01-01', to: '9999-12-31' },
])('rejects the dates $from to $to', async (query) => {
  const response = await requestExport(await createWorker(), query);

  expect(response.body.code).toBe('validation_failed');
});
