import { createRoute } from '@hono/zod-openapi';

import { customerAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema, pageQuerySchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import {
  listCustomerMessages,
  listWorkerMessages,
  markMessagesRead,
  sendCustomerMessage,
} from './chat.service.js';
import { messageInputSchema, messageSchema } from './chat.validation.js';

export const chatRoutes = createRouter();

const messagePageResponses = {
  200: defineJsonResponse(createPageSchema(messageSchema), 'A page of messages'),
  default: problemResponse,
};

chatRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/jobs/{id}/messages',
    summary: "List a job's chat messages",
    description: 'A worker sends messages with the `chat:send` socket event.',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: messagePageResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    const page = await listWorkerMessages(context.env.runtime, context.get('workerId'), id, query);
    return context.json(page, 200);
  },
);

chatRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/jobs/{id}/messages/read',
    summary: "Mark the customer's messages as read",
    request: { params: idParamsSchema },
    responses: { 204: { description: 'No message is unread' }, default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    await markMessagesRead(context.env.runtime, context.get('workerId'), id);
    return context.body(null, 204);
  },
);

chatRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'get',
    path: '/api/customer/jobs/{id}/messages',
    summary: "List a job's chat messages",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: messagePageResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    return context.json(await listCustomerMessages(context.env.runtime, id, query), 200);
  },
);

chatRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'post',
    path: '/api/customer/jobs/{id}/messages',
    summary: 'Send a message to the worker',
    description:
      'Refusal: 409 `chat_closed` before acceptance, after cancellation and from 24 hours after completion.',
    request: { params: idParamsSchema, body: defineJsonBody(messageInputSchema) },
    responses: {
      200: defineJsonResponse(messageSchema, 'A repeated clientId: the stored message'),
      201: defineJsonResponse(messageSchema, 'The new message'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    const { message, isRepeat } = await sendCustomerMessage(context.env.runtime, id, input);
    return context.json(message, isRepeat ? 200 : 201);
  },
);
