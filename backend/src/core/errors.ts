import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ZodError } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 20;

export const STATUS_BY_PROBLEM_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  account_suspended: 403,
  not_found: 404,
  chat_closed: 409,
  extension_decided: 409,
  extension_limit_reached: 409,
  extension_pending: 409,
  invalid_transition: 409,
  job_unavailable: 409,
  offer_expired: 409,
  payout_pending: 409,
  profile_incomplete: 409,
  ticket_closed: 409,
  worker_busy: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  code_incorrect: 422,
  otp_incorrect: 422,
  outside_arrival_radius: 422,
  job_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const satisfies Record<string, ContentfulStatusCode>;

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

interface ProblemFields {
  errors?: { path: string; message: string }[];
  attemptsRemaining?: number;
  retryAfterSeconds?: number;
}

/** A refusal that reaches the client as `application/problem+json`. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly fields: ProblemFields = {},
    options?: ErrorOptions,
  ) {
    super(detail, options);
  }
}

export function createValidationError(path: string, message: string): ProblemError {
  return new ProblemError('validation_failed', `${path}: ${message}`, {
    errors: [{ path, message }],
  });
}

export function createNotFoundError(entityName: string, id: string): ProblemError {
  return new ProblemError('not_found', `${entityName} ${id} was not found`);
}

export function createOutageError(serviceName: string, cause: unknown): ProblemError {
  return new ProblemError('service_unavailable', `${serviceName} is unavailable`, {}, { cause });
}

export function convertZodError({ issues }: ZodError): ProblemError {
  const errors = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const detail = errors.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  return new ProblemError('validation_failed', detail, { errors });
}
