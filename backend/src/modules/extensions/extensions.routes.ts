import { createRoute } from '@hono/zod-openapi';

import { customerAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { decideExtension, requestExtension } from './extensions.service.js';
import {
  extensionDecisionSchema,
  extensionRequestSchema,
  extensionSchema,
} from './extensions.validation.js';

export const extensionRoutes = createRouter();

extensionRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/jobs/{id}/extensions',
    summary: 'Ask the customer for more paid time',
    description:
      'Refusals: 409 `invalid_transition`, `extension_pending`, `extension_limit_reached`.',
    request: { params: idParamsSchema, body: defineJsonBody(extensionRequestSchema) },
    responses: {
      201: defineJsonResponse(extensionSchema, 'The pending extension'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { minutes } = context.req.valid('json');
    const workerId = context.get('workerId');
    return context.json(await requestExtension(context.env.runtime, workerId, id, minutes), 201);
  },
);

extensionRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'post',
    path: '/api/customer/extensions/{id}/decision',
    summary: 'Approve or reject an extension',
    description:
      'Repeating a decision changes nothing. Refusal: 409 `extension_decided` for the opposite decision, and for either one once `expiresAt` has passed without an approval.',
    request: { params: idParamsSchema, body: defineJsonBody(extensionDecisionSchema) },
    responses: {
      200: defineJsonResponse(extensionSchema, 'The extension'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { state } = context.req.valid('json');
    return context.json(await decideExtension(context.env.runtime, id, state), 200);
  },
);
