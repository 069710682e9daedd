import { z } from '@hono/zod-openapi';
import { Temporal } from 'temporal-polyfill';

export const calendarDateSchema = z.iso
  .date('Must be an existing date as YYYY-MM-DD')
  .refine(
    (date) => date >= '1970-01-01' && date <= '2199-12-31',
    'Must be in the years 1970 to 2199',
  );

/** Resolves letter case and legacy aliases to one name per zone. */
export const timeZoneSchema = z
  .string()
  .max(100)
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      context.addIssue('Must be an IANA time zone, such as America/New_York');
      return z.NEVER;
    }
  });

export function getLocalDate(time: Date, timeZone: string): Temporal.PlainDate {
  const instant = Temporal.Instant.fromEpochMilliseconds(time.getTime());
  return instant.toZonedDateTimeISO(timeZone).toPlainDate();
}
