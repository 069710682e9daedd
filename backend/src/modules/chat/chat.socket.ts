import { toProblemError } from '../../core/errorHandler.js';
import {
  convertZodError,
  ProblemError,
  STATUS_BY_PROBLEM_CODE,
  type ProblemCode,
} from '../../core/errors.js';
import { consumeRateLimit } from '../../core/limits.js';
import { logError } from '../../core/logger.js';
import type { WorkerSocket } from '../../core/realtime.js';
import type { Runtime } from '../../core/runtime.js';
import { sendWorkerMessage } from './chat.service.js';
import { chatSendSchema, type Message } from './chat.validation.js';

type Acknowledgement = { message: Message } | { error: { code: ProblemCode } };
type AcknowledgementCallback = (acknowledgement: Acknowledgement) => void;

function isCallback(argument: unknown): argument is AcknowledgementCallback {
  return typeof argument === 'function';
}

async function handleChatSend(
  runtime: Runtime,
  socket: WorkerSocket,
  payload: unknown,
): Promise<Acknowledgement> {
  await consumeRateLimit(runtime.workerRateLimiter, socket.data.workerId);
  // A socket can outlive the session that it connected with.
  const workerId = await runtime.findWorkerIdByToken(String(socket.handshake.auth.token));
  if (workerId === undefined) {
    throw new ProblemError('unauthorized', 'The session of this socket has ended');
  }
  const result = chatSendSchema.safeParse(payload);
  if (!result.success) {
    throw convertZodError(result.error);
  }
  const { message } = await sendWorkerMessage(runtime, workerId, result.data.jobId, result.data);
  return { message };
}

function handleChatSendError(error: unknown): Acknowledgement {
  const { code } = toProblemError(error);
  if (STATUS_BY_PROBLEM_CODE[code] >= 500) {
    logError('chat:send failed', error);
  }
  return { error: { code } };
}

export function registerChatHandlers(runtime: Runtime, socket: WorkerSocket): void {
  // The client chooses the arguments, so the payload or the callback may be missing.
  socket.on('chat:send', (...eventArguments: unknown[]) => {
    const [payload] = eventArguments;
    const acknowledge = eventArguments.find(isCallback);
    void handleChatSend(runtime, socket, payload).catch(handleChatSendError).then(acknowledge);
  });
}
