import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import { getDatabaseTime } from './database.js';
import { enqueueTask, type Task } from './taskQueue.js';
import type { UnitOfWork } from './unitOfWork.js';

const DELIVERY_TIMEOUT_MS = 10_000;
// With graphile-worker's exponential backoff, the last attempt comes after about 28 hours.
const MAX_DELIVERY_ATTEMPTS = 14;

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
  request: RequestInit,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  // shutdownSignal lives as long as the process, so each request removes its listener.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(() => controller.abort(new WebhookTimeoutError()), DELIVERY_TIMEOUT_MS);
  shutdownSignal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      ...request,
      method: 'POST',
      redirect: 'manual',
      signal: controller.signal,
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new WebhookStatusError(response.status);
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

export async function enqueueWebhook(
  { transaction, config }: Pick<UnitOfWork, 'transaction' | 'config'>,
  type: WebhookType,
  data: object,
): Promise<void> {
  if (config.WEBHOOK_URL === undefined) {
    return;
  }
  const body = JSON.stringify({ type, timestamp: await getDatabaseTime(transaction), data });
  await enqueueTask(
    transaction,
    deliverWebhookTask.name,
    { webhookId: `msg_${randomUUID()}`, body },
    { maxAttempts: MAX_DELIVERY_ATTEMPTS },
  );
}
