import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, INSERT_TIME, TIMESTAMP } from '../../core/columns.js';
import { jobs } from '../jobs/jobs.model.js';
import { workers } from '../workers/workers.model.js';

export const ticketCategory = pgEnum('ticket_category', ['site_issue', 'payment', 'app', 'other']);
export const ticketState = pgEnum('ticket_state', ['open', 'in_progress', 'resolved', 'closed']);
export const ticketAuthor = pgEnum('ticket_author', ['worker', 'agent']);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a ticket that a passcode lock opened. */
    clientId: uuid(),
    workerId: uuid()
      .notNull()
      .references(() => workers.id),
    jobId: uuid().references(() => jobs.id),
    category: ticketCategory().notNull(),
    description: text().notNull(),
    state: ticketState().notNull().default('open'),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('tickets_one_per_client_id').on(table.workerId, table.clientId),
    index('tickets_worker_index').on(table.workerId, table.createdAt, table.id),
    index('tickets_created_at_index').on(table.createdAt, table.id),
  ],
);

export const ticketPhotos = pgTable(
  'ticket_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    sortIndex: integer().notNull(),
    jpeg: bytea().notNull(),
  },
  (table) => [uniqueIndex('ticket_photos_ticket_index').on(table.ticketId, table.sortIndex)],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    clientId: uuid().notNull(),
    author: ticketAuthor().notNull(),
    body: text().notNull(),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('ticket_messages_one_per_client_id').on(
      table.ticketId,
      table.author,
      table.clientId,
    ),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
export type TicketMessageRow = typeof ticketMessages.$inferSelect;
