import { createRoute } from '@hono/zod-openapi';

import { backOfficeAudience, customerAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createPageSchema, pageQuerySchema } from '../../core/pagination.js';
import { createRouter, defineJsonBody, defineJsonResponse } from '../../core/router.js';
import { idParamsSchema } from '../../core/validation.js';
import { createCategory, listCategories, updateCategory } from './categories.service.js';
import {
  categorySchema,
  categoryUpdateSchema,
  newCategorySchema,
} from './categories.validation.js';

export const categoryRoutes = createRouter();

const listRoute = {
  method: 'get',
  summary: 'List the service categories',
  request: { query: pageQuerySchema },
  responses: {
    200: defineJsonResponse(createPageSchema(categorySchema), 'A page of categories'),
    default: problemResponse,
  },
} as const;

categoryRoutes.openapi(
  createRoute({ ...workerAudience, ...listRoute, path: '/api/categories' }),
  async (context) =>
    context.json(await listCategories(context.env.runtime, context.req.valid('query')), 200),
);

categoryRoutes.openapi(
  createRoute({ ...customerAudience, ...listRoute, path: '/api/customer/categories' }),
  async (context) =>
    context.json(await listCategories(context.env.runtime, context.req.valid('query')), 200),
);

categoryRoutes.openapi(
  createRoute({ ...backOfficeAudience, ...listRoute, path: '/api/back-office/categories' }),
  async (context) =>
    context.json(await listCategories(context.env.runtime, context.req.valid('query')), 200),
);

categoryRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'post',
    path: '/api/back-office/categories',
    summary: 'Create a service category',
    request: { body: defineJsonBody(newCategorySchema) },
    responses: {
      201: defineJsonResponse(categorySchema, 'The category'),
      default: problemResponse,
    },
  }),
  async (context) =>
    context.json(await createCategory(context.env.runtime, context.req.valid('json')), 201),
);

categoryRoutes.openapi(
  createRoute({
    ...backOfficeAudience,
    method: 'patch',
    path: '/api/back-office/categories/{id}',
    summary: 'Update a service category',
    description: 'Existing jobs keep the prices that they were created with.',
    request: { params: idParamsSchema, body: defineJsonBody(categoryUpdateSchema) },
    responses: {
      200: defineJsonResponse(categorySchema, 'The category'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const { id } = context.req.valid('param');
    const category = await updateCategory(context.env.runtime, id, context.req.valid('json'));
    return context.json(category, 200);
  },
);
