import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';

import { afterAll, describe, expect, it } from 'vitest';

import { startConsole } from '../../dev/console/consoleServer.js';
import { requireSuccess } from '../support/apiClient.js';
import {
  createAcceptedJob,
  createArrivedJob,
  createCompletedJob,
  createEmail,
  createOnlineWorker,
  createStartedJob,
  submitOtp,
} from '../support/factories.js';
import { anonymous, mailCapture, server } from '../support/server.js';

const consoleServer = await startConsole({
  port: 0,
  apiUrl: server.url,
  config: server.runtime.config,
  mailCapture,
});
afterAll(() => consoleServer.close());

function submitForm(path: string, fields: Record<string, string>, origin = consoleServer.url) {
  return fetch(consoleServer.url + path, {
    method: 'POST',
    headers: { origin },
    body: new URLSearchParams(fields),
  });
}

async function readCodes(response: Response) {
  return [...(await response.text()).matchAll(/<code>(\d+)<\/code>/g)].map(([, code]) => code);
}

describe('the dev console', () => {
  it('shows a sign-in code that works', async () => {
    const email = createEmail();
    await requireSuccess(anonymous.post('/api/auth/codes', { email }));

    const [code] = await readCodes(await fetch(consoleServer.url));

    expect((await anonymous.post('/api/auth/sessions', { email, code })).status).toBe(201);
  });

  it('creates a job that is offered to the chosen worker', async () => {
    const { id, categoryId, client } = await createOnlineWorker({ radiusKm: 1 });

    await submitForm(`/workers/${id}/jobs`, { categoryId });

    expect((await client.get('/api/offers')).body.items).toHaveLength(1);
  });

  it('shows both passcodes of a job that it created', async () => {
    const { id, categoryId } = await createOnlineWorker();

    const response = await submitForm(`/workers/${id}/jobs`, { categoryId });

    expect(await readCodes(response)).toHaveLength(2);
  });

  it('reissues a passcode that starts the job', async () => {
    const scenario = await createArrivedJob();

    const response = await submitForm(`/jobs/${scenario.job.id}/passcodes`, { otpType: 'start' });

    const [code] = await readCodes(response);
    expect((await submitOtp(scenario, 'start', code)).body.state).toBe('in_progress');
  });

  it('completes a job at the current time when the end time is empty', async () => {
    const { worker, job } = await createStartedJob();

    await submitForm(`/jobs/${job.id}/complete`, { reason: 'Confirmed by phone', endedAt: '' });

    expect((await worker.client.get(`/api/jobs/${job.id}`)).body.state).toBe('completed');
  });

  it('pays a payout', async () => {
    const { worker, invoice } = await createCompletedJob();
    const [payout] = (await worker.client.get('/api/payouts')).body.items;

    await submitForm(`/payouts/${payout.id}/pay`, { invoiceIds: invoice.id });

    expect((await worker.client.get('/api/payouts')).body.items).toMatchObject([{ state: 'paid' }]);
  });

  it('shows a chat message as text', async () => {
    const { job } = await createAcceptedJob();

    const response = await submitForm(`/jobs/${job.id}/messages`, { body: '<b>Hello</b>' });

    expect(await response.text()).toContain('&lt;b&gt;Hello&lt;/b&gt;');
  });

  it("shows the API's reason for a refusal", async () => {
    const { job } = await createStartedJob();

    const response = await submitForm(`/jobs/${job.id}/customer-cancel`, { reason: 'Too late' });

    expect(await response.text()).toMatch(/role="alert">.*in_progress.*\(invalid_transition\)/);
  });

  it('refuses a form from another origin', async () => {
    const response = await submitForm(`/jobs/${randomUUID()}/cancel`, { reason: 'No' }, server.url);

    expect(response.status).toBe(403);
  });

  it('refuses a Host header that is not loopback', async () => {
    const request = get(consoleServer.url, { headers: { host: 'example.com' }, agent: false });

    const [response] = await once(request, 'response');

    expect(response.resume().statusCode).toBe(403);
  });
});
