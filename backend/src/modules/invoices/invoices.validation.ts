import { z } from '@hono/zod-openapi';

import { payoutState } from '../payouts/payouts.model.js';

export const invoiceSchema = z
  .object({
    id: z.uuid(),
    jobId: z.uuid(),
    number: z.string(),
    lines: z.array(
      z.object({ label: z.string(), qty: z.number(), unit: z.int(), amount: z.int() }),
    ),
    billedMinutes: z.int(),
    taxRatePct: z.number(),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    currency: z.string(),
    businessName: z.string(),
    workerName: z.string(),
    issuedAt: z.date(),
    payoutState: z.enum(payoutState.enumValues),
  })
  .openapi('Invoice');

export type Invoice = z.infer<typeof invoiceSchema>;
