import { buildMessage } from '@/dev/fakes/server/records';

import { buildMessageRows } from './messageRows';

it('orders sent messages by server time, then pending messages by queue order', () => {
  const rows = buildMessageRows({
    sent: [
      buildMessage({ body: 'second', createdAt: '2026-11-02T15:00:00.002Z' }),
      buildMessage({ body: 'first', createdAt: '2026-11-02T15:00:00.001Z' }),
    ],
    pending: [buildMessage({ body: 'third' }), buildMessage({ body: 'fourth' })],
  });

  expect(rows.map(({ body }) => body)).toEqual(['first', 'second', 'third', 'fourth']);
});

it('shows a delivered message as sent while its acknowledgement is outstanding', () => {
  const message = buildMessage({ author: 'worker' });

  const rows = buildMessageRows({ sent: [message], pending: [message] });

  expect(rows).toMatchObject([{ status: 'sent' }]);
});

it('keeps the messages of two authors who use the same client id', () => {
  const customerMessage = buildMessage({ author: 'customer' });
  const workerMessage = buildMessage({ author: 'worker', clientId: customerMessage.clientId });

  expect(buildMessageRows({ sent: [customerMessage, workerMessage] })).toHaveLength(2);
});

it('starts a day at midnight in the device time zone', () => {
  const timestamps = ['2026-11-02T18:00-05:00', '2026-11-02T23:59-05:00', '2026-11-03T00:00-05:00'];

  const rows = buildMessageRows({
    sent: timestamps.map((createdAt) => buildMessage({ createdAt })),
  });

  expect(rows).toMatchObject([
    { isFirstOfDay: true },
    { isFirstOfDay: false },
    { isFirstOfDay: true },
  ]);
});
