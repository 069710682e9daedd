import { integer, numeric, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSERT_TIME, TAX_RATE, TIMESTAMP } from '../../core/columns.js';

export const categoryIcon = pgEnum('category_icon', [
  'flash',
  'construct',
  'water',
  'hammer',
  'sparkles',
  'brush',
  'thermometer',
  'leaf',
  'key',
  'cube',
]);

export const serviceCategories = pgTable('service_categories', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  icon: categoryIcon().notNull().default('construct'),
  baseFee: integer().notNull(),
  hourlyRate: integer().notNull(),
  minMinutes: integer().notNull(),
  taxRatePct: numeric(TAX_RATE).notNull(),
  createdAt: timestamp(TIMESTAMP).notNull().default(INSERT_TIME),
});

export type CategoryRow = typeof serviceCategories.$inferSelect;
