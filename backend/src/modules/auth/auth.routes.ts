import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';

import { getBearerToken, publicAudience, workerAudience } from '../../core/audiences.js';
import { problemResponse } from '../../core/errorHandler.js';
import {
  createRouter,
  defineJsonBody,
  defineJsonResponse,
  type AppEnv,
} from '../../core/router.js';
import { codeRequestSchema, sessionSchema, signInSchema } from './auth.validation.js';
import { createSession, signOutWorker } from './sessions.service.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.service.js';

export const authRoutes = createRouter();

/** A client can forge X-Forwarded-For entries, except those that trusted proxies appended. */
function getClientIpAddress({ env, req }: Context<AppEnv>): string {
  const socketAddress = env.incoming.socket.remoteAddress ?? '';
  const addresses = [...(req.header('x-forwarded-for')?.split(',') ?? []), socketAddress];
  return addresses.at(-1 - env.runtime.config.TRUSTED_PROXY_COUNT)?.trim() ?? socketAddress;
}

authRoutes.openapi(
  createRoute({
    ...publicAudience,
    method: 'post',
    path: '/api/auth/codes',
    summary: 'Email a sign-in code',
    request: { body: defineJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'Sent, whether or not the email has an account' },
      default: problemResponse,
    },
  }),
  async (context) => {
    const { email } = context.req.valid('json');
    await sendSignInCode(context.env.runtime, email, getClientIpAddress(context));
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    ...publicAudience,
    method: 'post',
    path: '/api/auth/sessions',
    summary: 'Exchange a sign-in code for a session',
    description: 'Refusals: 422 `code_incorrect`, 403 `account_suspended`.',
    request: { body: defineJsonBody(signInSchema) },
    responses: {
      201: defineJsonResponse(sessionSchema, 'The new session, which replaces any earlier one'),
      default: problemResponse,
    },
  }),
  async (context) => {
    const signIn = context.req.valid('json');
    await redeemSignInCode(context.env.runtime, signIn);
    return context.json(await createSession(context.env.runtime, signIn.email), 201);
  },
);

authRoutes.openapi(
  createRoute({
    ...workerAudience,
    method: 'delete',
    path: '/api/auth/sessions/current',
    summary: 'Sign out',
    responses: { 204: { description: 'Signed out' }, default: problemResponse },
  }),
  async (context) => {
    await signOutWorker(context.env.runtime, context.get('workerId'), getBearerToken(context.req));
    return context.body(null, 204);
  },
);
