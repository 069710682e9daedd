import { z } from '@hono/zod-openapi';

import { pageQuerySchema } from '../../core/pagination.js';
import {
  coordinatesSchema,
  createCodeSchema,
  createTextSchema,
  idSchema,
  reasonSchema,
  timestampInputSchema,
} from '../../core/validation.js';
import { categorySchema } from '../categories/categories.validation.js';
import { extensionOptionSchema, extensionSchema } from '../extensions/extensions.validation.js';
import { ratingSchema } from '../ratings/ratings.validation.js';
import { jobActor, jobEventType, jobState } from './jobs.model.js';
import { OTP_DIGIT_COUNT, OTP_TYPES } from './otp.rules.js';

const jobFields = {
  id: z.uuid(),
  version: z.int().openapi({ description: 'Of two copies of a job, the higher version is newer' }),
  categoryId: z.uuid(),
  category: categorySchema,
  currency: z.string(),
  customerFirstName: z.string(),
  addressArea: z.string(),
  instructions: z.string(),
  requirements: z.array(z.string()),
  scheduledAt: z.date(),
  estMinutes: z.int(),
  state: z.enum(jobState.enumValues),
  workerId: z.uuid().nullable(),
  otpAttempts: z.int(),
  attemptsRemaining: z.int(),
  lockedAt: z.date().nullable(),
  lockTicketId: z.uuid().nullable(),
  arrivedAt: z.date().nullable(),
  startedAt: z.date().nullable(),
  endedAt: z.date().nullable(),
  cancelReason: z.string().nullable(),
  cancelledBy: z.enum(jobActor.enumValues).nullable(),
  backOfficeReason: z.string().nullable(),
  maxBillableMinutes: z.int(),
  extensions: z.array(extensionSchema),
  extensionOptions: z.array(extensionOptionSchema),
  billingTiers: z.array(z.object({ afterMinutes: z.int(), subtotal: z.int() })),
  isChatOpen: z.boolean(),
  chatClosesAt: z.date().nullable(),
  unreadMessageCount: z.int(),
  rating: z.union([ratingSchema, z.null()]),
  createdAt: z.date(),
  serverTime: z.date(),
};

export const workerJobSchema = z
  .object({
    ...jobFields,
    addressFull: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  })
  .openapi('Job');

const customerJobFields = {
  ...jobFields,
  customerRef: z.string(),
  addressFull: z.string(),
  lat: z.number(),
  lng: z.number(),
};

export const customerJobSchema = z.object(customerJobFields).openapi('CustomerJob');

const jobEventSchema = z
  .object({
    type: z.enum(jobEventType.enumValues),
    actor: z.enum(jobActor.enumValues),
    reason: z.string().nullable(),
    isOverride: z.boolean(),
    occurredAt: z.date(),
    createdAt: z.date(),
  })
  .openapi('JobEvent');

export const backOfficeJobSchema = z
  .object({ ...customerJobFields, events: z.array(jobEventSchema) })
  .openapi('BackOfficeJob');

export const jobRequestSchema = z
  .object({
    clientId: idSchema.optional(),
    categoryId: idSchema,
    customerFirstName: createTextSchema(1, 100),
    customerRef: createTextSchema(1, 200),
    ...coordinatesSchema.shape,
    addressFull: createTextSchema(1, 500),
    addressArea: createTextSchema(1, 200),
    estMinutes: z.int().min(1).max(1440),
    scheduledAt: timestampInputSchema.optional(),
    instructions: createTextSchema(0, 5000).optional(),
    requirements: z.array(createTextSchema(1, 500)).max(50).optional(),
  })
  .openapi('JobRequest');

export const createdJobSchema = z.object({
  job: customerJobSchema,
  startOtp: z.string().nullable(),
  endOtp: z.string().nullable(),
});

export const jobListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['active', 'completed', 'cancelled']).optional(),
});

export const transitionSchema = z
  .object({
    state: z.enum(['en_route', 'arrived', 'cancelled']),
    occurredAt: timestampInputSchema.optional(),
    location: coordinatesSchema.optional(),
    reason: reasonSchema.optional(),
  })
  .refine((transition) => transition.state !== 'cancelled' || transition.reason !== undefined, {
    path: ['reason'],
    error: 'Required when state is cancelled',
  })
  .openapi('JobTransition');

export const otpReissueSchema = z.object({ otpType: z.enum(OTP_TYPES) });
export const otpAttemptSchema = otpReissueSchema.extend({
  code: createCodeSchema(OTP_DIGIT_COUNT),
});

export const reasonBodySchema = z.object({ reason: reasonSchema });
export const manualCompletionSchema = reasonBodySchema.extend({ endedAt: timestampInputSchema });

export type WorkerJob = z.infer<typeof workerJobSchema>;
export type CustomerJob = z.infer<typeof customerJobSchema>;
export type BackOfficeJob = z.infer<typeof backOfficeJobSchema>;
export type JobRequest = z.infer<typeof jobRequestSchema>;
export type CreatedJob = z.infer<typeof createdJobSchema>;
export type JobListQuery = z.infer<typeof jobListQuerySchema>;
export type Transition = z.infer<typeof transitionSchema>;
export type OtpAttempt = z.infer<typeof otpAttemptSchema>;
export type ManualCompletion = z.infer<typeof manualCompletionSchema>;
