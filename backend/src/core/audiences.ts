import type { RouteConfig } from '@hono/zod-openapi';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import { ProblemError } from './errors.js';
import { consumeRateLimit, limitBodySize, MAX_JSON_BYTES } from './limits.js';
import type { AppEnv } from './router.js';
import { isSameSecret } from './secrets.js';

export const SECURITY_SCHEME_NAMES = ['sessionToken', 'customerKey', 'backOfficeKey'] as const;

type WorkerEnv = AppEnv & { Variables: { workerId: string } };

type AudienceMetadata = Pick<RouteConfig, 'tags' | 'security'>;

/** Spread into `createRoute`, so that a route's documented and enforced credential cannot differ. */
interface Audience<Env extends AppEnv> extends AudienceMetadata {
  middleware: [MiddlewareHandler<Env>, MiddlewareHandler<Env>];
}

export function getBearerToken(request: HonoRequest): string {
  const token = request.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ProblemError('unauthorized', 'The Authorization header must hold a Bearer token');
  }
  return token;
}

export const authenticateWorker = createMiddleware<WorkerEnv>(async (context, next) => {
  const { runtime } = context.env;
  const workerId = await runtime.findWorkerIdByToken(getBearerToken(context.req));
  if (workerId === undefined) {
    throw new ProblemError('unauthorized', 'The session token is unknown or has expired');
  }
  await consumeRateLimit(runtime.workerRateLimiter, workerId);
  context.set('workerId', workerId);
  await next();
});

function requireApiKey(
  settingName: 'CUSTOMER_API_KEY' | 'BACK_OFFICE_API_KEY',
): MiddlewareHandler<AppEnv> {
  return (context, next) => {
    if (!isSameSecret(getBearerToken(context.req), context.env.runtime.config[settingName])) {
      throw new ProblemError('unauthorized', `The Bearer token does not match ${settingName}`);
    }
    return next();
  };
}

const limitJsonBody = limitBodySize(MAX_JSON_BYTES);

export const publicAudience: AudienceMetadata & { middleware: MiddlewareHandler<AppEnv> } = {
  tags: ['Public'],
  security: [],
  middleware: limitJsonBody,
};

export const workerAudience: Audience<WorkerEnv> = {
  tags: ['Worker'],
  security: [{ sessionToken: [] }],
  middleware: [authenticateWorker, limitJsonBody],
};

export const customerAudience: Audience<AppEnv> = {
  tags: ['Customer'],
  security: [{ customerKey: [] }],
  middleware: [requireApiKey('CUSTOMER_API_KEY'), limitJsonBody],
};

export const backOfficeAudience: Audience<AppEnv> = {
  tags: ['Back office'],
  security: [{ backOfficeKey: [] }],
  middleware: [requireApiKey('BACK_OFFICE_API_KEY'), limitJsonBody],
};
