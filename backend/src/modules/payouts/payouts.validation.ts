import { z } from '@hono/zod-openapi';

import { pageQuerySchema } from '../../core/pagination.js';
import { idSchema } from '../../core/validation.js';
import { invoiceSchema } from '../invoices/invoices.validation.js';
import { payoutState } from './payouts.model.js';

/** Fits in the JSON body limit. */
const MAX_INVOICES_PER_PAYMENT = 1500;

const payoutStateSchema = z.enum(payoutState.enumValues);

export const payoutSchema = z
  .object({
    id: z.uuid(),
    workerId: z.uuid(),
    invoiceIds: z.array(z.uuid()),
    invoices: z.array(
      invoiceSchema
        .pick({ id: true, jobId: true, number: true, subtotal: true })
        .extend({ issuedAt: z.iso.datetime() }),
    ),
    amount: z.int(),
    currency: z.string(),
    state: payoutStateSchema,
    paidAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .openapi('Payout');

export const payoutListQuerySchema = pageQuerySchema.extend({
  state: payoutStateSchema.optional(),
});

export const paymentSchema = z.object({
  invoiceIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_INVOICES_PER_PAYMENT)
    .overwrite((invoiceIds) => [...new Set(invoiceIds)]),
});

export type Payout = z.infer<typeof payoutSchema>;
export type PayoutListQuery = z.infer<typeof payoutListQuerySchema>;
