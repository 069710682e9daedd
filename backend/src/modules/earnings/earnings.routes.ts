import { createRoute, z } from '@hono/zod-openapi';

import { workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema } from '../../core/pagination.js';
import { createRouter, defineJsonResponse } from '../../core/router.js';
import { getEarnings, listEarningsJobs } from './earnings.service.js';
import {
  earningsJobSchema,
  earningsJobsQuerySchema,
  earningsSchema,
  exportQuerySchema,
  periodQuerySchema,
} from './earnings.validation.js';
import { exportEarnings } from './export.service.js';

export const earningsRoutes = createRouter();

earningsRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/earnings',
    summary: 'Get the earnings of the day, week or month that holds a date',
    description:
      'Amounts exclude tax. Weeks start on Monday. Buckets are hourly for a day and daily otherwise. Payout totals and the rating are all-time.',
    request: { query: periodQuerySchema },
    responses: {
      200: defineJsonResponse(earningsSchema, 'The earnings'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const query = context.req.valid('query');
    const earnings = await getEarnings(context.env.runtime, context.get('workerId'), query);
    return context.json(earnings, 200);
  },
);

earningsRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/earnings/jobs',
    summary: "List a period's completed jobs",
    request: { query: earningsJobsQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(earningsJobSchema), 'A page of jobs, by endedAt'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const query = context.req.valid('query');
    const page = await listEarningsJobs(context.env.runtime, context.get('workerId'), query);
    return context.json(page, 200);
  },
);

earningsRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'get',
    path: '/api/earnings/export',
    summary: 'Export invoices as CSV',
    description: 'Both dates are included. Amounts are plain decimals in major units.',
    request: { query: exportQuerySchema },
    responses: {
      200: {
        description: 'One row per invoice, oldest first, in UTF-8 with a byte order mark',
        content: { 'text/csv': { schema: z.string() } },
      },
      default: problemResponse,
    },
  }),
  async (context) => {
    const query = context.req.valid('query');
    const csv = await exportEarnings(context.env.runtime, context.get('workerId'), query);
    return context.body(csv, 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="earnings-${query.from}-to-${query.to}.csv"`,
    });
  },
);
