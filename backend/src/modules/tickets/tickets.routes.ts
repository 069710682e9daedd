import { createRoute } from '@hono/zod-openapi';

import { authenticateWorker, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { limitBodySize, MAX_JSON_BYTES } from '../../core/limits.js';
import { pageQuerySchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { messageInputSchema } from '../chat/chat.validation.js';
import { createTicket } from './createTicket.service.js';
import { replyToTicket } from './ticketChanges.service.js';
import { getPhotoJpeg, getTicketDetail, listTickets } from './ticketQueries.service.js';
import { getWorkerAccess } from './tickets.access.js';
import {
  PHOTO_HEADERS,
  photoResponses,
  replyResponses,
  ticketDetailResponses,
  ticketPageResponses,
} from './tickets.responses.js';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  ticketFormSchema,
  ticketSchema,
} from './tickets.validation.js';

const MAX_FORM_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MAX_JSON_BYTES;

const uploadAudience: typeof workerAudience = {
  ...workerAudience,
  middleware: [authenticateWorker, limitBodySize(MAX_FORM_BYTES)],
};

export const ticketRoutes = createRouter();

ticketRoutes.openapi(
  createRoute({
    ...uploadAudience,
    method: 'post',
    path: '/api/tickets',
    summary: 'Open a support ticket',
    description:
      'Each photo is a JPEG, PNG or WebP image of at most 5 MB and 50 megapixels. A refusal names it in `errors`, as `photos.<index>`.',
    request: {
      body: { required: true, content: { 'multipart/form-data': { schema: ticketFormSchema } } },
    },
    responses: {
      200: defineJsonResponse(ticketSchema, 'A repeated clientId: the stored ticket'),
      201: defineJsonResponse(ticketSchema, 'The new ticket'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const form = context.req.valid('form');
    const workerId = context.get('workerId');
    const { ticket, isRepeat } = await createTicket(context.env.runtime, workerId, form);
    return context.json(ticket, isRepeat ? 200 : 201);
  },
);

ticketRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/tickets',
    summary: "List the worker's tickets",
    request: { query: pageQuerySchema },
    responses: ticketPageResponses,
  }),
  async (context) => {
    const access = getWorkerAccess(context.get('workerId'));
    const query = context.req.valid('query');
    return context.json(await listTickets(context.env.runtime.database, access, query), 200);
  },
);

ticketRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/tickets/{id}',
    summary: 'Get a ticket',
    request: { params: idParamsSchema },
    responses: ticketDetailResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const access = getWorkerAccess(context.get('workerId'));
    return context.json(await getTicketDetail(context.env.runtime.database, access, id), 200);
  },
);

ticketRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/tickets/{id}/messages',
    summary: 'Reply to support',
    description: 'A reply reopens a resolved ticket. Refusal: 409 `ticket_closed`.',
    request: { params: idParamsSchema, body: defineJsonBody(messageInputSchema) },
    responses: replyResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const access = getWorkerAccess(context.get('workerId'));
    const input = context.req.valid('json');
    const { message, isRepeat } = await replyToTicket(context.env.runtime, access, id, input);
    return context.json(message, isRepeat ? 200 : 201);
  },
);

ticketRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/photos/{id}',
    summary: "Get a photo of one of the worker's tickets",
    request: { params: idParamsSchema },
    responses: photoResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const access = getWorkerAccess(context.get('workerId'));
    const jpeg = await getPhotoJpeg(context.env.runtime.database, access, id);
    return context.body(jpeg, 200, PHOTO_HEADERS);
  },
);
