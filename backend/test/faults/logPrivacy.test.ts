import { beforeAll, expect, it, vi } from 'vitest';

import { createApiClient } from '../support/apiClient.js';
import { backdateRow, queryRows } from '../support/database.js';
import {
  buildJobRequest,
  createEmail,
  createOfferedJob,
  createStartedJob,
  SITE,
  STREET,
  submitOtp,
} from '../support/factories.js';
import { receiveSignInCode, requestSignInCode, submitSignInCode } from '../support/signIn.js';
import { RECOVERY_POLL_OPTIONS } from './support/faults.js';
import {
  backendProcess,
  customer,
  databaseProxy,
  server,
  smtpProxy,
  testSettings,
  webhookReceiver,
} from './support/processServer.js';

vi.mock('../support/server.js', () => import('./support/processServer.js'));

// Ids, timestamps, stack positions and durations can equal a short code by chance.
const INCIDENTAL_NUMBER_PATTERN = /[\da-f-]{36}|"timestamp":"[^"]+"|:\d+:\d+|[\d.]+ms/g;

let valuesByKind: Record<string, string[]>;
let logText: string;

async function getStoredTaskErrors() {
  const rows = await queryRows('select last_error from graphile_worker.jobs');
  return rows.map((row) => row.last_error).join('\n');
}

/** Makes writes fail with an error whose message quotes the whole row. */
async function rejectWrites() {
  await queryRows(`create function reject_row() returns trigger language plpgsql
    as $$ begin raise exception E'Rejected row\n%', to_json(new); end $$`);
  const triggerTargets = ['insert on jobs', 'update on workers', 'insert on sign_in_codes'];
  for (const target of triggerTargets) {
    await queryRows(
      `create trigger reject before ${target} for each row execute function reject_row()`,
    );
  }
  await queryRows(`create trigger reject before insert on graphile_worker._private_jobs for each row
    when (new.payload::text like '%${STREET}%') execute function reject_row()`);
}

beforeAll(async () => {
  webhookReceiver.setResponder(() => 500);
  const email = createEmail();
  const signInCode = await receiveSignInCode(email);
  const { token } = (await submitSignInCode(email, signInCode)).body;
  const scenario = await createStartedJob();
  const { job: expiringJob } = await createOfferedJob();
  const sendRequests = () =>
    Promise.all([
      requestSignInCode(email),
      submitSignInCode(email, signInCode),
      createApiClient(server.url, token).put('/api/me/location', SITE),
      customer.post('/api/customer/jobs', buildJobRequest(scenario.worker.categoryId)),
      submitOtp(scenario, 'end', scenario.endOtp),
    ]);

  smtpProxy.setMode('reset');
  await requestSignInCode(email);
  await rejectWrites();
  await backdateRow('jobs.created_at', expiringJob.id, '10 min');
  await sendRequests();
  await vi.waitFor(
    async () => expect(await getStoredTaskErrors()).toContain('redispatch_job'),
    RECOVERY_POLL_OPTIONS,
  );
  databaseProxy.setMode('reset');
  await sendRequests();
  await backendProcess.stop('SIGTERM');

  logText = backendProcess.getOutput() + (await getStoredTaskErrors());
  valuesByKind = {
    code: [signInCode, scenario.startOtp, scenario.endOtp],
    token: [token, scenario.worker.token, testSettings.CUSTOMER_API_KEY, testSettings.OTP_SECRET],
    email: [email, scenario.worker.email],
    address: [STREET],
    coordinate: [String(SITE.lat), String(SITE.lng)],
  };
});

it.each(['"status":500', '"status":503', 'redispatch_job failed', 'deliver_webhook failed'])(
  'logs the failure %s',
  (text) => {
    expect(logText).toContain(text);
  },
);

it.each(['token', 'email', 'address', 'coordinate'])('logs no %s', (kind) => {
  expect(valuesByKind[kind].filter((value) => logText.includes(value))).toEqual([]);
});

it('logs no passcode or sign-in code', () => {
  const words = logText.replace(INCIDENTAL_NUMBER_PATTERN, ' ').split(/\W+/);

  expect(valuesByKind.code.filter((code) => words.includes(code))).toEqual([]);
});
