import { expect, it, vi } from 'vitest';

import { logger } from '../../src/core/logger.js';
import { purgeStalePushesTask } from '../../src/core/taskMaintenance.js';
import { deliverWebhookTask } from '../../src/core/webhooks.js';
import { queryRows } from '../support/database.js';
import { createOfferedJob } from '../support/factories.js';
import { server, webhookReceiver } from '../support/server.js';

const QUEUE_TIMEOUT_MS = 20_000;

/** Waits for the webhook that contains `text` to fail, and postpones its retry by a day. */
function postponeFailedWebhook(text: string) {
  return vi.waitUntil(async () => {
    const [task] = await queryRows(
      `update graphile_worker._private_jobs set run_at = now() + interval '1 day'
       where strpos(payload::text, $1) > 0 and last_error is not null and locked_at is null
       returning id, payload`,
      [text],
    );
    return task;
  }, QUEUE_TIMEOUT_MS);
}

logger.silent = true;
webhookReceiver.setResponder(() => 500);

it.each([
  ['posts', 'before', -1, 1],
  ['drops', 'at', 0, 0],
])(
  "%s an offer's queued push %s the offer's expiry",
  async (_verb, _time, offsetMs, expectedCount) => {
    const { worker, offer } = await createOfferedJob();
    const task = await postponeFailedWebhook(offer.id);
    const earlierCount = webhookReceiver.getPushes(worker.id).length;

    await Promise.allSettled([
      deliverWebhookTask.run(server.runtime, task.payload[0], {
        startedAt: new Date(Date.parse(offer.expiresAt) + offsetMs),
        shutdownSignal: new AbortController().signal,
      }),
    ]);

    expect(webhookReceiver.getPushes(worker.id)).toHaveLength(earlierCount + expectedCount);
  },
);

it.each([
  ['keeps', 'push', '4 min', 1],
  ['deletes', 'push', '6 min', 0],
  ['keeps', 'job update', '6 min', 1],
])('%s a %s that was queued %s ago', async (_verb, webhookKind, age, expectedCount) => {
  const { job, offer } = await createOfferedJob();
  const task = await postponeFailedWebhook(webhookKind === 'push' ? offer.id : job.id);
  await queryRows(
    'update graphile_worker._private_jobs set created_at = now() - $2::interval where id = $1',
    [task.id, age],
  );

  await purgeStalePushesTask.run(server.runtime, {});

  const tasks = await queryRows('select from graphile_worker.jobs where id = $1', [task.id]);
  expect(tasks).toHaveLength(expectedCount);
});
