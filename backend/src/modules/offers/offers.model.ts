import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { TIMESTAMP } from '../../core/columns.js';
import { jobs } from '../jobs/jobs.model.js';
import { workers } from '../workers/workers.model.js';

export const offerResponse = pgEnum('offer_response', [
  'pending',
  'accepted',
  'declined',
  'expired',
  'taken',
]);

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    workerId: uuid()
      .notNull()
      .references(() => workers.id),
    distanceKm: doublePrecision().notNull(),
    sentAt: timestamp(TIMESTAMP).notNull(),
    expiresAt: timestamp(TIMESTAMP).notNull(),
    response: offerResponse().notNull().default('pending'),
  },
  (table) => [
    uniqueIndex('offers_one_pending_per_worker_and_job')
      .on(table.workerId, table.jobId)
      .where(sql`${table.response} = 'pending'`),
    index('offers_job_index').on(table.jobId, table.response),
    index('offers_expires_at_index').on(table.expiresAt),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
