/** Some `text()` implementations strip a byte order mark, which Content-Length counts. */
const BYTE_ORDER_MARK_BYTE_COUNT = 3;

function assertContentLength(body: string, contentLength: number): void {
  const byteCount = new TextEncoder().encode(body).length;
  if (byteCount + BYTE_ORDER_MARK_BYTE_COUNT < contentLength) {
    throw new Error(`Content-Length is ${contentLength}, received ${byteCount} bytes`);
  }
}

/**
 * Returns the body of `response`, and throws if it is truncated. When the connection breaks midway,
 * Expo's fetch on Android resolves `text()` with the part that has arrived.
 */
export async function readCompleteBody(response: Response): Promise<string> {
  const { headers, status } = response;
  const body = await response.text();
  if (status === 204) {
    return body;
  }
  if (headers.get('Content-Type')?.includes('json')) {
    // Unlike Content-Length, this check also works behind a compressing proxy.
    JSON.parse(body);
  } else if (!headers.has('Content-Encoding')) {
    assertContentLength(body, Number(headers.get('Content-Length')));
  }
  return body;
}
