import type { QueryClient } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { storeMessage } from '@/services/queries/messageQueries';
import type { WorkerSocket } from '@/services/realtime/workerSocket';
import type { Message } from '@/types/models';

/** Stored as JSON in SQLite, so changing a released shape needs a migration. */
export type PendingMessage = Pick<Message, 'jobId' | 'clientId' | 'body'>;

export async function sendChatMessage(
  socket: WorkerSocket,
  queryClient: QueryClient,
  { jobId, clientId, body }: PendingMessage,
): Promise<void> {
  // Socket.IO would buffer the event, but retrying is the outbox's job.
  if (!socket.connected) {
    throw new ApiError('network_error');
  }
  const acknowledgement = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('chat:send', { jobId, clientId, body })
    .catch(() => {
      throw new ApiError('timeout');
    });
  if ('error' in acknowledgement) {
    throw new ApiError(acknowledgement.error.code);
  }
  storeMessage(queryClient, acknowledgement.message);
}
