import { parse } from 'csv-parse/sync';

import { requireSuccess, type ApiClient } from './apiClient.js';
import { queryRows } from './database.js';
import { createCompletedJob, type TestWorker } from './factories.js';
import { backOffice } from './server.js';

interface SignedInWorker {
  client: ApiClient;
}

type Query = Record<string, string>;

/** Inside the default period of `getEarnings` and `getEarningsJobs`. */
export const DEFAULT_END_TIME = '2026-06-10T12:00:00.000Z';

const DEFAULT_PERIOD = { period: 'day', date: '2026-06-10', timeZone: 'UTC' };
const ALL_DATES = { from: '1970-01-01', to: '2199-12-31', timeZone: 'UTC' };

export function sumField(rows: Record<string, number>[], fieldName: string) {
  return rows.reduce((sum, row) => sum + Number(row[fieldName]), 0);
}

export async function setJobEndTime(jobId: string, endedAt: string | Date) {
  await queryRows('update jobs set ended_at = $2 where id = $1', [jobId, endedAt]);
}

/** With the default category, the subtotal is 3000 and the tax is 300. */
export async function createJobEndedAt(endedAt: string, worker?: TestWorker) {
  const scenario = await createCompletedJob({ worker });
  await setJobEndTime(scenario.job.id, endedAt);
  return scenario;
}

export function requestEarnings({ client }: SignedInWorker, query: Query = {}) {
  return client.get(`/api/earnings?${new URLSearchParams({ ...DEFAULT_PERIOD, ...query })}`);
}

export function getEarnings(worker: SignedInWorker, query: Query = {}) {
  return requireSuccess(requestEarnings(worker, query));
}

export function getEarningsJobs({ client }: SignedInWorker, query: Query = {}) {
  const searchParams = new URLSearchParams({ ...DEFAULT_PERIOD, ...query });
  return requireSuccess(client.get(`/api/earnings/jobs?${searchParams}`));
}

export function requestExport({ client }: SignedInWorker, query: Query = {}) {
  return client.get(`/api/earnings/export?${new URLSearchParams({ ...ALL_DATES, ...query })}`);
}

export async function getExportRows(worker: SignedInWorker, query: Query = {}) {
  const csv = await requireSuccess(requestExport(worker, query));
  return parse<Record<string, string>>(csv, { bom: true, columns: true });
}

export async function getPayouts({ client }: SignedInWorker, query: Query = {}) {
  const { items } = await requireSuccess(client.get(`/api/payouts?${new URLSearchParams(query)}`));
  return items;
}

export async function getPendingPayout(worker: SignedInWorker) {
  const [payout] = await getPayouts(worker, { state: 'pending' });
  return payout;
}

export function requestPayment(payoutId: string, invoiceIds: string[]) {
  return backOffice.post(`/api/back-office/payouts/${payoutId}/pay`, { invoiceIds });
}

export async function payPendingPayout(worker: SignedInWorker) {
  const payout = await getPendingPayout(worker);
  return requireSuccess(requestPayment(payout.id, payout.invoiceIds));
}
