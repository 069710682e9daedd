import { z } from '@hono/zod-openapi';

import { coordinatesSchema } from '../../core/validation.js';
import { categorySchema } from '../categories/categories.validation.js';
import { offerResponse } from './offers.model.js';

export const offerSchema = z
  .object({
    id: z.uuid(),
    jobId: z.uuid(),
    workerId: z.uuid(),
    sentAt: z.date(),
    expiresAt: z.date(),
    expiresInMs: z.int(),
    response: z.enum(offerResponse.enumValues),
    distanceKm: z.number(),
    estimatedSubtotal: z.int(),
    currency: z.string(),
    approximateLocation: coordinatesSchema,
    category: categorySchema,
    addressArea: z.string(),
    scheduledAt: z.date(),
    estMinutes: z.int(),
    instructions: z.string(),
    requirements: z.array(z.string()),
  })
  .openapi('Offer');

export type Offer = z.infer<typeof offerSchema>;
