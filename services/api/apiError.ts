import type { Problem } from '@/types/models';

/** The backend's codes, plus those of a request that got no usable reply. */
export type ApiErrorCode = Problem['code'] | 'network_error' | 'timeout' | 'unexpected_response';

const RETRYABLE_CODES: ApiErrorCode[] = [
  'network_error',
  'timeout',
  'unexpected_response',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly problem?: Problem,
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

/** True for a transient failure, after which the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  // The status covers a code that a newer backend sends and this build does not know.
  const status = error instanceof ApiError ? (error.problem?.status ?? 0) : 0;
  return (
    hasErrorCode(error, ...RETRYABLE_CODES) || status === 408 || status === 429 || status >= 500
  );
}
