import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored timestamp equals its JavaScript Date in a cursor. */
export const TIMESTAMP = { withTimezone: true, precision: 3 } as const;

/** Integer minor units. The input bounds keep each amount below Number.MAX_SAFE_INTEGER. */
export const MONEY = { mode: 'number' } as const;

export const TAX_RATE = { precision: 6, scale: 3, mode: 'number' } as const;

/** Unlike now(), this is not frozen at the start of the transaction, before its lock waits. */
export const INSERT_TIME = sql`clock_timestamp()`;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
