import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { request } from 'undici';
import { z } from 'zod';

import { getDatabaseTime } from './database.js';
import { enqueueTask, type Task } from './taskQueue.js';
import type { UnitOfWork } from './unitOfWork.js';

const DELIVERY_TIMEOUT_MS = 10_000;
// With graphile-worker's exponential backoff, the last attempt comes after about 28 hours.
const DELIVERY_OPTIONS = { maxAttempts: 14 };
// One job causes hundreds of pushes. They wait behind other webhooks, and are retried for 90 s.
const PUSH_DELIVERY_OPTIONS = { maxAttempts: 5, priority: 1 };
const MAX_DELIVERIES_PER_TASK = 25;

type WebhookType =
  | 'job.updated'
  | 'extension.requested'
  | 'message.created'
  | 'invoice.issued'
  | 'ticket.updated'
  | 'push.requested';

const deliverySchema = z.object({ webhookId: z.string(), body: z.string() });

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
  shutdownSignal?: AbortSignal,
): Promise<void> {
  // shutdownSignal lives as long as the process, so each request removes its listener.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(() => controller.abort(new WebhookTimeoutError()), DELIVERY_TIMEOUT_MS);
  shutdownSignal?.addEventListener('abort', abortRequest);
  try {
    const response = await request(url, { ...content, method: 'POST', signal: controller.signal });
    await response.body.dump();
    if (response.statusCode >= 300) {
      throw new WebhookStatusError(response.statusCode);
    }
  } finally {
    clearTimeout(timer);
    shutdownSignal?.removeEventListener('abort', abortRequest);
  }
}

export const deliverWebhookTask: Task = {
  name: 'deliver_webhook',
  async run({ config }, payload, shutdownSignal) {
    if (config.WEBHOOK_URL === undefined || config.WEBHOOK_SECRET === undefined) {
      return;
    }
    const { webhookId, body } = deliverySchema.parse(payload);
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

/** Each of `dataItems` becomes a webhook of its own. */
export async function enqueueWebhooks(
  { transaction, config }: Pick<UnitOfWork, 'transaction' | 'config'>,
  type: WebhookType,
  dataItems: object[],
): Promise<void> {
  if (config.WEBHOOK_URL === undefined) {
    return;
  }
  const timestamp = await getDatabaseTime(transaction);
  const deliveries = dataItems.map((data) => ({
    webhookId: `msg_${randomUUID()}`,
    body: JSON.stringify({ type, timestamp, data }),
  }));
  const options = type === 'push.requested' ? PUSH_DELIVERY_OPTIONS : DELIVERY_OPTIONS;
  while (deliveries.length > 0) {
    const batch = deliveries.splice(0, MAX_DELIVERIES_PER_TASK);
    await enqueueTask(transaction, deliverWebhookTask.name, batch, options);
  }
}

export function enqueueWebhook(unit: UnitOfWork, type: WebhookType, data: object): Promise<void> {
  return enqueueWebhooks(unit, type, [data]);
}
