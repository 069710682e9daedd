import type { IncomingMessage } from 'node:http';

import { OpenAPIHono, type z } from '@hono/zod-openapi';

import { convertZodError } from './errors.js';
import type { Runtime } from './runtime.js';

export interface AppEnv {
  Bindings: { runtime: Runtime; incoming: IncomingMessage };
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) {
        throw convertZodError(result.error);
      }
    },
  });
}

export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  // Without `required`, a request with no body skips validation.
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}
