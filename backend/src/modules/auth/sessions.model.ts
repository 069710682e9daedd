import { gt, sql } from 'drizzle-orm';
import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP } from '../../core/columns.js';
import { workers } from '../workers/workers.model.js';

export const sessions = pgTable('sessions', {
  /** The primary key, because a worker has one session. */
  workerId: uuid()
    .primaryKey()
    .references(() => workers.id),
  tokenHash: text().notNull().unique('sessions_token_hash_unique'),
  expiresAt: timestamp(TIMESTAMP).notNull(),
});

export const isSessionValid = gt(sessions.expiresAt, sql`now()`);
