import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Config } from '../../config.js';
import type { Database } from '../../core/database.js';
import { pushPayloadSchema, type PushSender } from '../../core/push.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhook } from '../../core/webhooks.js';
import { workers } from '../workers/workers.model.js';

// A push that is minutes late is of no use, so retries stop early.
const MAX_SEND_ATTEMPTS = 3;

const pushSchema = z.object({ workerId: z.string(), payload: pushPayloadSchema });
const taskPayloadSchema = z.object({ pushes: z.array(pushSchema) });

export type Push = z.infer<typeof pushSchema>;

export const sendPushesTask: Task = {
  name: 'send_pushes',
  async run({ database, pushSender }, taskPayload) {
    const { pushes } = taskPayloadSchema.parse(taskPayload);
    const workerIds = pushes.map((push) => push.workerId);
    const recipients = await database
      .select({ id: workers.id })
      .from(workers)
      .where(and(inArray(workers.id, workerIds), eq(workers.isAlertingEnabled, true)));
    const recipientIds = new Set(recipients.map((recipient) => recipient.id));

    for (const { workerId, payload } of pushes) {
      if (recipientIds.has(workerId)) {
        await pushSender.send(workerId, payload);
      }
    }
  },
};

export async function enqueuePushes({ transaction }: UnitOfWork, pushes: Push[]): Promise<void> {
  await enqueueTask(
    transaction,
    sendPushesTask.name,
    { pushes },
    { maxAttempts: MAX_SEND_ATTEMPTS },
  );
}

/** Hands each push to the operator's relay as a `push.requested` webhook. */
export function createWebhookPushSender(config: Config, database: Database): PushSender {
  return {
    async send(workerId, payload) {
      if (config.WEBHOOK_URL === undefined) {
        return;
      }
      const [device] = await database
        .select({ token: workers.pushToken, platform: workers.pushPlatform })
        .from(workers)
        .where(eq(workers.id, workerId));
      const data = { workerId, ...device, payload };
      await enqueueWebhook({ transaction: database, config }, 'push.requested', data);
    },
  };
}
