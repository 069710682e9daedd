import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSERT_TIME, TIMESTAMP } from '../../core/columns.js';
import { authUsers } from '../auth/auth.model.js';
import { positionCellExpression } from './positionCells.js';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
const DEFAULT_RADIUS_KM = 10;

export const workerStatus = pgEnum('worker_status', ['offline', 'online', 'busy']);
export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

export const workers = pgTable(
  'workers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row stays for its jobs and invoices. */
    authUserId: uuid()
      .unique('workers_auth_user_id_unique')
      .references(() => authUsers.id, { onDelete: 'set null' }),
    /** Empty until the profile is set up. */
    name: text().notNull().default(''),
    /** Service category ids. */
    skills: uuid().array().notNull().default([]),
    radiusKm: integer().notNull().default(DEFAULT_RADIUS_KM),
    status: workerStatus().notNull().default('offline'),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    /** Indexed instead of the position, so that a move within a cell updates no index. */
    positionCell: integer().generatedAlwaysAs(positionCellExpression),
    lastSeenAt: timestamp(TIMESTAMP),
    pushToken: text(),
    pushPlatform: pushPlatform(),
    isAlertingEnabled: boolean().notNull().default(true),
    isSuspended: boolean().notNull().default(false),
    ratingAvg: numeric({ precision: 2, scale: 1, mode: 'number' }),
    ratingCount: integer().notNull().default(0),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    index('workers_online_position_index')
      .on(table.positionCell)
      .where(sql`${table.status} = 'online'`),
    // A hash index, because a token can exceed the size limit of a btree entry.
    index('workers_push_token_index').using('hash', table.pushToken),
    index('workers_created_at_index').on(table.createdAt, table.id),
  ],
);

export type WorkerRow = typeof workers.$inferSelect;
