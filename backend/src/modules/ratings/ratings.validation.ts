import { z } from '@hono/zod-openapi';

export const ratingSchema = z
  .object({ id: z.uuid(), jobId: z.uuid(), stars: z.int(), comment: z.string().nullable() })
  .openapi('Rating');
