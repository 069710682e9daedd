import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

import { OFFER_ALERT } from '../testing/expoFixtures';
import { createFakePushGateway } from './fakePushGateway';

it('receives a push sent to the socket of its session', async () => {
  const httpServer = createServer();
  const socketServer = new Server(httpServer);
  socketServer.on('connection', (socket) => {
    if (socket.handshake.auth.token === 'session-1') socket.emit('push:message', OFFER_ALERT);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const gateway = createFakePushGateway(`http://127.0.0.1:${port}`);
  const message = new Promise((resolve) => gateway.onMessage(resolve));

  await gateway.register('session-1');
  const alert = await message;
  gateway.unregister();
  await socketServer.close();

  expect(alert).toEqual(OFFER_ALERT);
});
