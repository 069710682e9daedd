import type { components } from '@/types/api';

import type { Backend } from './backend';
import { SITE, SITE_AREA, SITE_STREET } from './positions';
import type { TestAccount, TestWorker } from './workerFactory';

type JobRequest = components['schemas']['JobRequest'];
type Offer = components['schemas']['Offer'];

const JOB_STEPS = ['accepted', 'en_route', 'arrived', 'in_progress', 'completed'] as const;
type JobStep = (typeof JOB_STEPS)[number];

interface TestJob {
  id: string;
  startOtp: string;
  endOtp: string;
}

interface JobOptions extends Partial<JobRequest> {
  /** How long ago the job started. Applies to the states in_progress and completed. */
  elapsedMinutes?: number;
}

const DEFAULT_REQUEST = {
  ...SITE,
  addressFull: `${SITE_STREET}, ${SITE_AREA}`,
  addressArea: SITE_AREA,
  customerFirstName: 'Tessa',
  customerRef: 'customer-1',
  estMinutes: 120,
  instructions: 'The hallway lights flicker. The breaker panel is in the garage.',
  requirements: ['Bring a voltage tester', 'Wear shoe covers indoors'],
};

async function getPendingOffer(worker: TestAccount, job: TestJob): Promise<Offer> {
  const offers: Offer[] = (await worker.client.get('/api/offers')).items;
  const offer = offers.find(({ jobId }) => jobId === job.id);
  if (offer === undefined) {
    throw new Error(`Worker ${worker.id} has no pending offer for job ${job.id}`);
  }
  return offer;
}

async function performStep(worker: TestAccount, job: TestJob, step: JobStep): Promise<unknown> {
  const jobPath = `/api/jobs/${job.id}`;
  switch (step) {
    case 'accepted':
      return worker.client.post(`/api/offers/${(await getPendingOffer(worker, job)).id}/accept`);
    case 'en_route':
      return worker.client.post(`${jobPath}/transitions`, { state: step });
    case 'arrived':
      return worker.client.post(`${jobPath}/transitions`, { state: step, location: SITE });
    case 'in_progress':
      return worker.client.post(`${jobPath}/otp`, { otpType: 'start', code: job.startOtp });
    case 'completed':
      return worker.client.post(`${jobPath}/otp`, { otpType: 'end', code: job.endOtp });
  }
}

export function createJobFactory(backend: Backend) {
  async function requestJob(
    category: { id: string },
    overrides: Partial<JobRequest> = {},
  ): Promise<TestJob> {
    const request = { ...DEFAULT_REQUEST, categoryId: category.id, ...overrides };
    const { job, startOtp, endOtp } = await backend.customer.post('/api/customer/jobs', request);
    return { id: job.id, startOtp, endOtp };
  }

  /** Performs each step after the job's current state, up to and including `targetState`. */
  async function advanceJob(
    worker: TestAccount,
    job: TestJob,
    targetState: JobStep,
    elapsedMinutes = 0,
  ): Promise<void> {
    const { state } = await backend.customer.get(`/api/customer/jobs/${job.id}`);
    const steps = JOB_STEPS.slice(JOB_STEPS.indexOf(state) + 1, JOB_STEPS.indexOf(targetState) + 1);
    for (const step of steps) {
      await performStep(worker, job, step);
      if (step === 'in_progress') {
        await backend.backdateRow('jobs.started_at', job.id, `${elapsedMinutes} min`);
      }
    }
  }

  async function createJob(
    worker: TestWorker,
    state: JobStep,
    { elapsedMinutes, ...overrides }: JobOptions = {},
  ): Promise<TestJob> {
    const job = await requestJob(worker.category, overrides);
    await advanceJob(worker, job, state, elapsedMinutes);
    return job;
  }

  return { requestJob, getPendingOffer, advanceJob, createJob };
}
