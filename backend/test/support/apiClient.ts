export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
      bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** For a setup step: returns the body, or throws so that the test fails at the real cause. */
export async function requireSuccess(request: ReturnType<ApiClient['sendRequest']>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Setup request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
