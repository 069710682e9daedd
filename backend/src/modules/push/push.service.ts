import DataLoader from 'dataloader';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Config } from '../../config.js';
import type { Database } from '../../core/database.js';
import { pushPayloadSchema, type PushSender } from '../../core/push.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import { enqueueWebhooks } from '../../core/webhooks.js';
import { workers } from '../workers/workers.model.js';

// A push that is minutes late is of no use, so retries stop early.
const MAX_SEND_ATTEMPTS = 3;

const pushSchema = z.object({
  workerId: z.string(),
  payload: pushPayloadSchema,
  expiresAt: z.coerce.date().optional(),
});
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

    await Promise.all(
      pushes
        .filter(({ workerId }) => recipientIds.has(workerId))
        .map(({ workerId, payload, expiresAt }) => pushSender.send(workerId, payload, expiresAt)),
    );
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

async function enqueuePushWebhooks(
  config: Config,
  database: Database,
  pushes: readonly Push[],
): Promise<void> {
  const workerIds = pushes.map((push) => push.workerId);
  const devices = await database
    .select({ workerId: workers.id, token: workers.pushToken, platform: workers.pushPlatform })
    .from(workers)
    .where(inArray(workers.id, workerIds));
  const deviceByWorkerId = new Map(devices.map((device) => [device.workerId, device]));
  const events = pushes.map(({ workerId, payload, expiresAt }) => ({
    data: { ...deviceByWorkerId.get(workerId), payload },
    expiresAt,
  }));
  await enqueueWebhooks(database, config, 'push.requested', events);
}

/** Posts each push to the operator's relay as a `push.requested` webhook. */
export function createWebhookPushSender(config: Config, database: Database): PushSender {
  // Collects the pushes that are sent together, so that a job's offers share their queries.
  const pushBatcher = new DataLoader(
    async (pushes: readonly Push[]) => {
      await enqueuePushWebhooks(config, database, pushes);
      return pushes;
    },
    { cache: false },
  );
  return {
    async send(workerId, payload, expiresAt) {
      if (config.WEBHOOK_URL !== undefined) {
        await pushBatcher.load({ workerId, payload, expiresAt });
      }
    },
  };
}
