import { expect, it } from 'vitest';

import { buildMessage, sendAsWorker } from '../support/chat.js';
import { createAcceptedJob, createWorker } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';

async function connectToChat() {
  const { worker, job } = await createAcceptedJob();
  const { socket } = await connectSocket(worker.token);
  return { job, socket };
}

it.each([[null], [42], ['text'], [[]], [{}], [Buffer.from('binary')]])(
  'acknowledges the payload %j with validation_failed',
  async (payload) => {
    const { socket } = await connectToChat();

    const acknowledgement = await socket.emitWithAck('chat:send', payload);

    expect(acknowledgement).toEqual({ error: { code: 'validation_failed' } });
  },
);

it.each(['jobId', 'clientId', 'body'])(
  'acknowledges an invalid %s with validation_failed',
  async (fieldName) => {
    const { job, socket } = await connectToChat();
    const values = [undefined, null, 42, '', 'a\0b', '\ud800', [], { length: 1 }, Buffer.from('a')];

    const acknowledgements = await Promise.all(
      values.map((value) => sendAsWorker(socket, job, { ...buildMessage(), [fieldName]: value })),
    );

    expect(acknowledgements).toEqual(values.map(() => ({ error: { code: 'validation_failed' } })));
  },
);

it.each([
  '2["chat:send"]',
  '2["chat:send",1,2,3]',
  '2["unknown"]',
  '2["error",{}]',
  '2[42]',
  '399[]',
])('keeps serving a socket after the packet %s', async (packet) => {
  const { job, socket } = await connectToChat();

  socket.io.engine.write(packet);

  expect(await sendAsWorker(socket, job)).toHaveProperty('message');
});

it.each(['9', '2{"a":', '2[]', '2[{"toString":1}]', '2["disconnect"]', '5x-[]', Buffer.from('a')])(
  'closes a socket that sends the undecodable packet %j',
  async (packet) => {
    const { socket } = await connectSocket((await createWorker()).token);

    socket.io.engine.write(packet);

    await expect.poll(() => socket.connected).toBe(false);
  },
);

it.each([[null], [{}], [['token']], ['a\0b'], ['\ud800']])(
  'refuses the token %j',
  async (token) => {
    await expect(connectSocket(token)).rejects.toThrow('unauthorized');
  },
);
