import { createRoute, z } from '@hono/zod-openapi';

import { customerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { cancelJobAsCustomer } from './cancelJob.service.js';
import { createJob } from './createJob.service.js';
import { getCustomerJob } from './jobQueries.service.js';
import {
  createdJobSchema,
  customerJobSchema,
  jobRequestSchema,
  otpReissueSchema,
  reasonBodySchema,
} from './jobs.validation.js';
import { reissueOtp } from './otp.service.js';

export const customerJobRoutes = createRouter();

const jobResponses = {
  200: defineJsonResponse(customerJobSchema, 'The job'),
  default: problemResponse,
};

customerJobRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'post',
    path: '/api/customer/jobs',
    summary: 'Request a job and dispatch it',
    request: { body: defineJsonBody(jobRequestSchema) },
    responses: {
      200: defineJsonResponse(createdJobSchema, 'A repeated clientId: the job, without passcodes'),
      201: defineJsonResponse(createdJobSchema, 'The job and its passcodes, shown only here'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const createdJob = await createJob(context.env.runtime, context.req.valid('json'));
    return context.json(createdJob, createdJob.startOtp === null ? 200 : 201);
  },
);

customerJobRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'get',
    path: '/api/customer/jobs/{id}',
    summary: 'Get a job',
    request: { params: idParamsSchema },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getCustomerJob(context.env.runtime.database, id), 200);
  },
);

customerJobRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'post',
    path: '/api/customer/jobs/{id}/cancel',
    summary: 'Cancel a job that has not started',
    request: { params: idParamsSchema, body: defineJsonBody(reasonBodySchema) },
    responses: jobResponses,
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { reason } = context.req.valid('json');
    return context.json(await cancelJobAsCustomer(context.env.runtime, id, reason), 200);
  },
);

customerJobRoutes.openapi(
  createRoute({
    ...customerAudience,
    method: 'post',
    path: '/api/customer/jobs/{id}/otp',
    summary: 'Replace an unused passcode',
    description: 'The count of wrong attempts is kept.',
    request: { params: idParamsSchema, body: defineJsonBody(otpReissueSchema) },
    responses: {
      200: defineJsonResponse(z.object({ code: z.string() }), 'The new passcode'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const { otpType } = context.req.valid('json');
    return context.json({ code: await reissueOtp(context.env.runtime, id, otpType) }, 200);
  },
);
