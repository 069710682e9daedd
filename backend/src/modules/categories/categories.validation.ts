import { z } from '@hono/zod-openapi';

import { createTextSchema } from '../../core/validation.js';
import { categoryIcon } from './categories.model.js';

const MAX_PRICE_MINOR_UNITS = 100_000_000;

const priceSchema = z.int().min(0).max(MAX_PRICE_MINOR_UNITS);

export const categorySchema = z
  .object({
    id: z.uuid(),
    name: createTextSchema(1, 100),
    icon: z.enum(categoryIcon.enumValues),
    baseFee: priceSchema,
    hourlyRate: priceSchema,
    minMinutes: z.int().min(0).max(1440),
    taxRatePct: z
      .number()
      .min(0)
      .max(100)
      .refine((rate) => Number(rate.toFixed(3)) === rate, 'Must have at most 3 decimals'),
  })
  .openapi('ServiceCategory');

export const newCategorySchema = categorySchema.omit({ id: true }).partial({ icon: true });
export const categoryUpdateSchema = newCategorySchema.partial();

export type Category = z.infer<typeof categorySchema>;
export type NewCategory = z.infer<typeof newCategorySchema>;
export type CategoryUpdate = z.infer<typeof categoryUpdateSchema>;
