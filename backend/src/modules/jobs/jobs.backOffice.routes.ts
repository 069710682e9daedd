import { createRoute } from '@hono/zod-openapi';

import { backOfficeAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { getBackOfficeJob, listAllJobs } from './jobQueries.service.js';
import {
  cancelJobAsBackOffice,
  completeJobAsBackOffice,
  unlockJob,
} from './jobRecovery.service.js';
import {
  backOfficeJobSchema,
  customerJobSchema,
  jobListQuerySchema,
  manualCompletionSchema,
  reasonBodySchema,
} from './jobs.validation.js';

export const backOfficeJobRoutes = createRouter();

const jobResponses = {
  200: defineJsonResponse(backOfficeJobSchema, 'The job and its event log, oldest event first'),
  default: problemResponse,
};

backOfficeJobRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/jobs',
    summary: 'List jobs',
    request: { query: jobListQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(customerJobSchema), 'A page of jobs'),
      default: problemResponse,
    },
  }),
  async (context) =>
    context.json(await listAllJobs(context.env.runtime, context.req.valid('query')), 200),
);

backOfficeJobRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'get',
    path: '/api/back-office/jobs/{id}',
    summary: 'Get a job',
    request: { params: idParamsSchema },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getBackOfficeJob(context.env.runtime.database, id), 200);
  },
);

backOfficeJobRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/jobs/{id}/unlock',
    summary: 'Unlock a job and reset its passcode attempts',
    request: { params: idParamsSchema, body: defineJsonBody(reasonBodySchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { reason } = context.req.valid('json');
    return context.json(await unlockJob(context.env.runtime, id, reason), 200);
  },
);

backOfficeJobRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/jobs/{id}/cancel',
    summary: 'Cancel a job, even one in progress',
    request: { params: idParamsSchema, body: defineJsonBody(reasonBodySchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { reason } = context.req.valid('json');
    return context.json(await cancelJobAsBackOffice(context.env.runtime, id, reason), 200);
  },
);

backOfficeJobRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/jobs/{id}/complete',
    summary: 'Complete and invoice a job in progress, without its end passcode',
    request: { params: idParamsSchema, body: defineJsonBody(manualCompletionSchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const completion = context.req.valid('json');
    return context.json(await completeJobAsBackOffice(context.env.runtime, id, completion), 200);
  },
);
