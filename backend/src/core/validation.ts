import { z } from '@hono/zod-openapi';

const EARLIEST_TIMESTAMP = new Date('1970-01-01T00:00:00Z');
const LATEST_TIMESTAMP = new Date('2200-01-01T00:00:00Z');

/** Trimmed text whose length counts Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      // PostgreSQL cannot store either.
      (text) => !text.includes('\0') && text.isWellFormed(),
      'Must not contain NUL characters or unpaired surrogates',
    )
    .refine((text) => {
      const codePointCount = [...text].length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `Must have ${minLength} to ${maxLength} characters`)
    .openapi({ minLength, maxLength });
}

/** A numeric code as a string, which keeps leading zeros. Whitespace is ignored. */
export function createCodeSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .normalize('NFKC')
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^[0-9]{${digitCount}}$`), `Must be ${digitCount} digits from 0 to 9`);
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const reasonSchema = createTextSchema(1, 500);

// PostgreSQL fails with an underflow when it converts a value such as 5e-324 to radians.
const degreesSchema = z
  .number()
  .overwrite((degrees) => (Math.abs(degrees) < Number.EPSILON ? 0 : degrees));

export const coordinatesSchema = z
  .object({ lat: degreesSchema.min(-90).max(90), lng: degreesSchema.min(-180).max(180) })
  .openapi('Coordinates');

/** Rewrites a space separator, omitted seconds and offsets such as +0530 or +05 for zod. */
function normalizeTimestamp(timestamp: string): string {
  return timestamp
    .replace(' ', 'T')
    .replace(/(T\d{2}:\d{2})([Z+-])/, '$1:00$2')
    .replace(/([+-]\d{2})(\d{2})$/, '$1:$2')
    .replace(/([+-]\d{2})$/, '$1:00');
}

export const timestampInputSchema = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Must be an ISO 8601 timestamp with an offset, such as 2030-05-01T09:00:00Z',
    }),
  )
  .transform((timestamp) => new Date(timestamp))
  .refine(
    (date) => date >= EARLIEST_TIMESTAMP && date < LATEST_TIMESTAMP,
    'Must be in the years 1970 to 2199',
  );
