import { createRoute } from '@hono/zod-openapi';

import { workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { getWorkerJob, listWorkerJobs } from './jobQueries.service.js';
import {
  jobListQuerySchema,
  otpAttemptSchema,
  transitionSchema,
  workerJobSchema,
} from './jobs.validation.js';
import { verifyOtp } from './otp.service.js';
import { transitionJob } from './transitions.service.js';

export const jobRoutes = createRouter();

const jobResponses = {
  200: defineJsonResponse(workerJobSchema, 'The job'),
  default: problemResponse,
};

jobRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/jobs',
    summary: "List the worker's jobs",
    request: { query: jobListQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(workerJobSchema), 'A page of jobs'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const query = context.req.valid('query');
    const page = await listWorkerJobs(context.env.runtime, context.get('workerId'), query);
    return context.json(page, 200);
  },
);

jobRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/jobs/{id}',
    summary: 'Get a job',
    request: { params: idParamsSchema },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getWorkerJob(context.env.runtime, context.get('workerId'), id), 200);
  },
);

jobRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/jobs/{id}/transitions',
    summary: 'Change the state to en_route, arrived or cancelled',
    description:
      'Repeating a step changes nothing. Refusals: 409 `invalid_transition`, 422 `outside_arrival_radius`.',
    request: { params: idParamsSchema, body: defineJsonBody(transitionSchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const transition = context.req.valid('json');
    const job = await transitionJob(context.env.runtime, context.get('workerId'), id, transition);
    return context.json(job, 200);
  },
);

jobRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'post',
    path: '/api/jobs/{id}/otp',
    summary: 'Start or complete a job with its passcode',
    description: 'Refusals: 422 `otp_incorrect`, 423 `job_locked`, 409 `invalid_transition`.',
    request: { params: idParamsSchema, body: defineJsonBody(otpAttemptSchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const attempt = context.req.valid('json');
    const job = await verifyOtp(context.env.runtime, context.get('workerId'), id, attempt);
    return context.json(job, 200);
  },
);
