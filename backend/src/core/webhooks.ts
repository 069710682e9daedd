import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { request } from 'undici';
import { z } from 'zod';

import type { Config } from '../config.js';
import { getDatabaseTime, type Executor } from './database.js';
import { enqueueTasks, type Task, type TaskEntry } from './taskQueue.js';
import type { UnitOfWork } from './unitOfWork.js';

const DELIVERY_TIMEOUT_MS = 10_000;
// With graphile-worker's exponential backoff, the last attempt comes after about 28 hours.
// The priority sorts webhooks after timers, so that finding a due timer scans no webhook backlog.
const DELIVERY_OPTIONS = { maxAttempts: 14, priority: 1 };
// One job causes hundreds of pushes. They wait behind other webhooks, and are retried for 90 s.
export const PUSH_DELIVERY_OPTIONS = { maxAttempts: 5, priority: 2 };
const MAX_DELIVERIES_PER_TASK = 25;

type WebhookType =
  | 'job.updated'
  | 'extension.requested'
  | 'message.created'
  | 'invoice.issued'
  | 'ticket.updated'
  | 'push.requested';

interface WebhookEvent {
  data: object;
  /** From this time on, the webhook is dropped instead of posted. */
  expiresAt?: Date;
}

const deliverySchema = z.object({
  webhookId: z.string(),
  body: z.string(),
  expiresAt: z.coerce.date().optional(),
});

class WebhookStatusError extends Error {
  constructor(readonly code: number) {
    super(`WEBHOOK_URL answered with status ${code}`);
  }
}

class WebhookTimeoutError extends Error {
  constructor() {
    super(`WEBHOOK_URL did not answer within ${DELIVERY_TIMEOUT_MS} ms`);
  }
}

async function postWebhook(
  url: string,
  content: { headers: Record<string, string>; body: string },
  shutdownSignal: AbortSignal,
): Promise<void> {
  // shutdownSignal lives as long as the process, so each request removes its listener.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(() => controller.abort(new WebhookTimeoutError()), DELIVERY_TIMEOUT_MS);
  shutdownSignal.addEventListener('abort', abortRequest);
  try {
    const response = await request(url, { ...content, method: 'POST', signal: controller.signal });
    await response.body.dump();
    if (response.statusCode >= 300) {
      throw new WebhookStatusError(response.statusCode);
    }
  } finally {
    clearTimeout(timer);
    shutdownSignal.removeEventListener('abort', abortRequest);
  }
}

export const deliverWebhookTask: Task = {
  name: 'deliver_webhook',
  async run({ config }, payload, { startedAt, shutdownSignal }) {
    if (config.WEBHOOK_URL === undefined || config.WEBHOOK_SECRET === undefined) {
      return;
    }
    const { webhookId, body, expiresAt } = deliverySchema.parse(payload);
    if (expiresAt !== undefined && expiresAt <= startedAt) {
      return;
    }
    const sentAt = new Date();
    const headers = {
      'content-type': 'application/json',
      'webhook-id': webhookId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(config.WEBHOOK_SECRET).sign(webhookId, sentAt, body),
    };
    await postWebhook(config.WEBHOOK_URL, { headers, body }, shutdownSignal);
  },
};

/** Each of `events` becomes a webhook of its own. */
export async function enqueueWebhooks(
  executor: Executor,
  config: Config,
  type: WebhookType,
  events: WebhookEvent[],
): Promise<void> {
  if (config.WEBHOOK_URL === undefined) {
    return;
  }
  const timestamp = await getDatabaseTime(executor);
  const deliveries = events.map(({ data, expiresAt }) => ({
    webhookId: `msg_${randomUUID()}`,
    body: JSON.stringify({ type, timestamp, data }),
    expiresAt,
  }));
  const options = type === 'push.requested' ? PUSH_DELIVERY_OPTIONS : DELIVERY_OPTIONS;
  const batches: TaskEntry[] = [];
  while (deliveries.length > 0) {
    batches.push({ payload: deliveries.splice(0, MAX_DELIVERIES_PER_TASK), ...options });
  }
  await enqueueTasks(executor, deliverWebhookTask.name, batches);
}

export function enqueueWebhook(unit: UnitOfWork, type: WebhookType, data: object): Promise<void> {
  return enqueueWebhooks(unit.transaction, unit.config, type, [{ data }]);
}
