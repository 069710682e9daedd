/** Runs `onReply` between the server's next reply to `route` and its delivery to the app. */
function interceptNextReply(route: string, onReply: () => Promise<void>): void {
  const originalFetch = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, init) => {
    if (
      !(request instanceof Request) ||
      `${request.method} ${new URL(request.url).pathname}` !== route
    ) {
      return originalFetch(request, init);
    }
    fetchSpy.mockRestore();
    const response = await originalFetch(request, init);
    await onReply();
    return response;
  });
}

/** The server handles the next request to `route`, and the app sees a network error. */
export function dropNextReply(route: string): void {
  interceptNextReply(route, () => Promise.reject(new Error(`Dropped the reply to ${route}`)));
}

/** Resolves once the server has replied to `route`, with the function that delivers the reply. */
export function delayNextReply(route: string): Promise<() => void> {
  return new Promise((resolve) => {
    interceptNextReply(route, () => new Promise((deliverReply) => resolve(deliverReply)));
  });
}
