import { z } from '@hono/zod-openapi';

import { createCodeSchema } from '../../core/validation.js';
import { workerSchema } from '../workers/workers.validation.js';

export const SIGN_IN_CODE_DIGIT_COUNT = 6;

// Any script, but none of the characters that give a mail header a second recipient.
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), 'Must be an email address')
  .openapi({ format: 'idn-email' });

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  code: createCodeSchema(SIGN_IN_CODE_DIGIT_COUNT),
});

export const sessionSchema = z
  .object({ token: z.string(), worker: workerSchema })
  .openapi('Session');

export type SignIn = z.infer<typeof signInSchema>;
export type Session = z.infer<typeof sessionSchema>;
