import { createRoute } from '@hono/zod-openapi';

import { customerAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { getCustomerInvoice, getWorkerInvoice } from './invoices.service.js';
import { invoiceSchema } from './invoices.validation.js';

export const invoiceRoutes = createRouter();

const invoiceRoute = {
  method: 'get',
  summary: "Get a completed job's invoice",
  request: { params: idParamsSchema },
  responses: { 200: defineJsonResponse(invoiceSchema, 'The invoice'), default: problemResponse },
} as const;

invoiceRoutes.openapi(
  createRoute({ ...workerAudience, ...invoiceRoute, path: '/api/jobs/{id}/invoice' }),
  async (context) => {
    const { id } = context.req.valid('param');
    const invoice = await getWorkerInvoice(context.env.runtime, context.get('workerId'), id);
    return context.json(invoice, 200);
  },
);

invoiceRoutes.openapi(
  createRoute({ ...customerAudience, ...invoiceRoute, path: '/api/customer/jobs/{id}/invoice' }),
  async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getCustomerInvoice(context.env.runtime, id), 200);
  },
);
