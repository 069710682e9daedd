import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { workers } from '../workers/workers.model.js';

/** A slot has a weekday (0 is Sunday) or a date. A dated slot with null minutes is a day off. */
export const availabilitySlots = pgTable(
  'availability_slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    workerId: uuid()
      .notNull()
      .references(() => workers.id),
    weekday: integer(),
    date: date(),
    startMin: integer(),
    endMin: integer(),
  },
  (table) => [
    index('availability_slots_worker_index').on(table.workerId),
    check(
      'availability_slots_day_check',
      sql`num_nonnulls(weekday, date) = 1 and weekday between 0 and 6`,
    ),
    check(
      'availability_slots_range_check',
      sql`0 <= start_min and start_min < end_min and end_min <= 1439`,
    ),
  ],
);
