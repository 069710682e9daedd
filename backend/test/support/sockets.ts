import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { server } from './server.js';

/** Connects a socket that records its events, for use with `expect.poll`. */
export async function connectSocket(token: unknown, serverUrl = server.url) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());

  const events: { eventName: string; payload: unknown }[] = [];
  socket.onAny((eventName, payload) => events.push({ eventName, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  return {
    socket,
    getEvents: (eventName: string) =>
      events.filter((event) => event.eventName === eventName).map((event) => event.payload),
  };
}
