import { expect, it, onTestFinished } from 'vitest';

import { backdateRow, queryRows } from '../support/database.js';
import { createPendingExtension, decideExtension } from '../support/extensions.js';
import { startTestServer, webhookReceiver } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

async function backdateExtensionAndTimer(extensionId: string, interval: string) {
  await backdateRow('extensions.created_at', extensionId, interval);
  await queryRows(
    'update graphile_worker._private_jobs set run_at = run_at - $2::interval where key = $1',
    [`extension:${extensionId}`, interval],
  );
}

it('accepts an approval after 9 minutes', async () => {
  const { extension } = await createPendingExtension();
  await backdateExtensionAndTimer(extension.id, '9 min');

  const response = await decideExtension(extension, 'approved');

  expect(response.body.state).toBe('approved');
});

it.each(['approved', 'rejected'] as const)(
  'refuses the decision %s after 10 minutes, even before the timer has run',
  async (state) => {
    const { extension } = await createPendingExtension();
    await backdateRow('extensions.created_at', extension.id, '10 min');

    const response = await decideExtension(extension, state);

    expect(response.body.code).toBe('extension_decided');
  },
);

it('returns the extension when a timely approval is repeated after 10 minutes', async () => {
  const { extension } = await createPendingExtension();
  await decideExtension(extension, 'approved');
  await backdateExtensionAndTimer(extension.id, '10 min');

  const response = await decideExtension(extension, 'approved');

  expect(response.body.state).toBe('approved');
});

it('emits the extension as rejected after 10 minutes without a decision', async () => {
  const { worker, extension } = await createPendingExtension();
  const { getEvents } = await connectSocket(worker.token);

  await backdateExtensionAndTimer(extension.id, '10 min');

  await expect
    .poll(() => getEvents('extension:update').at(-1))
    .toMatchObject({ id: extension.id, state: 'rejected' });
});

it('sends a push for the automatic rejection', async () => {
  const { worker, extension } = await createPendingExtension();

  await backdateExtensionAndTimer(extension.id, '10 min');

  await expect
    .poll(() => webhookReceiver.getPushes(worker.id).map((push) => push.id))
    .toContain(`extension_decision:${extension.id}`);
});

it('rejects an overdue extension whose timer is locked by a killed process', async () => {
  const { extension } = await createPendingExtension();
  await queryRows(
    `update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed' where key = $1`,
    [`extension:${extension.id}`],
  );
  await backdateExtensionAndTimer(extension.id, '10 min');

  const restartedServer = await startTestServer();
  onTestFinished(() => restartedServer.close());

  await expect
    .poll(() => queryRows('select state from extensions where id = $1', [extension.id]))
    .toEqual([{ state: 'rejected' }]);
});
