import { bigint, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSERT_TIME, TIMESTAMP } from '../../core/columns.js';

export const authUsers = pgTable('auth_users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  wrongAttemptCount: integer().notNull().default(0),
  expiresAt: timestamp(TIMESTAMP).notNull(),
});

/** The columns, and their order, are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
