import { Webhook } from 'standardwebhooks';
import { expect, it, vi } from 'vitest';

import { enqueueWebhooks } from '../../src/core/webhooks.js';
import { database, queryRows } from '../support/database.js';
import { server, webhookReceiver } from '../support/server.js';
import { createTicket } from '../support/tickets.js';
import { WEBHOOK_SECRET } from '../support/webhookReceiver.js';

const QUEUE_TIMEOUT_MS = 20_000;

function getDeliveries(ticketId: string) {
  return webhookReceiver.deliveries.filter(({ data }) => data.id === ticketId);
}

/** Makes each queued webhook due now, and returns their count. */
async function skipBackoff() {
  const rows = await queryRows(
    `update graphile_worker._private_jobs set run_at = now()
     where payload -> 0 ->> 'webhookId' is not null returning id`,
  );
  return rows.length;
}

/** Raises one event and resolves once the queue has stopped retrying it. */
async function deliverAfterTwoFailures() {
  webhookReceiver.setResponder(({ data }) => (getDeliveries(data.id).length <= 2 ? 500 : 204));
  const { ticket } = await createTicket();
  await vi.waitUntil(async () => (await skipBackoff()) === 0, QUEUE_TIMEOUT_MS);
  return { ticket, deliveries: getDeliveries(ticket.id) };
}

it('delivers on the third attempt under the same webhook-id, then stops', async () => {
  const { deliveries } = await deliverAfterTwoFailures();

  const webhookIds = deliveries.map(({ headers }) => headers['webhook-id']);

  expect(webhookIds).toEqual(Array(3).fill(webhookIds[0]));
});

it('signs the third attempt so that standardwebhooks verifies it', async () => {
  const { ticket, deliveries } = await deliverAfterTwoFailures();
  const { rawBody, headers } = deliveries[2];

  const event = new Webhook(WEBHOOK_SECRET).verify(rawBody, headers);

  expect(event).toEqual({
    type: 'ticket.updated',
    timestamp: expect.any(String),
    data: { ...ticket, messages: [] },
  });
});

it('retries only the failed webhook of a batch', async () => {
  webhookReceiver.setResponder(({ data }) =>
    data.id === 'failing' && getDeliveries(data.id).length === 1 ? 500 : 204,
  );
  const events = [{ data: { id: 'failing' } }, { data: { id: 'passing' } }];
  const { config } = server.runtime;

  await enqueueWebhooks(database, config, 'push.requested', events);
  await vi.waitUntil(async () => (await skipBackoff()) === 0, QUEUE_TIMEOUT_MS);

  expect(events.map(({ data }) => getDeliveries(data.id).length)).toEqual([2, 1]);
});
