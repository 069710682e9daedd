import { createRoute } from '@hono/zod-openapi';

import { workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema, pageQuerySchema } from '../../core/pagination.js';
import { createRouter, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { workerJobSchema } from '../jobs/jobs.validation.js';
import { acceptOffer } from './acceptOffer.service.js';
import { declineOffer, getOffer, listPendingOffers } from './offers.service.js';
import { offerSchema } from './offers.validation.js';

export const offerRoutes = createRouter();

const offerResponses = {
  200: defineJsonResponse(offerSchema, 'The offer'),
  default: problemResponse,
};

offerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/offers',
    summary: 'List pending offers',
    request: { query: pageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(offerSchema), 'A page of offers; empty while busy'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const query = context.req.valid('query');
    const page = await listPendingOffers(context.env.runtime, context.get('workerId'), query);
    return context.json(page, 200);
  },
);

offerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/offers/{id}',
    summary: 'Get an offer in any state',
    request: { params: idParamsSchema },
    responses: offerResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getOffer(context.env.runtime, context.get('workerId'), id), 200);
  },
);

offerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/offers/{id}/accept',
    summary: 'Accept an offer',
    description:
      'The winner can repeat it. Refusals, in this order: 409 `job_unavailable`, `offer_expired`, `worker_busy`.',
    request: { params: idParamsSchema },
    responses: { 200: defineJsonResponse(workerJobSchema, 'The job'), default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await acceptOffer(context.env.runtime, context.get('workerId'), id), 200);
  },
);

offerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/offers/{id}/decline',
    summary: 'Decline an offer',
    request: { params: idParamsSchema },
    responses: offerResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await declineOffer(context.env.runtime, context.get('workerId'), id), 200);
  },
);
