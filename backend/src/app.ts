import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';

import { handleError } from './core/errorHandler.js';
import { ProblemError } from './core/errors.js';
import { createRouter, type AppEnv } from './core/router.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { availabilityRoutes } from './modules/availability/availability.routes.js';
import { categoryRoutes } from './modules/categories/categories.routes.js';
import { chatRoutes } from './modules/chat/chat.routes.js';
import { earningsRoutes } from './modules/earnings/earnings.routes.js';
import { extensionRoutes } from './modules/extensions/extensions.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { invoiceRoutes } from './modules/invoices/invoices.routes.js';
import { backOfficeJobRoutes } from './modules/jobs/jobs.backOffice.routes.js';
import { customerJobRoutes } from './modules/jobs/jobs.customer.routes.js';
import { jobRoutes } from './modules/jobs/jobs.routes.js';
import { offerRoutes } from './modules/offers/offers.routes.js';
import { payoutRoutes } from './modules/payouts/payouts.routes.js';
import { ratingRoutes } from './modules/ratings/ratings.routes.js';
import { routingRoutes } from './modules/routing/routing.routes.js';
import { backOfficeTicketRoutes } from './modules/tickets/tickets.backOffice.routes.js';
import { ticketRoutes } from './modules/tickets/tickets.routes.js';
import { accountRoutes } from './modules/workers/accounts.routes.js';
import { workerRoutes } from './modules/workers/workers.routes.js';

const MODULE_ROUTERS = [
  healthRoutes,
  authRoutes,
  workerRoutes,
  accountRoutes,
  categoryRoutes,
  availabilityRoutes,
  offerRoutes,
  jobRoutes,
  customerJobRoutes,
  backOfficeJobRoutes,
  routingRoutes,
  extensionRoutes,
  chatRoutes,
  invoiceRoutes,
  ratingRoutes,
  earningsRoutes,
  payoutRoutes,
  ticketRoutes,
  backOfficeTicketRoutes,
];

// Both phone platforms would otherwise keep replies, addresses included, in an HTTP cache on disk.
const disableCaching: MiddlewareHandler = (context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
};

export function createApp(middleware: MiddlewareHandler[] = []): OpenAPIHono<AppEnv> {
  const app = createRouter();
  for (const handler of [...middleware, disableCaching]) {
    app.use(handler);
  }
  for (const router of MODULE_ROUTERS) {
    app.route('/', router);
  }
  app.onError(handleError);
  app.notFound((context) => {
    const { method, path } = context.req;
    return handleError(
      new ProblemError('not_found', `No route matches ${method} ${path}`),
      context,
    );
  });
  return app;
}
