import { requireSuccess } from './apiClient.js';
import { createStartedJob, type TestWorker } from './factories.js';
import { customer } from './server.js';

export function requestExtension(
  { worker, job }: { worker: TestWorker; job: { id: string } },
  minutes = 30,
) {
  return worker.client.post(`/api/jobs/${job.id}/extensions`, { minutes });
}

export function decideExtension(extension: { id: string }, state: 'approved' | 'rejected') {
  return customer.post(`/api/customer/extensions/${extension.id}/decision`, { state });
}

/** A job estimated at 120 minutes, with a request for 30 more. */
export async function createPendingExtension() {
  const scenario = await createStartedJob();
  return { ...scenario, extension: await requireSuccess(requestExtension(scenario)) };
}
