import { createHmac } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { generateOtp } from '../../src/modules/jobs/otp.rules.js';
import { requireSuccess } from '../support/apiClient.js';
import { queryRows } from '../support/database.js';
import {
  createAcceptedJob,
  createArrivedJob,
  createCompletedJob,
  createOfferedJob,
  createStartedJob,
  submitOtp,
} from '../support/factories.js';
import {
  fetchBackOfficeJob,
  fetchProfile,
  submitWrongOtps,
  type JobScenario,
} from '../support/jobActions.js';
import { customer, testSettings, webhookReceiver } from '../support/server.js';

function reissueOtp({ job }: JobScenario, otpType: 'start' | 'end') {
  return customer.post(`/api/customer/jobs/${job.id}/otp`, { otpType });
}

describe('generation', () => {
  it('gives the customer two different strings of 4 digits', async () => {
    const { startOtp, endOtp } = await createOfferedJob();

    expect([...new Set([startOtp, endOtp])]).toEqual(
      Array(2).fill(expect.stringMatching(/^\d{4}$/)),
    );
  });

  it('skips codes that are in use and keeps leading zeros', () => {
    expect(generateOtp((code) => Number(code) !== 42)).toBe('0042');
  });

  it('stores HMACs keyed with OTP_SECRET', async () => {
    const { job, startOtp, endOtp } = await createOfferedJob();

    const [row] = await queryRows('select start_otp_hash, end_otp_hash from jobs where id = $1', [
      job.id,
    ]);

    const expectedHashes = [`${job.id}:start:${startOtp}`, `${job.id}:end:${endOtp}`].map(
      (message) => createHmac('sha256', testSettings.OTP_SECRET).update(message).digest('hex'),
    );
    expect([row.start_otp_hash, row.end_otp_hash]).toEqual(expectedHashes);
  });

  it('puts no passcode or hash in a later reply or webhook', async () => {
    const { job, offer, startOtp, endOtp } = await createStartedJob();
    const getWebhooks = () =>
      webhookReceiver.getEvents('job.updated').filter(({ id }) => id === job.id);
    await expect.poll(getWebhooks).toHaveLength(5);

    const output = JSON.stringify([job, offer, await fetchBackOfficeJob(job.id), getWebhooks()]);

    expect(output).not.toMatch(new RegExp(`"${startOtp}"|"${endOtp}"|[0-9a-f]{64}`));
  });
});

describe('verification', () => {
  it('starts the job with the start passcode, ignoring spaces', async () => {
    const scenario = await createArrivedJob();

    const response = await submitOtp(scenario, 'start', [...scenario.startOtp].join(' '));

    expect(response.body).toMatchObject({ state: 'in_progress', startedAt: expect.any(String) });
  });

  it('returns the worker to online after the end passcode', async () => {
    const { worker } = await createCompletedJob();

    expect(await fetchProfile(worker)).toMatchObject({ status: 'online' });
  });

  it('counts the start passcode as a wrong end passcode', async () => {
    const scenario = await createStartedJob();

    const response = await submitOtp(scenario, 'end', scenario.startOtp);

    expect(response.body).toMatchObject({
      status: 422,
      code: 'otp_incorrect',
      attemptsRemaining: 4,
    });
  });

  it.each(['123', '12345', '12a4', 1234])(
    'costs no attempt for the malformed code %j',
    async (code) => {
      const { worker, job } = await createArrivedJob();

      const response = await worker.client.post(`/api/jobs/${job.id}/otp`, {
        otpType: 'start',
        code,
      });

      expect(response.body.code).toBe('validation_failed');
      expect(await fetchBackOfficeJob(job.id)).toMatchObject({ attemptsRemaining: 5 });
    },
  );

  it('gives the end passcode 5 attempts of its own', async () => {
    const scenario = await createArrivedJob();
    await submitWrongOtps(scenario, 'start', 4);

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body).toMatchObject({ state: 'in_progress', attemptsRemaining: 5 });
  });

  it('keeps startedAt when the start passcode is repeated', async () => {
    const scenario = await createStartedJob();

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body.startedAt).toBe(scenario.job.startedAt);
  });

  it('does not reset end attempts when the start passcode is repeated', async () => {
    const scenario = await createStartedJob();
    await submitWrongOtps(scenario, 'end', 4);

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body.attemptsRemaining).toBe(1);
  });

  it.each([
    ['startOtp', 'start', 'accepted', createAcceptedJob],
    ['endOtp', 'end', 'arrived', createArrivedJob],
    ['endOtp', 'start', 'in_progress', createStartedJob],
  ] as const)(
    'does not reveal %s through otpType %s in state %s',
    async (otpField, otpType, _state, createScenario) => {
      const scenario = await createScenario();
      const wrongResponse = await submitOtp(
        scenario,
        otpType,
        generateOtp((code) => [scenario.startOtp, scenario.endOtp].includes(code)),
      );

      const response = await submitOtp(scenario, otpType, scenario[otpField]);

      expect(response.body).toEqual({
        ...wrongResponse.body,
        code: 'invalid_transition',
        requestId: expect.any(String),
      });
    },
  );
});

describe('a reissue', () => {
  it.each([
    ['start', createArrivedJob, 'in_progress'],
    ['end', createStartedJob, 'completed'],
  ] as const)('returns a valid %s passcode', async (otpType, createScenario, expectedState) => {
    const scenario = await createScenario();
    const { code } = await requireSuccess(reissueOtp(scenario, otpType));

    const response = await submitOtp(scenario, otpType, code);

    expect(response.body.state).toBe(expectedState);
  });

  it('invalidates the old passcode', async () => {
    const scenario = await createArrivedJob();
    await reissueOtp(scenario, 'start');

    const response = await submitOtp(scenario, 'start', scenario.startOtp);

    expect(response.body.code).toBe('otp_incorrect');
  });

  it('does not reset attempts', async () => {
    const scenario = await createArrivedJob();
    await submitWrongOtps(scenario, 'start', 3);

    await requireSuccess(reissueOtp(scenario, 'start'));

    expect(await fetchBackOfficeJob(scenario.job.id)).toMatchObject({ attemptsRemaining: 2 });
  });

  it('is refused for a used passcode', async () => {
    const response = await reissueOtp(await createStartedJob(), 'start');

    expect(response.body.code).toBe('invalid_transition');
  });
});
