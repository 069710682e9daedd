import { expect, it } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { sendAsCustomer } from '../support/chat.js';
import { runConcurrently } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { createPendingExtension } from '../support/extensions.js';
import { submitOtp } from '../support/factories.js';
import { backOffice, customer, webhookReceiver } from '../support/server.js';

const WEBHOOK_TYPES = new Set([
  'job.updated',
  'extension.requested',
  'message.created',
  'invoice.issued',
  'ticket.updated',
  'push.requested',
]);
// These hold groups of four digits that could equal a passcode by chance.
const UUID_OR_YEAR_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{4}-(?=\d)/g;

/** Returns the words of every string value in a JSON document. */
function extractWords(json: string) {
  const words: string[] = [];
  JSON.parse(json, (_key, value) => {
    if (typeof value === 'string') {
      words.push(...value.replace(UUID_OR_YEAR_PATTERN, ' ').split(/\W+/));
    }
    return value;
  });
  return words;
}

/** Takes a job through a reissue, a lock and completion. Returns its passcodes and their hashes. */
async function raiseEveryWebhookType() {
  const scenario = await createPendingExtension();
  const { job, startOtp, endOtp } = scenario;
  await sendAsCustomer(job);
  const { code: reissuedOtp } = await requireSuccess(
    customer.post(`/api/customer/jobs/${job.id}/otp`, { otpType: 'end' }),
  );
  await runConcurrently(5, () => submitOtp(scenario, 'end', endOtp));
  await backOffice.post(`/api/back-office/jobs/${job.id}/unlock`, { reason: 'Outdated code' });
  await requireSuccess(submitOtp(scenario, 'end', reissuedOtp));
  const [row] = await queryRows('select * from jobs where id = $1', [job.id]);
  return [startOtp, endOtp, reissuedOtp, row.start_otp_hash, row.end_otp_hash];
}

it('puts no passcode or passcode hash in a webhook of any type', async () => {
  const { deliveries } = webhookReceiver;
  const secrets = await raiseEveryWebhookType();
  await expect.poll(() => new Set(deliveries.map(({ type }) => type))).toEqual(WEBHOOK_TYPES);

  const words = deliveries.flatMap(({ rawBody }) => extractWords(rawBody));

  expect(words.filter((word) => secrets.includes(word))).toEqual([]);
});
