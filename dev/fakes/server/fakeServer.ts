import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { Server } from 'socket.io';

import type { ApiSchemas, Problem } from '@/types/models';
import type { ClientEvents, ServerEvents } from '@/types/socketEvents';

import { createAccountRoutes } from './accountRoutes';
import { changeJob, createJobRoutes } from './jobRoutes';
import { createMoneyRoutes } from './moneyRoutes';
import { buildMessage } from './records';
import { createServerState, type ServerState } from './serverState';
import { createTicketRoutes } from './ticketRoutes';

const PUBLIC_ROUTES = ['GET /api/health', 'POST /api/auth/codes', 'POST /api/auth/sessions'];

type Refusal = Pick<Problem, 'code'> & Partial<Problem> & { status: ContentfulStatusCode };

/** In each method, `route` is a method and a path, such as `GET /api/me`. */
export interface FakeServer {
  url: string;
  state: ServerState;
  io: Server<ClientEvents, ServerEvents>;
  /** One entry per request to `route`: its JSON body, or undefined. */
  getRequests(route: string): unknown[];
  /** Makes `route` refuse, or never answer. Null restores it. */
  overrideRoute(route: string, behavior: Refusal | 'stall' | null): void;
  /** False drops every connection and refuses new ones, as a lost signal does. */
  setReachable(isReachable: boolean): void;
  /** Changes the stored job and emits `job:update`. */
  publishJob(job: ApiSchemas['Job'], changes: Partial<ApiSchemas['Job']>): void;
  close(): Promise<void>;
}

function sendProblem(context: Context, refusal: Refusal): Response {
  return context.json({ detail: refusal.code, requestId: 'test', ...refusal }, refusal.status);
}

function handleSockets(io: FakeServer['io'], state: ServerState): void {
  io.use((socket, next) =>
    next(socket.handshake.auth.token === state.token ? undefined : new Error('unauthorized')),
  );
  io.on('connection', (socket) => {
    socket.on('chat:send', (sentMessage, acknowledge) => {
      let message = state.messages.find(({ clientId }) => clientId === sentMessage.clientId);
      if (message === undefined) {
        message = buildMessage({ ...sentMessage, author: 'worker' });
        state.messages.unshift(message);
        io.emit('chat:message', message);
      }
      acknowledge({ message });
    });
  });
}

/** Starts the worker API and a Socket.IO server on loopback, over in-memory state. */
export async function startFakeServer(
  initialState: Partial<ServerState> = {},
): Promise<FakeServer> {
  const state = createServerState(initialState);
  const requests: { route: string; body: unknown }[] = [];
  const behaviorByRoute = new Map<string, Refusal | 'stall' | null>();

  const app = new Hono()
    .use(async (context, next) => {
      const route = `${context.req.method} ${context.req.path}`;
      const isJson = context.req.header('content-type') === 'application/json';
      requests.push({ route, body: isJson ? await context.req.json() : undefined });
      const isAuthorized = context.req.header('authorization') === `Bearer ${state.token}`;
      if (!isAuthorized && !PUBLIC_ROUTES.includes(route)) {
        return sendProblem(context, { status: 401, code: 'unauthorized' });
      }
      const behavior = behaviorByRoute.get(route);
      if (behavior === 'stall') {
        return new Promise<never>(() => undefined);
      }
      return behavior ? sendProblem(context, behavior) : next();
    })
    .route('/api', createAccountRoutes(state))
    .route('/api', createJobRoutes(state))
    .route('/api', createMoneyRoutes(state))
    .route('/api', createTicketRoutes(state))
    .onError((error, context) =>
      error instanceof HTTPException
        ? sendProblem(context, { status: 404, code: 'not_found' })
        : sendProblem(context, { status: 500, code: 'internal_error', detail: error.message }),
    );

  const httpServer = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  const connections = new Set<Socket>();
  let isReachable = true;
  httpServer.on('connection', (connection) =>
    isReachable ? connections.add(connection) : connection.resetAndDestroy(),
  );
  const io: FakeServer['io'] = new Server(httpServer, { transports: ['websocket'] });
  handleSockets(io, state);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function setReachable(nextIsReachable: boolean): void {
    isReachable = nextIsReachable;
    if (!isReachable) {
      connections.forEach((connection) => connection.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    io,
    setReachable,
    getRequests: (route) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
    overrideRoute: (route, behavior) => behaviorByRoute.set(route, behavior),
    publishJob: (job, changes) => io.emit('job:update', changeJob(job, changes)),
    close() {
      setReachable(false);
      return io.close();
    },
  };
}
