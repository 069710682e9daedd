import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';

import { bytea, TIMESTAMP } from './columns.js';

/** The Socket.IO adapter requires this table, for messages over the 8 KB limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp(TIMESTAMP).notNull().defaultNow(),
  payload: bytea().notNull(),
});
