import type { WorkerSocket } from '@/services/realtime/workerSocket';

/**
 * Runs `prefetchData` on the first connection, and returns the function that runs it again.
 * A failed run is repeated on the next connection.
 */
export function schedulePrefetch(
  socket: WorkerSocket,
  prefetchData: () => Promise<void>,
): () => void {
  let isPrefetchDue = true;

  function runPrefetch(): void {
    isPrefetchDue = false;
    prefetchData().catch(() => {
      isPrefetchDue = true;
    });
  }

  socket.on('connect', () => {
    if (isPrefetchDue) {
      runPrefetch();
    }
  });
  return runPrefetch;
}
