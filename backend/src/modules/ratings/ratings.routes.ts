import { createRoute } from '@hono/zod-openapi';

import { customerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { rateJob } from './ratings.service.js';
import { ratingInputSchema, ratingSchema } from './ratings.validation.js';

export const ratingRoutes = createRouter();

ratingRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'put',
    path: '/api/customer/jobs/{id}/rating',
    summary: 'Rate a completed job, replacing any earlier rating',
    request: { params: idParamsSchema, body: defineJsonBody(ratingInputSchema) },
    responses: { 200: defineJsonResponse(ratingSchema, 'The rating'), default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await rateJob(context.env.runtime, id, context.req.valid('json')), 200);
  },
);
