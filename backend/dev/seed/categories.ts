import { subSeconds } from 'date-fns';

import type { Executor } from '../../src/core/database.js';
import {
  serviceCategories,
  type CategoryRow,
} from '../../src/modules/categories/categories.model.js';

const TAX_RATE_PCT = 10;

const CATEGORIES = [
  { name: 'Electrical', icon: 'flash', baseFee: 500, hourlyRate: 2000, minMinutes: 60 },
  { name: 'Appliance repair', icon: 'construct', baseFee: 800, hourlyRate: 2400, minMinutes: 60 },
  { name: 'Plumbing', icon: 'water', baseFee: 1000, hourlyRate: 2600, minMinutes: 60 },
  { name: 'Carpentry', icon: 'hammer', baseFee: 600, hourlyRate: 2200, minMinutes: 60 },
  { name: 'Cleaning', icon: 'sparkles', baseFee: 300, hourlyRate: 1800, minMinutes: 90 },
  { name: 'Painting', icon: 'brush', baseFee: 500, hourlyRate: 2100, minMinutes: 120 },
] as const;

export function seedCategories(transaction: Executor, createdAt: Date): Promise<CategoryRow[]> {
  // The API lists the newest first, so descending times keep the order above.
  const rows = CATEGORIES.map((category, index) => ({
    ...category,
    taxRatePct: TAX_RATE_PCT,
    createdAt: subSeconds(createdAt, index),
  }));
  return transaction.insert(serviceCategories).values(rows).returning();
}
