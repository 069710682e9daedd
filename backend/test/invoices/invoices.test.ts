import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabase } from '../../src/core/database.js';
import { verifyOtp } from '../../src/modules/jobs/otp.service.js';
import { requireSuccess } from '../support/apiClient.js';
import { runConcurrently } from '../support/concurrency.js';
import { databaseUrl, queryRows } from '../support/database.js';
import { createCompletedJob, createStartedJob, submitOtp } from '../support/factories.js';
import { fetchInvoice } from '../support/jobActions.js';
import { customer, server, webhookReceiver } from '../support/server.js';

describe('an invoice', () => {
  it('has lines that add up to its subtotal', async () => {
    const { invoice } = await createCompletedJob({ request: { estMinutes: 50 } });

    expect(invoice).toMatchObject({
      lines: [
        { label: 'Base fee', qty: 1, unit: 500, amount: 500 },
        { label: 'Electrical', qty: 0.8333, unit: 2000, amount: 1667 },
      ],
      subtotal: 2167,
    });
  });

  it('is the same for the customer', async () => {
    const { job, invoice } = await createCompletedJob();

    const response = await customer.get(`/api/customer/jobs/${job.id}/invoice`);

    expect(response.body).toEqual(invoice);
  });

  it('is posted as invoice.issued', async () => {
    const { invoice } = await createCompletedJob();

    await expect.poll(() => webhookReceiver.getEvents('invoice.issued')).toContainEqual(invoice);
  });

  it('does not exist before completion', async () => {
    const { worker, job } = await createStartedJob();

    const response = await worker.client.get(`/api/jobs/${job.id}/invoice`);

    expect(response.body.code).toBe('not_found');
  });

  it('keeps the worker name that it was issued with', async () => {
    const scenario = await createCompletedJob();

    await requireSuccess(scenario.worker.client.patch('/api/me', { name: 'Sam' }));

    expect(await fetchInvoice(scenario)).toMatchObject({ workerName: 'Marlon' });
  });

  it.each(['update invoices set total = 0', 'delete from invoices', 'truncate invoices'])(
    'is protected from "%s"',
    async (statement) => {
      await createCompletedJob();

      await expect(queryRows(statement)).rejects.toThrow('Invoices are immutable');
    },
  );
});

describe('invoice numbers', () => {
  /** Returns a pool whose search_path shadows clock_timestamp() with a constant. */
  async function createFixedClockDatabase(time: string) {
    await queryRows(`
      create schema if not exists fixed_clock;
      create or replace function fixed_clock.clock_timestamp() returns timestamptz
        language sql as $$ select '${time}'::timestamptz $$`);
    const url = new URL(databaseUrl);
    url.searchParams.set('options', '-c search_path=fixed_clock,pg_catalog,public');
    const database = createDatabase(url.href);
    onTestFinished(() => database.$client.end());
    return database;
  }

  async function completeJobsConcurrently(jobCount: number) {
    const scenarios = await runConcurrently(jobCount, () => createStartedJob());
    await Promise.all(scenarios.map((scenario) => submitOtp(scenario, 'end', scenario.endOtp)));
    const invoices = await Promise.all(scenarios.map(fetchInvoice));
    return invoices.sort((left, right) => left.number.localeCompare(right.number));
  }

  it.each([
    ['Pacific/Auckland', '2150-12-31T12:00:00Z', 'INV-2151-000001'],
    ['America/New_York', '2161-01-01T03:00:00Z', 'INV-2160-000001'],
  ])(
    'start at 1 in the year of BUSINESS_TIME_ZONE %s at %s',
    async (timeZone, time, expectedNumber) => {
      const scenario = await createStartedJob();
      const runtime = {
        ...server.runtime,
        config: { ...server.runtime.config, BUSINESS_TIME_ZONE: timeZone },
        database: await createFixedClockDatabase(time),
      };

      await verifyOtp(runtime, scenario.worker.id, scenario.job.id, {
        otpType: 'end',
        code: scenario.endOtp,
      });

      expect(await fetchInvoice(scenario)).toMatchObject({ number: expectedNumber });
    },
  );

  it('have no gap after 30 concurrent completions', async () => {
    const invoices = await completeJobsConcurrently(30);

    const sequence = invoices.map(({ number }) => Number(number.slice(-6)));
    expect(sequence).toEqual(
      Array.from({ length: 30 }, (_, index) => Math.min(...sequence) + index),
    );
  });

  it('follow the order of issuedAt', async () => {
    const invoices = await completeJobsConcurrently(10);

    const issueTimes = invoices.map(({ issuedAt }) => issuedAt);
    expect(issueTimes).toEqual(issueTimes.toSorted());
  });
});

describe('the pending payout', () => {
  it("collects the worker's invoices without tax", async () => {
    const { worker, invoice } = await createCompletedJob();
    const second = await createCompletedJob({ worker, elapsedMinutes: 10 });

    const response = await worker.client.get('/api/payouts');

    expect(response.body.items).toMatchObject([
      { state: 'pending', amount: 3000 + 2500, invoiceIds: [invoice.id, second.invoice.id] },
    ]);
  });

  it('counts a job once when its end passcode is repeated concurrently', async () => {
    const scenario = await createStartedJob();
    await runConcurrently(5, () => requireSuccess(submitOtp(scenario, 'end', scenario.endOtp)));

    const response = await scenario.worker.client.get('/api/payouts');

    expect(response.body.items).toMatchObject([{ amount: 2500 }]);
  });
});
