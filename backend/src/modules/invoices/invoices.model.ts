import {
  bigint,
  char,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { MONEY, TAX_RATE, TIMESTAMP } from '../../core/columns.js';
import { jobs } from '../jobs/jobs.model.js';

export interface InvoiceLine {
  label: string;
  qty: number;
  unit: number;
  amount: number;
}

/** A trigger rejects every UPDATE, DELETE and TRUNCATE. */
export const invoices = pgTable('invoices', {
  id: uuid().primaryKey().defaultRandom(),
  jobId: uuid()
    .notNull()
    .unique('invoices_one_per_job')
    .references(() => jobs.id),
  number: text().notNull().unique(),
  lines: jsonb().$type<InvoiceLine[]>().notNull(),
  billedMinutes: integer().notNull(),
  taxRatePct: numeric(TAX_RATE).notNull(),
  subtotal: bigint(MONEY).notNull(),
  tax: bigint(MONEY).notNull(),
  total: bigint(MONEY).notNull(),
  currency: char({ length: 3 }).notNull(),
  businessName: text().notNull(),
  workerName: text().notNull(),
  issuedAt: timestamp(TIMESTAMP).notNull(),
});

/** A row rather than a sequence, because a sequence leaves gaps after a rollback. */
export const invoiceCounters = pgTable('invoice_counters', {
  year: integer().primaryKey(),
  lastNumber: integer().notNull(),
});

export type InvoiceRow = typeof invoices.$inferSelect;
