import { z } from 'zod';

import { timeZoneSchema } from './core/calendar.js';

const MIN_SECRET_LENGTH = 32;

const requiredString = z.string({ error: 'is required' });
const secret = requiredString.min(
  MIN_SECRET_LENGTH,
  `must have at least ${MIN_SECRET_LENGTH} characters`,
);
// No Bearer token could match a key with other characters.
const apiKey = secret.regex(/^[!-~]+$/, 'must be printable ASCII without spaces or line breaks');

const databaseConfigSchema = z.object({
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const configSchema = databaseConfigSchema
  .extend({
    SMTP_URL: requiredString.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
    MAIL_FROM: requiredString,
    OTP_SECRET: secret,
    CUSTOMER_API_KEY: apiKey,
    BACK_OFFICE_API_KEY: apiKey,
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    CURRENCY: z
      .string()
      .toUpperCase()
      .refine(
        (currency) => Intl.supportedValuesOf('currency').includes(currency),
        'must be an ISO 4217 code',
      )
      .default('USD'),
    BUSINESS_TIME_ZONE: timeZoneSchema.default('UTC'),
    BUSINESS_NAME: z.string().default('Fieldhop'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    WEBHOOK_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' }).optional(),
    WEBHOOK_SECRET: z
      .string()
      .overwrite((value) => value.replace(/^whsec_/, ''))
      .pipe(z.base64('must be base64, with an optional whsec_ prefix'))
      .pipe(secret)
      .optional(),
    ROUTING_DATA_DIR: z.string().optional(),
  })
  .refine((config) => config.CUSTOMER_API_KEY !== config.BACK_OFFICE_API_KEY, {
    path: ['BACK_OFFICE_API_KEY'],
    error: 'must differ from CUSTOMER_API_KEY',
  })
  .refine((config) => !config.WEBHOOK_URL || config.WEBHOOK_SECRET, {
    path: ['WEBHOOK_SECRET'],
    error: 'is required when WEBHOOK_URL is set',
  });

export type Config = z.infer<typeof configSchema>;

/** A startup failure that the operator can fix. Its message is safe to print. */
export class ConfigError extends Error {}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
