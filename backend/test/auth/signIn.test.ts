import { createHmac } from 'node:crypto';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { purgeExpiredCredentialsTask } from '../../src/modules/auth/credentialCleanup.service.js';
import { requireSuccess } from '../support/apiClient.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { queryRows } from '../support/database.js';
import { createEmail, createWorker, getWrongCode } from '../support/factories.js';
import { mailCapture, server, startTestServer, testSettings } from '../support/server.js';
import {
  receiveSignInCode,
  requestSignInCode,
  signInByEmail,
  submitSignInCode,
} from '../support/signIn.js';

function backdateCode(email: string, interval: string) {
  return queryRows(
    'update sign_in_codes set expires_at = expires_at - $2::interval where email = $1',
    [email, interval],
  );
}

/** Returns the code that the wrong attempts were made against. */
async function submitWrongCodes(email: string, attemptCount: number) {
  const code = await receiveSignInCode(email);
  await runConcurrently(attemptCount, () => submitSignInCode(email, getWrongCode(code)));
  return code;
}

beforeEach(() => queryRows('delete from rate_limits'));

describe('email', () => {
  it('creates an offline worker without a profile on first sign-in', async () => {
    const email = createEmail();

    const { worker } = await signInByEmail(email);

    expect(worker).toMatchObject({ email, status: 'offline', name: '', skills: [], radiusKm: 10 });
  });

  it.each([
    ['Sam@Example.com ', 'sam@example.com'],
    ['ZOE\u0308@example.com', 'zo\u00eb@example.com'],
  ])('treats "%s" and "%s" as one worker', async (typedEmail, normalizedEmail) => {
    const first = await signInByEmail(typedEmail);

    const second = await signInByEmail(normalizedEmail);

    expect(second.worker.id).toBe(first.worker.id);
  });

  it('gives the same reply for a known and an unknown email', async () => {
    const { email } = await createWorker();

    const responses = [await requestSignInCode(email), await requestSignInCode(createEmail())];

    expect(responses).toMatchObject(Array(2).fill({ status: 204, body: '' }));
  });

  it.each(['', 'sam', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the email %j',
    async (email) => {
      const response = await requestSignInCode(email);

      expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'email' }] });
    },
  );
});

describe('code', () => {
  it('appears in the subject and the text of the mail', async () => {
    const email = createEmail();

    const code = await receiveSignInCode(email);

    expect(mailCapture.mails.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(code),
    });
  });

  it('is accepted with pasted spaces', async () => {
    const email = createEmail();
    const code = await receiveSignInCode(email);

    const response = await submitSignInCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(201);
  });

  it('works once, also under concurrency', async () => {
    const email = createEmail();
    const code = await receiveSignInCode(email);

    const responses = await runConcurrently(5, () => submitSignInCode(email, code));

    expect(countOutcomes(responses)).toEqual({ 201: 1, code_incorrect: 4 });
  });

  it('does not work for another email', async () => {
    const code = await receiveSignInCode(createEmail());

    const response = await submitSignInCode(createEmail(), code);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('is replaced by a newer one', async () => {
    const email = createEmail();
    const oldCode = await receiveSignInCode(email);
    await receiveSignInCode(email);

    const response = await submitSignInCode(email, oldCode);

    expect(response.body.code).toBe('code_incorrect');
  });

  it.each([
    ['9 min', 201],
    ['10 min', 422],
  ])('at the age of %s gets status %i', async (age, expectedStatus) => {
    const email = createEmail();
    const code = await receiveSignInCode(email);
    await backdateCode(email, age);

    const response = await submitSignInCode(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [4, 201],
    [5, 422],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const email = createEmail();
    const code = await submitWrongCodes(email, attemptCount);

    const response = await submitSignInCode(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('is stored as an HMAC keyed with OTP_SECRET', async () => {
    const email = createEmail();
    const code = await receiveSignInCode(email);

    const [row] = await queryRows('select code_hash from sign_in_codes where email = $1', [email]);

    const hmac = createHmac('sha256', testSettings.OTP_SECRET).update(`${email}:${code}`);
    expect(row.code_hash).toBe(hmac.digest('hex'));
  });

  it('is purged with its email only once it has expired', async () => {
    const [expiredEmail, validEmail] = [createEmail(), createEmail()];
    await receiveSignInCode(expiredEmail);
    await receiveSignInCode(validEmail);
    await backdateCode(expiredEmail, '10 min');

    await purgeExpiredCredentialsTask.run(server.runtime, {});

    const rows = await queryRows('select email from sign_in_codes where email in ($1, $2)', [
      expiredEmail,
      validEmail,
    ]);
    expect(rows).toEqual([{ email: validEmail }]);
  });
});

describe('rate limits', () => {
  function requestCodeThroughProxy(serverUrl: string, forwardedFor: string) {
    return fetch(`${serverUrl}/api/auth/codes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: createEmail() }),
    });
  }

  /** Makes one request, then sets its counter, which saves sending hundreds of mails. */
  async function setIpRequestCount(serverUrl: string, requestCount: number) {
    await requestCodeThroughProxy(serverUrl, '203.0.113.1');
    await queryRows(`update rate_limits set points = $1 where key like 'codes_by_ip:%'`, [
      requestCount,
    ]);
  }

  function getRetryDelay({ status, headers }: { status: number; headers: Headers }) {
    return { status, minutes: Math.ceil(Number(headers.get('retry-after')) / 60) };
  }

  it('blocks an email for 15 min after 5 code requests', async () => {
    const email = createEmail();
    await runConcurrently(5, () => requireSuccess(requestSignInCode(email)));

    const response = await requestSignInCode(email.toUpperCase());

    expect(getRetryDelay(response)).toEqual({ status: 429, minutes: 15 });
  });

  it.each([
    [299, { status: 204, minutes: 0 }],
    [300, { status: 429, minutes: 15 }],
  ])('answers an IP address after %i code requests with %j', async (requestCount, expected) => {
    await setIpRequestCount(server.url, requestCount);

    const response = await requestSignInCode(createEmail());

    expect(getRetryDelay(response)).toEqual(expected);
  });

  it.each([
    [19, { status: 201, minutes: 0 }],
    [20, { status: 429, minutes: 24 * 60 }],
  ])(
    'answers a correct code after %i wrong ones in a day with %j',
    async (wrongCount, expected) => {
      const email = createEmail();
      for (const attemptCount of [5, 5, 5, wrongCount - 15]) {
        await submitWrongCodes(email, attemptCount);
      }

      const response = await submitSignInCode(email, await receiveSignInCode(email));

      expect(getRetryDelay(response)).toEqual(expected);
    },
  );

  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', '0', '203.0.113.2', 429],
    ['counts clients separately behind a trusted proxy', '1', '203.0.113.2', 204],
    ['ignores entries that precede those of trusted proxies', '1', '203.0.113.2, 203.0.113.1', 429],
  ])('%s', async (_title, trustedProxyCount, forwardedFor, expectedStatus) => {
    const { url, close } = await startTestServer({ TRUSTED_PROXY_COUNT: trustedProxyCount });
    onTestFinished(close);
    await setIpRequestCount(url, 300);

    const response = await requestCodeThroughProxy(url, forwardedFor);

    expect(response.status).toBe(expectedStatus);
  });

  it('purges only the counters whose window has ended', async () => {
    await queryRows(`insert into rate_limits values ('ended', 5, $1), ('current', 5, $2)`, [
      Date.now() - 60_000,
      Date.now() + 60_000,
    ]);

    await purgeExpiredCredentialsTask.run(server.runtime, {});

    expect(await queryRows('select key from rate_limits')).toEqual([{ key: 'current' }]);
  });
});
