import { hash } from 'node:crypto';

import { and, eq, getTableName, gt, sql } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { databaseTime, type Database } from '../../core/database.js';
import { createOutageError, ProblemError } from '../../core/errors.js';
import { consumeRateLimit } from '../../core/limits.js';
import type { Runtime } from '../../core/runtime.js';
import { generateNumericCode, hashCode, isSameSecret } from '../../core/secrets.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { rateLimits, signInCodes } from './auth.model.js';
import { SIGN_IN_CODE_DIGIT_COUNT, type SignIn } from './auth.validation.js';

const CODE_TTL_MINUTES = 10;
const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
const REQUESTS_PER_EMAIL = { keyPrefix: 'codes_by_email', points: 5, duration: 15 * 60 };
const REQUESTS_PER_IP_ADDRESS = { keyPrefix: 'codes_by_ip', points: 300, duration: 15 * 60 };
const WRONG_CODES_PER_EMAIL = { keyPrefix: 'wrong_codes', points: 20, duration: 24 * 60 * 60 };

type Redemption =
  { outcome: 'redeemed' } | { outcome: 'wrong_code' | 'no_valid_code'; attemptsRemaining: number };

function createLimiter(database: Database, limit: typeof REQUESTS_PER_EMAIL): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...limit,
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Keeps emails and IP addresses out of the rate limit table. */
function getLimiterKey(identifier: string): string {
  return hash('sha256', identifier);
}

async function refundRateLimit(limiter: RateLimiterPostgres, key: string): Promise<void> {
  await limiter.reward(key).catch((error: unknown) => {
    throw createOutageError('The database', error);
  });
}

export async function sendSignInCode(
  { config, database, mailer }: Runtime,
  email: string,
  ipAddress: string,
): Promise<void> {
  const emailLimiter = createLimiter(database, REQUESTS_PER_EMAIL);
  await consumeRateLimit(
    createLimiter(database, REQUESTS_PER_IP_ADDRESS),
    getLimiterKey(ipAddress),
  );
  await consumeRateLimit(emailLimiter, getLimiterKey(email));

  const code = generateNumericCode(SIGN_IN_CODE_DIGIT_COUNT);
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your ${config.BUSINESS_NAME} sign-in code`,
      text: `Your sign-in code is ${code}.\nIt works once, for ${CODE_TTL_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    // Retrying during an SMTP outage must not lock the worker out once it ends.
    await refundRateLimit(emailLimiter, getLimiterKey(email));
    throw error;
  }

  // Stored after the mail is sent, so that a failed resend leaves the delivered code valid.
  const codeFields = {
    codeHash: hashCode(config.OTP_SECRET, email, code),
    wrongAttemptCount: 0,
    expiresAt: sql`${databaseTime} + make_interval(mins => ${CODE_TTL_MINUTES})`,
  };
  await database
    .insert(signInCodes)
    .values({ email, ...codeFields })
    .onConflictDoUpdate({ target: signInCodes.email, set: codeFields });
}

/** Returns rather than throws for a wrong code, so that the attempt count commits. */
async function applySignInAttempt(
  { transaction, config }: UnitOfWork,
  { email, code }: SignIn,
): Promise<Redemption> {
  const hasEmail = eq(signInCodes.email, email);
  const [stored] = await transaction
    .select()
    .from(signInCodes)
    .where(and(hasEmail, gt(signInCodes.expiresAt, databaseTime)))
    .for('no key update');
  if (stored === undefined || stored.wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE) {
    return { outcome: 'no_valid_code', attemptsRemaining: 0 };
  }
  if (isSameSecret(hashCode(config.OTP_SECRET, email, code), stored.codeHash)) {
    await transaction.delete(signInCodes).where(hasEmail);
    return { outcome: 'redeemed' };
  }
  const wrongAttemptCount = stored.wrongAttemptCount + 1;
  await transaction.update(signInCodes).set({ wrongAttemptCount }).where(hasEmail);
  return {
    outcome: 'wrong_code',
    attemptsRemaining: MAX_WRONG_ATTEMPTS_PER_CODE - wrongAttemptCount,
  };
}

export async function redeemSignInCode(runtime: Runtime, signIn: SignIn): Promise<void> {
  // Counted before the comparison and refunded after it, so parallel guesses cannot pass the limit.
  const limiter = createLimiter(runtime.database, WRONG_CODES_PER_EMAIL);
  await consumeRateLimit(limiter, getLimiterKey(signIn.email));

  const redemption = await runUnitOfWork(runtime, (unit) => applySignInAttempt(unit, signIn));
  if (redemption.outcome !== 'wrong_code') {
    await refundRateLimit(limiter, getLimiterKey(signIn.email));
  }
  if (redemption.outcome !== 'redeemed') {
    throw new ProblemError('code_incorrect', 'code is wrong, expired or already used', {
      attemptsRemaining: redemption.attemptsRemaining,
    });
  }
}
