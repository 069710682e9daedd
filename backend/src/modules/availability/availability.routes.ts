import { createRoute } from '@hono/zod-openapi';

import { workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import {
  deleteDateOverride,
  getAvailability,
  replaceWeek,
  setDateOverride,
} from './availability.service.js';
import {
  availabilitySchema,
  dateOverrideSchema,
  dateParamsSchema,
  dateUpdateSchema,
  weekUpdateSchema,
} from './availability.validation.js';

export const availabilityRoutes = createRouter();

const availabilityResponses = {
  200: defineJsonResponse(
    availabilitySchema,
    'The weekdays that have hours, and every date override, both in ascending order',
  ),
  default: problemResponse,
};

availabilityRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/availability',
    summary: 'Get the working hours',
    responses: availabilityResponses,
  }),
  async (context) =>
    context.json(await getAvailability(context.env.runtime.database, context.get('workerId')), 200),
);

availabilityRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'put',
    path: '/api/availability/weekdays',
    summary: 'Replace the hours of the whole week',
    description:
      'Overlapping or touching ranges are merged, and at most 4 may remain per day. An omitted weekday has no hours.',
    request: { body: defineJsonBody(weekUpdateSchema) },
    responses: availabilityResponses,
  }),
  async (context) => {
    const update = context.req.valid('json');
    const availability = await replaceWeek(context.env.runtime, context.get('workerId'), update);
    return context.json(availability, 200);
  },
);

availabilityRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'put',
    path: '/api/availability/dates/{date}',
    summary: 'Override the hours of one date',
    description: 'An empty `ranges` is a day off.',
    request: { params: dateParamsSchema, body: defineJsonBody(dateUpdateSchema) },
    responses: {
      200: defineJsonResponse(dateOverrideSchema, 'The override, with its ranges merged'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const override = { ...context.req.valid('param'), ...context.req.valid('json') };
    await setDateOverride(context.env.runtime, context.get('workerId'), override);
    return context.json(override, 200);
  },
);

availabilityRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'delete',
    path: '/api/availability/dates/{date}',
    summary: 'Remove the override of one date',
    request: { params: dateParamsSchema },
    responses: { 204: { description: 'The date has no override' }, default: problemResponse },
  }),
  async (context) => {
    const { date } = context.req.valid('param');
    await deleteDateOverride(context.env.runtime, context.get('workerId'), date);
    return context.body(null, 204);
  },
);
