import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/types/api';
import type { Problem } from '@/types/models';

import { ApiError } from './apiError';
import { readCompleteBody } from './responseBody';

const SLOW_REQUEST_MS = 3000;
export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export interface NetworkObserver {
  /** Reports whether the latest request got any reply. */
  onReachability(isReachable: boolean): void;
  /** Called when a request has taken SLOW_REQUEST_MS. The returned function marks its end. */
  onSlowRequest(): () => void;
}

interface ApiClientOptions {
  apiUrl: string;
  networkObserver: NetworkObserver;
  token?: string;
  onUnauthorized?: () => void;
}

type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: Problem; response: Response };

async function fetchWithTimeout(request: Request, observer: NetworkObserver): Promise<Response> {
  const abortController = new AbortController();
  let endSlowRequest: (() => void) | undefined;
  const timers = [
    setTimeout(() => (endSlowRequest = observer.onSlowRequest()), SLOW_REQUEST_MS),
    setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS),
  ];

  try {
    const response = await fetch(request, { signal: abortController.signal });
    // The body is read here so that the timeout also covers a reply that stalls midway.
    const body = await readCompleteBody(response);
    observer.onReachability(true);
    return new Response(body || null, { status: response.status });
  } catch {
    observer.onReachability(false);
    throw new ApiError(abortController.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    timers.forEach(clearTimeout);
    endSlowRequest?.();
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, networkObserver, token, onUnauthorized } = options;
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    async fetch(request) {
      const response = await fetchWithTimeout(request, networkObserver);
      if (response.status === 401) {
        onUnauthorized?.();
      }
      return response;
    },
  });
}

function isSuccess<Data>(result: ApiResult<Data>): result is ApiResult<Data> & { data: Data } {
  return result.response.ok;
}

/** Returns the reply's data, or throws an ApiError: `await unwrapResult(api.GET('/api/me'))`. */
export async function unwrapResult<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await request;
  if (isSuccess(result)) {
    return result.data;
  }
  // A proxy's error page has no problem code.
  const problem: Problem | undefined = result.error;
  throw problem?.code ? new ApiError(problem.code, problem) : new ApiError('unexpected_response');
}
