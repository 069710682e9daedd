import { randomUUID } from 'node:crypto';

import { z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isDatabaseOutage } from './database.js';
import {
  createOutageError,
  createValidationError,
  ProblemError,
  STATUS_BY_PROBLEM_CODE,
} from './errors.js';
import { logError } from './logger.js';

const problemSchema = z
  .object({
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_PROBLEM_CODE)),
    detail: z.string(),
    requestId: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    attemptsRemaining: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .openapi('Problem');

/** The `default` response of every route. */
export const problemResponse = {
  description: 'A refusal or failure, identified by `code`',
  content: { 'application/problem+json': { schema: problemSchema } },
};

export function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 400) {
    return createValidationError('body', error.message);
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ProblemError(
      'unsupported_media_type',
      'Content-Type must be application/json, or multipart/form-data for an upload',
    );
  }
  if (isDatabaseOutage(error)) {
    return createOutageError('The database', error);
  }
  return new ProblemError('internal_error', 'The request failed unexpectedly');
}

export function handleError(error: unknown, context: Context): Response {
  const { code, message: detail, fields } = toProblemError(error);
  const status = STATUS_BY_PROBLEM_CODE[code];
  const requestId = randomUUID();

  if (status >= 500) {
    const { method, path } = context.req;
    logError('Request failed', error, { requestId, method, path, status });
  }
  if (status === 401) {
    context.header('WWW-Authenticate', 'Bearer');
  }
  if (fields.retryAfterSeconds !== undefined) {
    context.header('Retry-After', String(fields.retryAfterSeconds));
  }
  return context.json({ status, code, detail, requestId, ...fields }, status, {
    'Content-Type': 'application/problem+json',
  });
}
