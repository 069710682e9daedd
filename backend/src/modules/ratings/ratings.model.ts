import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { jobs } from '../jobs/jobs.model.js';

export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .unique('ratings_one_per_job')
      .references(() => jobs.id),
    stars: integer().notNull(),
    comment: text(),
  },
  () => [check('ratings_stars_check', sql`stars between 1 and 5`)],
);

export type RatingRow = typeof ratings.$inferSelect;
