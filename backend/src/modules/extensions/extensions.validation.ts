import { z } from '@hono/zod-openapi';

import { extensionState } from './extensions.model.js';

export const EXTENSION_STEPS_MINUTES = [15, 30, 60] as const;

// The OpenAPI generator keeps only the first value of a multi-value literal.
const minutesSchema = z.union(
  EXTENSION_STEPS_MINUTES.map((minutes) => z.literal(minutes)),
  `Must be one of ${EXTENSION_STEPS_MINUTES.join(', ')}`,
);

export const extensionSchema = z
  .object({
    id: z.uuid(),
    jobId: z.uuid(),
    minutes: z.int(),
    charge: z.int(),
    state: z.enum(extensionState.enumValues),
    createdAt: z.date(),
    expiresAt: z.date(),
  })
  .openapi('Extension');

export const extensionOptionSchema = z
  .object({ minutes: minutesSchema, charge: z.int(), maxSubtotal: z.int() })
  .openapi('ExtensionOption');

export const extensionRequestSchema = z.object({ minutes: minutesSchema });
export const extensionDecisionSchema = z.object({ state: z.enum(['approved', 'rejected']) });

export type ExtensionDecision = z.infer<typeof extensionDecisionSchema>['state'];
export type Extension = z.infer<typeof extensionSchema>;
export type ExtensionOption = z.infer<typeof extensionOptionSchema>;
