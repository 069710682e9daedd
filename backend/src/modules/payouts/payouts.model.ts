import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { INSERT_TIME, MONEY, TIMESTAMP } from '../../core/columns.js';
import { workers } from '../workers/workers.model.js';

export const payoutState = pgEnum('payout_state', ['pending', 'paid']);

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    workerId: uuid()
      .notNull()
      .references(() => workers.id),
    invoiceIds: uuid().array().notNull(),
    /** The sum of the invoices' subtotals, so without tax. */
    amount: bigint(MONEY).notNull(),
    state: payoutState().notNull().default('pending'),
    paidAt: timestamp(TIMESTAMP),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('payouts_one_pending_per_worker')
      .on(table.workerId)
      .where(sql`${table.state} = 'pending'`),
    index('payouts_worker_index').on(table.workerId, table.createdAt, table.id),
    index('payouts_created_at_index').on(table.createdAt, table.id),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
