import { createRoute } from '@hono/zod-openapi';

import { backOfficeAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { messageInputSchema } from '../chat/chat.validation.js';
import { replyToTicket, setTicketState } from './ticketChanges.service.js';
import { getPhotoJpeg, getTicketDetail, listTickets } from './ticketQueries.service.js';
import { BACK_OFFICE_ACCESS } from './tickets.access.js';
import {
  PHOTO_HEADERS,
  photoResponses,
  replyResponses,
  ticketDetailResponses,
  ticketPageResponses,
} from './tickets.responses.js';
import { ticketListQuerySchema, ticketSchema, ticketUpdateSchema } from './tickets.validation.js';

export const backOfficeTicketRoutes = createRouter();

backOfficeTicketRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/tickets',
    summary: 'List tickets',
    request: { query: ticketListQuerySchema },
    responses: ticketPageResponses,
  }),
  async (context) => {
    const query = context.req.valid('query');
    const page = await listTickets(context.env.runtime.database, BACK_OFFICE_ACCESS, query);
    return context.json(page, 200);
  },
);

backOfficeTicketRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/tickets/{id}',
    summary: 'Get a ticket',
    request: { params: idParamsSchema },
    responses: ticketDetailResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const ticket = await getTicketDetail(context.env.runtime.database, BACK_OFFICE_ACCESS, id);
    return context.json(ticket, 200);
  },
);

backOfficeTicketRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'patch',
    path: '/api/back-office/tickets/{id}',
    summary: "Change a ticket's state",
    description: 'Closing is final: a later change is 409 `ticket_closed`.',
    request: { params: idParamsSchema, body: defineJsonBody(ticketUpdateSchema) },
    responses: { 200: defineJsonResponse(ticketSchema, 'The ticket'), default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { state } = context.req.valid('json');
    return context.json(await setTicketState(context.env.runtime, id, state), 200);
  },
);

backOfficeTicketRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/tickets/{id}/messages',
    summary: 'Reply to the worker',
    description: 'Refusal: 409 `ticket_closed`.',
    request: { params: idParamsSchema, body: defineJsonBody(messageInputSchema) },
    responses: replyResponses,
  }),
  async (context) => {
    const { runtime } = context.env;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    const { message, isRepeat } = await replyToTicket(runtime, BACK_OFFICE_ACCESS, id, input);
    return context.json(message, isRepeat ? 200 : 201);
  },
);

backOfficeTicketRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/photos/{id}',
    summary: "Get a ticket's photo",
    request: { params: idParamsSchema },
    responses: photoResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const jpeg = await getPhotoJpeg(context.env.runtime.database, BACK_OFFICE_ACCESS, id);
    return context.body(jpeg, 200, PHOTO_HEADERS);
  },
);
