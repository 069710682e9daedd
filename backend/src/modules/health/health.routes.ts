import { createRoute, z } from '@hono/zod-openapi';

import { publicAudience } from '../../core/audiences.js';
import { getDatabaseTime } from '../../core/database.js';
import { problemResponse } from '../../core/errorHandler.js';
import { createRouter, defineJsonResponse } from '../../core/router.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    ...publicAudience,
    method: 'get',
    path: '/api/health',
    summary: 'Check that the backend reaches PostgreSQL',
    responses: {
      200: defineJsonResponse(z.object({ serverTime: z.date() }), 'PostgreSQL answered'),
      default: problemResponse,
    },
  }),
  async (context) =>
    context.json({ serverTime: await getDatabaseTime(context.env.runtime.database) }, 200),
);
