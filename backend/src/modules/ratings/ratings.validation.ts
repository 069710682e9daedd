import { z } from '@hono/zod-openapi';

import { createTextSchema } from '../../core/validation.js';

export const ratingSchema = z
  .object({ id: z.uuid(), jobId: z.uuid(), stars: z.int(), comment: z.string().nullable() })
  .openapi('Rating');

export const ratingInputSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: createTextSchema(0, 2000).nullish(),
});

export type Rating = z.infer<typeof ratingSchema>;
export type RatingInput = z.infer<typeof ratingInputSchema>;
