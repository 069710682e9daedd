import { z } from '@hono/zod-openapi';

import { createTextSchema, idSchema } from '../../core/validation.js';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, pushPlatform, workerStatus } from './workers.model.js';

export const workerSchema = z
  .object({
    id: z.uuid(),
    authUserId: z.uuid(),
    email: z.string(),
    name: z.string(),
    skills: z.array(z.uuid()),
    radiusKm: z.int(),
    status: z.enum(workerStatus.enumValues),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    lastSeenAt: z.date().nullable(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    isAlertingEnabled: z.boolean(),
    isProfileComplete: z.boolean(),
    isSuspended: z.boolean(),
    createdAt: z.date(),
  })
  .openapi('Worker');

export const profileUpdateSchema = z
  .object({
    name: createTextSchema(1, 100),
    skills: z
      .array(idSchema)
      .min(1)
      .max(200)
      .overwrite((categoryIds) => [...new Set(categoryIds)]),
    radiusKm: z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
    isAlertingEnabled: z.boolean(),
  })
  .partial()
  .openapi('ProfileUpdate');

export const statusUpdateSchema = z.object({ status: z.enum(['offline', 'online']) });

export const pushTokenSchema = z.object({
  token: createTextSchema(1, 4096),
  platform: z.enum(pushPlatform.enumValues),
});

export type Worker = z.infer<typeof workerSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;
export type PushToken = z.infer<typeof pushTokenSchema>;
