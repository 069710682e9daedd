import { createRoute } from '@hono/zod-openapi';

import { getBearerToken, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { coordinatesSchema } from '../../core/validation.js';
import { updateLocation } from './location.service.js';
import { getWorker, updateProfile, updatePushToken, updateStatus } from './workers.service.js';
import {
  profileUpdateSchema,
  pushTokenSchema,
  statusUpdateSchema,
  workerSchema,
} from './workers.validation.js';

export const workerRoutes = createRouter();

const workerResponses = {
  200: defineJsonResponse(workerSchema, 'The signed-in worker'),
  default: problemResponse,
};

workerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/me',
    summary: 'Get the profile',
    responses: workerResponses,
  }),
  async (context) =>
    context.json(await getWorker(context.env.runtime.database, context.get('workerId')), 200),
);

workerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'patch',
    path: '/api/me',
    summary: 'Update the profile',
    request: { body: defineJsonBody(profileUpdateSchema) },
    responses: workerResponses,
  }),
  async (context) => {
    const update = context.req.valid('json');
    const worker = await updateProfile(context.env.runtime, context.get('workerId'), update);
    return context.json(worker, 200);
  },
);

workerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'put',
    path: '/api/me/status',
    summary: 'Go online or offline',
    description: 'Refusals: 409 `worker_busy`, 409 `profile_incomplete`.',
    request: { body: defineJsonBody(statusUpdateSchema) },
    responses: workerResponses,
  }),
  async (context) => {
    const update = context.req.valid('json');
    const worker = await updateStatus(context.env.runtime, context.get('workerId'), update);
    return context.json(worker, 200);
  },
);

workerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'put',
    path: '/api/me/location',
    summary: 'Report the current position',
    request: { body: defineJsonBody(coordinatesSchema) },
    responses: { 204: { description: 'Stored' }, default: problemResponse },
  }),
  async (context) => {
    await updateLocation(context.env.runtime, context.get('workerId'), context.req.valid('json'));
    return context.body(null, 204);
  },
);

workerRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'put',
    path: '/api/me/push-token',
    summary: "Register the phone's push token",
    request: { body: defineJsonBody(pushTokenSchema) },
    responses: { 204: { description: 'Stored' }, default: problemResponse },
  }),
  async (context) => {
    const pushToken = context.req.valid('json');
    const sessionToken = getBearerToken(context.req);
    await updatePushToken(context.env.runtime, context.get('workerId'), pushToken, sessionToken);
    return context.body(null, 204);
  },
);
