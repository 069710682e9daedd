import { and, eq } from 'drizzle-orm';

import { getDatabaseTime, getOnlyRow, type Executor } from '../../core/database.js';
import { ProblemError } from '../../core/errors.js';
import { createPage, getPageClauses, type Page, type PageQuery } from '../../core/pagination.js';
import type { PushPayload } from '../../core/push.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import { lockJobRow, lockWorkerJobRow } from '../jobs/jobChanges.service.js';
import { getCustomerJob, getWorkerJob } from '../jobs/jobQueries.service.js';
import type { JobRow } from '../jobs/jobs.model.js';
import { getAssignedWorkerId } from '../jobs/jobs.rules.js';
import { enqueuePushes } from '../push/push.service.js';
import { lockSignedInWorkerRow } from '../workers/workers.service.js';
import { chatThreads, messages, type MessageRow } from './chat.model.js';
import { isChatOpen } from './chat.rules.js';
import type { Message, MessageInput } from './chat.validation.js';

interface SendResult {
  message: Message;
  isRepeat: boolean;
}

function serializeMessage({ id, jobId, clientId, author, body, createdAt }: MessageRow): Message {
  return { id, jobId, clientId, author, body, createdAt };
}

// The push omits the message body, which is free text and may name the street.
function createMessagePush(job: JobRow, message: Message): PushPayload {
  return {
    id: `chat_message:${message.id}`,
    type: 'chat_message',
    title: 'New message',
    body: `${job.customerFirstName} sent you a message.`,
    targetId: job.id,
  };
}

async function publishMessage(unit: UnitOfWork, job: JobRow, message: Message): Promise<void> {
  const workerId = getAssignedWorkerId(job);
  const { externalConversationId } = getOnlyRow(
    await unit.transaction.select().from(chatThreads).where(eq(chatThreads.jobId, job.id)),
  );
  unit.emitAfterCommit(workerId, 'chat:message', message);
  await enqueueWebhook(unit, 'message.created', { ...message, externalConversationId });
  if (message.author === 'customer') {
    await enqueuePushes(unit, [{ workerId, payload: createMessagePush(job, message) }]);
  }
}

/** Call with the job locked, which serializes repeats of one `clientId`. */
async function addMessage(
  unit: UnitOfWork,
  job: JobRow,
  author: Message['author'],
  { clientId, body }: MessageInput,
): Promise<SendResult> {
  const { transaction } = unit;
  // Checked first: a sender who lost the acknowledgement may retry after the thread has closed.
  const [storedRow] = await transaction
    .select()
    .from(messages)
    .where(
      and(eq(messages.jobId, job.id), eq(messages.author, author), eq(messages.clientId, clientId)),
    );
  if (storedRow !== undefined) {
    return { message: serializeMessage(storedRow), isRepeat: true };
  }
  if (!isChatOpen(job, await getDatabaseTime(transaction))) {
    throw new ProblemError(
      'chat_closed',
      `The chat of job ${job.id} is closed; job.state is ${job.state}`,
    );
  }

  const row = getOnlyRow(
    await transaction
      .insert(messages)
      .values({ jobId: job.id, clientId, author, body, isUnread: author === 'customer' })
      .returning(),
  );
  const message = serializeMessage(row);
  await publishMessage(unit, job, message);
  return { message, isRepeat: false };
}

export function sendWorkerMessage(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  input: MessageInput,
): Promise<SendResult> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockWorkerJobRow(unit.transaction, workerId, jobId);
    // An account deletion erases the worker's messages, so none may be stored after it.
    await lockSignedInWorkerRow(unit.transaction, workerId);
    return addMessage(unit, job, 'worker', input);
  });
}

export function sendCustomerMessage(
  runtime: Runtime,
  jobId: string,
  input: MessageInput,
): Promise<SendResult> {
  return runUnitOfWork(runtime, async (unit) => {
    const job = await lockJobRow(unit.transaction, jobId);
    return addMessage(unit, job, 'customer', input);
  });
}

async function findMessagePage(
  executor: Executor,
  jobId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const clauses = getPageClauses(messages.createdAt, messages.id, query);
  const rows = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.jobId, jobId), clauses.where))
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  return createPage(rows.map(serializeMessage), query, (message) => message.createdAt);
}

export async function listWorkerMessages(
  runtime: Runtime,
  workerId: string,
  jobId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const job = await getWorkerJob(runtime, workerId, jobId);
  return findMessagePage(runtime.database, job.id, query);
}

export async function listCustomerMessages(
  { database }: Runtime,
  jobId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const job = await getCustomerJob(database, jobId);
  return findMessagePage(database, job.id, query);
}

export async function markMessagesRead(
  runtime: Runtime,
  workerId: string,
  jobId: string,
): Promise<void> {
  const job = await getWorkerJob(runtime, workerId, jobId);
  await runtime.database
    .update(messages)
    .set({ isUnread: false })
    .where(and(eq(messages.jobId, job.id), eq(messages.isUnread, true)));
}
