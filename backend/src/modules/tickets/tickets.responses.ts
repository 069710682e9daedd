import { z } from '@hono/zod-openapi';

import { problemResponse } from '../../core/errorHandler.js';
import { defineJsonResponse } from '../../core/router.js';
import { ticketDetailSchema, ticketMessageSchema, ticketPageSchema } from './tickets.validation.js';

export const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'X-Content-Type-Options': 'nosniff',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  // A photo may show the customer's home, so no HTTP cache may keep it past a sign-out.
  'Cache-Control': 'private, no-store',
};

export const ticketPageResponses = {
  200: defineJsonResponse(
    ticketPageSchema,
    'A page of tickets. The counts ignore paging and filters; active means open or in progress',
  ),
  default: problemResponse,
};

export const ticketDetailResponses = {
  200: defineJsonResponse(ticketDetailSchema, 'The ticket and its messages, oldest message first'),
  default: problemResponse,
};

export const replyResponses = {
  200: defineJsonResponse(ticketMessageSchema, 'A repeated clientId: the stored message'),
  201: defineJsonResponse(ticketMessageSchema, 'The new message'),
  default: problemResponse,
};

export const photoResponses = {
  200: {
    description: 'The photo',
    content: { 'image/jpeg': { schema: z.string().openapi({ format: 'binary' }) } },
  },
  default: problemResponse,
};
