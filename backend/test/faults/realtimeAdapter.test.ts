import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';

import { logger } from '../../src/core/logger.js';
import { createRealtimeAdapter } from '../../src/core/realtimeAdapter.js';
import { databaseUrl } from '../support/database.js';
import { startTcpProxy } from './support/tcpProxy.js';

logger.silent = true;

async function startDatabaseProxy() {
  const proxy = await startTcpProxy(databaseUrl);
  onTestFinished(proxy.close);
  return proxy;
}

function createSocketServer(url = databaseUrl) {
  const adapter = createRealtimeAdapter(url);
  const io = new Server(createServer(), { adapter: adapter.adapterFactory });
  const onListen = vi.fn();
  adapter.events.on('listen', onListen);
  async function closeServer() {
    await io.close();
    await adapter.close();
  }
  return { io, onListen, close: closeServer, ready: once(adapter.events, 'listen') };
}

async function startReceiver() {
  const receiver = createSocketServer();
  onTestFinished(receiver.close);
  const receivedValues: number[] = [];
  receiver.io.on('value', (value) => receivedValues.push(value));
  await receiver.ready;
  return receivedValues;
}

it('closes before its first LISTEN has finished', async () => {
  await expect(createSocketServer().close()).resolves.toBeUndefined();
});

it('closes while PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy();
  const socketServer = createSocketServer(proxy.url);
  await socketServer.ready;

  proxy.setMode('reset');

  await expect(socketServer.close()).resolves.toBeUndefined();
});

it('publishes its queued events before it closes', async () => {
  const receivedValues = await startReceiver();
  const sender = createSocketServer();
  await sender.ready;

  for (let value = 0; value < 20; value += 1) {
    sender.io.serverSideEmit('value', value);
  }
  await sender.close();

  await expect.poll(() => receivedValues).toHaveLength(20);
});

it('still publishes after a connection failed during LISTEN', async () => {
  const receivedValues = await startReceiver();
  const proxy = await startDatabaseProxy();
  proxy.resetOnceAt('LISTEN');
  const sender = createSocketServer(proxy.url);
  onTestFinished(sender.close);
  // The failed query and the closed connection each cause a reconnection.
  await expect.poll(() => sender.onListen).toHaveBeenCalledTimes(2);

  sender.io.serverSideEmit('value', 1);

  await expect.poll(() => receivedValues).toEqual([1]);
});
