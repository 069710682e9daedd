import { redispatchJobTask } from '../../src/modules/offers/dispatch.service.js';
import { requireSuccess, type ApiClient } from './apiClient.js';
import { runConcurrently } from './concurrency.js';
import { getWrongCode, submitOtp, type createOfferedJob } from './factories.js';
import { backOffice, customer, server } from './server.js';

export type JobScenario = Awaited<ReturnType<typeof createOfferedJob>>;

export function sendAccept({ worker, offer }: Pick<JobScenario, 'worker' | 'offer'>) {
  return worker.client.post(`/api/offers/${offer.id}/accept`);
}

export function sendTransition({ worker, job }: JobScenario, transition: object) {
  return worker.client.post(`/api/jobs/${job.id}/transitions`, transition);
}

export function cancelAsWorker(scenario: JobScenario, reason = 'Plans changed') {
  return sendTransition(scenario, { state: 'cancelled', reason });
}

export function cancelAsCustomer({ job }: JobScenario, reason = 'Plans changed') {
  return customer.post(`/api/customer/jobs/${job.id}/cancel`, { reason });
}

export function cancelAsBackOffice({ job }: JobScenario, reason = 'Plans changed') {
  return backOffice.post(`/api/back-office/jobs/${job.id}/cancel`, { reason });
}

export function submitWrongOtps(scenario: JobScenario, otpType: 'start' | 'end', count: number) {
  const wrongCode = getWrongCode(otpType === 'start' ? scenario.startOtp : scenario.endOtp);
  return runConcurrently(count, () => submitOtp(scenario, otpType, wrongCode));
}

/** Runs the job's next dispatch round without waiting for its timer. */
export function runDispatchRound(jobId: string) {
  return redispatchJobTask.run(server.runtime, { jobId });
}

export function fetchBackOfficeJob(jobId: string) {
  return requireSuccess(backOffice.get(`/api/back-office/jobs/${jobId}`));
}

export async function fetchLastJobEvent(jobId: string) {
  const { events } = await fetchBackOfficeJob(jobId);
  return events.at(-1);
}

export function fetchOffer({ worker, offer }: Pick<JobScenario, 'worker' | 'offer'>) {
  return requireSuccess(worker.client.get(`/api/offers/${offer.id}`));
}

export function fetchInvoice({ worker, job }: JobScenario) {
  return requireSuccess(worker.client.get(`/api/jobs/${job.id}/invoice`));
}

export function fetchProfile({ client }: { client: ApiClient }) {
  return requireSuccess(client.get('/api/me'));
}
