import { createApiClient, unwrapResult } from './apiClient';
import { isRetryableError } from './apiError';

function startRequest(fetchImplementation: typeof fetch) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  const endSlowRequest = jest.fn();
  const networkObserver = {
    onReachability: jest.fn(),
    onSlowRequest: jest.fn(() => endSlowRequest),
  };
  const api = createApiClient({ apiUrl: 'https://api.example.com', networkObserver });
  const onError = jest.fn();
  const completion = unwrapResult(api.GET('/api/me')).catch(onError);
  return { ...networkObserver, endSlowRequest, onError, completion };
}

function downloadCsv(body: string, headers: Record<string, string>): Promise<string> {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(body, { headers: { 'Content-Type': 'text/csv', ...headers } }));
  const networkObserver = { onReachability: jest.fn(), onSlowRequest: jest.fn() };
  const api = createApiClient({ apiUrl: 'https://api.example.com', networkObserver });
  const query = { from: '2026-11-01', to: '2026-11-30', timeZone: 'UTC' };
  return unwrapResult(api.GET('/api/earnings/export', { params: { query }, parseAs: 'text' }));
}

describe('a stalled request', () => {
  function startStalledRequest() {
    return startRequest(
      (_request, init) =>
        new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
    );
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [2999, 0],
    [3000, 1],
  ])('after %d ms has been reported as slow %d times', async (elapsedMs, expectedCount) => {
    const { onSlowRequest } = startStalledRequest();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onSlowRequest).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [14_999, []],
    [15_000, ['timeout']],
  ])('after %d ms has failed with %j', async (elapsedMs, expectedCodes) => {
    const { onError } = startStalledRequest();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onError.mock.calls.map(([error]) => error.code)).toEqual(expectedCodes);
  });

  it('is no longer reported as slow once it has timed out', async () => {
    const { endSlowRequest } = startStalledRequest();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(endSlowRequest).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [408, '', true],
  [429, '{"status":429,"code":"rate_limited"}', true],
  [502, '<h1>Bad Gateway</h1>', true],
  [503, '{"status":503,"code":"code_from_a_newer_backend"}', true],
  [409, '{"status":409,"code":"invalid_transition"}', false],
])('classifies status %d with body %j as retryable: %s', async (status, body, isRetryable) => {
  const { onError, completion } = startRequest(async () => new Response(body, { status }));

  await completion;

  expect(isRetryableError(onError.mock.calls[0][0])).toBe(isRetryable);
});

// Expo's fetch on Android resolves text() with the bytes that arrived before the connection broke.
describe('a truncated reply', () => {
  const JSON_HEADERS = { 'Content-Type': 'application/json' };

  it.each(['', '{"status":"onl'])('with the JSON body %j is a network error', async (body) => {
    const { onError, completion } = startRequest(
      async () => new Response(body, { headers: JSON_HEADERS }),
    );

    await completion;

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_error' }));
  });

  it('with fewer bytes than its Content-Length is a network error', async () => {
    const download = downloadCsv('Date,Total\r\n2026-11-01,3', { 'Content-Length': '30' });

    await expect(download).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('a complete CSV', () => {
  it('is accepted after its byte order mark is stripped', async () => {
    await expect(downloadCsv('Área\r\n', { 'Content-Length': '10' })).resolves.toBe('Área\r\n');
  });

  it('is accepted when compression made it longer', async () => {
    const headers = { 'Content-Length': '26', 'Content-Encoding': 'gzip' };

    await expect(downloadCsv('Date\r\n', headers)).resolves.toBe('Date\r\n');
  });
});
