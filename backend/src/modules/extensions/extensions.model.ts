import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { INSERT_TIME, TIMESTAMP } from '../../core/columns.js';
import { jobs } from '../jobs/jobs.model.js';

export const extensionState = pgEnum('extension_state', ['pending', 'approved', 'rejected']);

export const extensions = pgTable(
  'extensions',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    minutes: integer().notNull(),
    charge: integer().notNull(),
    state: extensionState().notNull().default('pending'),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('extensions_one_pending_per_job')
      .on(table.jobId)
      .where(sql`${table.state} = 'pending'`),
    index('extensions_job_index').on(table.jobId),
  ],
);

export type ExtensionRow = typeof extensions.$inferSelect;
