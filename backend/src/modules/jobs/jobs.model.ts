import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  char,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSERT_TIME, TAX_RATE, TIMESTAMP } from '../../core/columns.js';
import { categoryIcon, serviceCategories } from '../categories/categories.model.js';
import { workers } from '../workers/workers.model.js';

export const jobState = pgEnum('job_state', [
  'open',
  'offered',
  'accepted',
  'en_route',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
]);
export const jobActor = pgEnum('job_actor', ['worker', 'customer', 'back_office', 'system']);
export const jobEventType = pgEnum('job_event_type', [
  ...jobState.enumValues,
  'locked',
  'unlocked',
  'otp_reissued',
]);

export type JobState = (typeof jobState.enumValues)[number];
export type JobActor = (typeof jobActor.enumValues)[number];

export const UNASSIGNED_STATES: JobState[] = ['open', 'offered'];
/** In the order in which a job passes through them. */
export const ACTIVE_STATES: JobState[] = ['accepted', 'en_route', 'arrived', 'in_progress'];

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    clientId: uuid(),
    categoryId: uuid()
      .notNull()
      .references(() => serviceCategories.id),
    // The category as it was at creation: a later price change does not affect the job.
    categoryName: text().notNull(),
    categoryIcon: categoryIcon().notNull(),
    baseFee: integer().notNull(),
    hourlyRate: integer().notNull(),
    minMinutes: integer().notNull(),
    taxRatePct: numeric(TAX_RATE).notNull(),
    currency: char({ length: 3 }).notNull(),

    customerFirstName: text().notNull(),
    customerRef: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    addressFull: text().notNull(),
    addressArea: text().notNull(),
    instructions: text().notNull().default(''),
    requirements: text().array().notNull().default([]),
    scheduledAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
    estMinutes: integer().notNull(),

    state: jobState().notNull().default('open'),
    /** Incremented each time the job is published, so that a client can drop a stale copy. */
    version: integer().notNull().default(1),
    workerId: uuid().references(() => workers.id),
    startOtpHash: text().notNull(),
    endOtpHash: text().notNull(),
    /** Wrong attempts at the passcode that is due. */
    otpAttempts: integer().notNull().default(0),
    lockedAt: timestamp(TIMESTAMP),
    /** The ticket that the current lock opened. */
    lockTicketId: uuid(),
    arrivedAt: timestamp(TIMESTAMP),
    startedAt: timestamp(TIMESTAMP),
    endedAt: timestamp(TIMESTAMP),
    cancelReason: text(),
    cancelledBy: jobActor(),
    /** Why the back office unlocked or completed the job. The next job event clears it. */
    backOfficeReason: text(),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [
    uniqueIndex('jobs_one_active_per_worker')
      .on(table.workerId)
      .where(sql`${table.state} in ('accepted', 'en_route', 'arrived', 'in_progress')`),
    uniqueIndex('jobs_one_per_client_id').on(table.customerRef, table.clientId),
    index('jobs_created_at_index').on(table.createdAt, table.id),
    index('jobs_worker_index').on(table.workerId, table.createdAt, table.id),
    index('jobs_completed_index')
      .on(table.workerId, table.endedAt, table.id)
      .where(sql`${table.state} = 'completed'`),
    index('jobs_cancelled_index')
      .on(table.workerId, table.createdAt, table.id)
      .where(sql`${table.state} = 'cancelled'`),
    index('jobs_unassigned_index')
      .on(table.id)
      .where(sql`${table.state} in ('open', 'offered')`),
  ],
);

export const jobEvents = pgTable(
  'job_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    type: jobEventType().notNull(),
    actor: jobActor().notNull(),
    reason: text(),
    isOverride: boolean().notNull().default(false),
    /** Device time where the app reported one, otherwise server time. */
    occurredAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
    createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
  },
  (table) => [index('job_events_job_index').on(table.jobId)],
);

export type JobRow = typeof jobs.$inferSelect;
export type JobEventRow = typeof jobEvents.$inferSelect;
