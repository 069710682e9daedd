import { createRoute, z } from '@hono/zod-openapi';

import { backOfficeAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema, pageQuerySchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { listWorkers, setSuspension } from './accounts.service.js';
import { deleteAccount } from './deleteAccount.service.js';
import { workerSchema } from './workers.validation.js';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'delete',
    path: '/api/me',
    summary: 'Delete the account',
    description:
      'Erases personal data and keeps invoices. Refusals: 409 `worker_busy`, 409 `payout_pending`.',
    responses: { 204: { description: 'Deleted' }, default: problemResponse },
  }),
  async (context) => {
    await deleteAccount(context.env.runtime, context.get('workerId'));
    return context.body(null, 204);
  },
);

accountRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/workers',
    summary: 'List workers',
    request: { query: pageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(workerSchema), 'A page of workers'),
      default: problemResponse,
    },
  }),
  async (context) =>
    context.json(await listWorkers(context.env.runtime, context.req.valid('query')), 200),
);

accountRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'patch',
    path: '/api/back-office/workers/{id}',
    summary: 'Suspend a worker, or end the suspension',
    description:
      'Suspension sets the worker offline, ends the session and blocks sign-in. Refusal: 409 `worker_busy`.',
    request: {
      params: idParamsSchema,
      body: defineJsonBody(z.object({ isSuspended: z.boolean() })),
    },
    responses: { 200: defineJsonResponse(workerSchema, 'The worker'), default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { isSuspended } = context.req.valid('json');
    return context.json(await setSuspension(context.env.runtime, id, isSuspended), 200);
  },
);
