import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSERT_TIME, TIMESTAMP } from '../../core/columns.js';
import { jobs } from '../jobs/jobs.model.js';

export const messageAuthor = pgEnum('message_author', ['worker', 'customer']);

export const chatThreads = pgTable('chat_threads', {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id),
  externalConversationId: uuid().notNull().defaultRandom(),
});

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => chatThreads.jobId),
    clientId: uuid().notNull(),
    author: messageAuthor().notNull(),
    body: text().notNull(),
    /** True for a customer's message until the worker has opened the thread. */
    isUnread: boolean().notNull().default(false),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('messages_one_per_client_id').on(table.jobId, table.author, table.clientId),
    index('messages_thread_index').on(table.jobId, table.createdAt, table.id),
    index('messages_unread_index')
      .on(table.jobId)
      .where(sql`${table.isUnread}`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
