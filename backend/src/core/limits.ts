import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { createOutageError, ProblemError } from './errors.js';

export const MAX_JSON_BYTES = 64 * 1024;
const WORKER_REQUESTS_PER_MINUTE = 600;

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  function rejectBody(): never {
    throw new ProblemError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
  }
  const limitStreamedBody = bodyLimit({ maxSize: maxBytes, onError: rejectBody });

  // bodyLimit() builds a web stream per request, so it runs only when the length is not declared.
  return (context, next) => {
    if (context.req.header('transfer-encoding') !== undefined) {
      return limitStreamedBody(context, next);
    }
    return Number(context.req.header('content-length')) > maxBytes ? rejectBody() : next();
  };
}

export function createWorkerRateLimiter(): RateLimiterMemory {
  return new RateLimiterMemory({ points: WORKER_REQUESTS_PER_MINUTE, duration: 60 });
}

/** Counts one use of `key`, and throws `rate_limited` when that exceeds the limit. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw createOutageError('The database', rejection);
    }
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ProblemError(
      'rate_limited',
      `The limit of ${limiter.points} per ${limiter.duration} s is exceeded`,
      { retryAfterSeconds },
    );
  }
}
