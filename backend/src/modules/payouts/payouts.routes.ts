import { createRoute } from '@hono/zod-openapi';

import { backOfficeAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { listPayouts, listWorkerPayouts } from './payouts.service.js';
import { paymentSchema, payoutListQuerySchema, payoutSchema } from './payouts.validation.js';
import { payPayout } from './payPayout.service.js';

export const payoutRoutes = createRouter();

const payoutPageResponses = {
  200: defineJsonResponse(createPageSchema(payoutSchema), 'A page of payouts, excluding tax'),
  default: problemResponse,
};

payoutRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/payouts',
    summary: "List the worker's payouts",
    request: { query: payoutListQuerySchema },
    responses: payoutPageResponses,
  }),
  async (context) => {
    const query = context.req.valid('query');
    const page = await listWorkerPayouts(context.env.runtime, context.get('workerId'), query);
    return context.json(page, 200);
  },
);

payoutRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/payouts',
    summary: 'List payouts',
    request: { query: payoutListQuerySchema },
    responses: payoutPageResponses,
  }),
  async (context) =>
    context.json(await listPayouts(context.env.runtime, context.req.valid('query')), 200),
);

payoutRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/payouts/{id}/pay',
    summary: 'Record a payment',
    description:
      'Pays exactly `invoiceIds` and moves the other invoices to a new pending payout. A repeat changes nothing. Refusals: 400 for an invoice outside the payout, 409 `invalid_transition` if the payout was paid with different invoices.',
    request: { params: idParamsSchema, body: defineJsonBody(paymentSchema) },
    responses: {
      200: defineJsonResponse(payoutSchema, 'The paid payout'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { invoiceIds } = context.req.valid('json');
    return context.json(await payPayout(context.env.runtime, id, invoiceIds), 200);
  },
);
