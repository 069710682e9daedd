import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/concurrency.js';
import { backdateRow } from '../support/database.js';
import { createArrivedJob, createStartedJob, submitOtp } from '../support/factories.js';
import {
  fetchBackOfficeJob,
  fetchInvoice,
  submitWrongOtps,
  type JobScenario,
} from '../support/jobActions.js';
import { backOffice } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const REASON = 'Customer confirmed by phone';

async function createLockedJob(otpType: 'start' | 'end' = 'start') {
  const scenario = await (otpType === 'start' ? createArrivedJob() : createStartedJob());
  await submitWrongOtps(scenario, otpType, 5);
  return scenario;
}

describe('the lock', () => {
  it.each([
    ['start', 'arrived'],
    ['end', 'in_progress'],
  ] as const)('follows 5 wrong %s passcodes and keeps the state', async (otpType, state) => {
    const { job } = await createLockedJob(otpType);

    expect(await fetchBackOfficeJob(job.id)).toMatchObject({
      state,
      lockedAt: expect.any(String),
      attemptsRemaining: 0,
    });
  });

  it('refuses the correct passcode', async () => {
    const scenario = await createLockedJob();

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body).toMatchObject({ status: 423, code: 'job_locked' });
  });

  it('counts 5 of 40 concurrent wrong passcodes', async () => {
    const scenario = await createArrivedJob();

    const responses = await submitWrongOtps(scenario, 'start', 40);

    expect(countOutcomes(responses)).toEqual({ otp_incorrect: 4, job_locked: 36 });
    expect(await fetchBackOfficeJob(scenario.job.id)).toMatchObject({ otpAttempts: 5 });
  });

  it('opens one site_issue ticket for 40 concurrent wrong passcodes', async () => {
    const scenario = await createArrivedJob();
    await submitWrongOtps(scenario, 'start', 40);
    const job = await fetchBackOfficeJob(scenario.job.id);

    const response = await scenario.worker.client.get('/api/tickets');

    expect(response.body.items).toMatchObject([
      { id: job.lockTicketId, jobId: job.id, category: 'site_issue', state: 'open' },
    ]);
  });
});

describe('an unlock', () => {
  function unlockJob({ job }: JobScenario) {
    return backOffice.post(`/api/back-office/jobs/${job.id}/unlock`, { reason: REASON });
  }

  it('resets the attempts and tells the worker why', async () => {
    const scenario = await createLockedJob();
    const { getEvents } = await connectSocket(scenario.worker.token);

    await unlockJob(scenario);

    await expect
      .poll(() => getEvents('job:update').at(-1))
      .toMatchObject({ lockedAt: null, attemptsRemaining: 5, backOfficeReason: REASON });
  });

  it('is logged with its reason', async () => {
    const response = await unlockJob(await createLockedJob());

    expect(response.body.events.at(-1)).toMatchObject({
      type: 'unlocked',
      actor: 'back_office',
      reason: REASON,
    });
  });

  it('lets the passcode work again', async () => {
    const scenario = await createLockedJob();
    await unlockJob(scenario);

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body.state).toBe('in_progress');
  });

  it('grants no further attempts when repeated', async () => {
    const scenario = await createLockedJob();
    await unlockJob(scenario);
    await submitWrongOtps(scenario, 'start', 1);

    const response = await unlockJob(scenario);

    expect(response.body.attemptsRemaining).toBe(4);
  });
});

describe('a completion by the back office', () => {
  function completeJob({ job }: JobScenario, endedAt: Date | string) {
    return backOffice.post(`/api/back-office/jobs/${job.id}/complete`, { reason: REASON, endedAt });
  }

  it('invoices a locked job up to the stated end time', async () => {
    const scenario = await createLockedJob('end');
    await backdateRow('jobs.started_at', scenario.job.id, '110 min');

    await completeJob(scenario, subMinutes(scenario.job.startedAt, 40));

    expect(await fetchInvoice(scenario)).toMatchObject({ billedMinutes: 75, total: 3300 });
  });

  it('is logged with its reason', async () => {
    const scenario = await createStartedJob();

    const response = await completeJob(scenario, scenario.job.startedAt);

    expect(response.body.events.at(-1)).toMatchObject({
      type: 'completed',
      actor: 'back_office',
      reason: REASON,
    });
  });

  it('changes nothing when repeated', async () => {
    const scenario = await createStartedJob();
    const job = await requireSuccess(completeJob(scenario, scenario.job.startedAt));

    const response = await completeJob(scenario, scenario.job.startedAt);

    expect(response.body.events).toEqual(job.events);
  });

  it.each([
    ['before the start', -1],
    ['in the future', 60],
  ])('rejects an end time %s', async (_title, offsetMinutes) => {
    const scenario = await createStartedJob();

    const response = await completeJob(scenario, addMinutes(scenario.job.startedAt, offsetMinutes));

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'endedAt' }] });
  });

  it('is refused before the job has started', async () => {
    const scenario = await createArrivedJob();

    const response = await completeJob(scenario, scenario.job.arrivedAt);

    expect(response.body.code).toBe('invalid_transition');
  });
});

it.each(['unlock', 'cancel', 'complete'])('requires a reason to %s a job', async (action) => {
  const { job } = await createLockedJob('end');

  const response = await backOffice.post(`/api/back-office/jobs/${job.id}/${action}`, {
    endedAt: job.startedAt,
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'reason' }] });
});
