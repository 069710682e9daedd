import { createRoute, z } from '@hono/zod-openapi';

import { workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { coordinatesSchema, idParamsSchema } from '../../core/validation.js';
import { planRouteToJob } from './routing.service.js';

export const routingRoutes = createRouter();

const routeSchema = z
  .object({
    routeType: z.enum(['road', 'straight']),
    points: z.array(coordinatesSchema),
    averageSpeedKmh: z.number(),
  })
  .openapi('Route');

routingRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/jobs/{id}/route',
    summary: "Plan a route from a position to an active job's site",
    request: { params: idParamsSchema, body: defineJsonBody(coordinatesSchema) },
    responses: { 200: defineJsonResponse(routeSchema, 'The route'), default: problemResponse },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const origin = context.req.valid('json');
    const route = await planRouteToJob(context.env.runtime, context.get('workerId'), id, origin);
    return context.json(route, 200);
  },
);
