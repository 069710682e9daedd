export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves to the response body, and throws unless the status is 2xx. */
export function createApiClient(baseUrl: string, token?: string) {
  const bindMethod = (method: string) => async (path: string, body?: object) => {
    const isMultipart = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(!isMultipart && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.headers.get('content-type')?.includes('json')
      ? response.json()
      : response.text();
  };

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
