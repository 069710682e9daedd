import { randomUUID } from 'node:crypto';

import { addHours, addMinutes, subDays } from 'date-fns';

import type { Executor } from '../../src/core/database.js';
import type { InvoiceRow } from '../../src/modules/invoices/invoices.model.js';
import { ticketMessages, tickets } from '../../src/modules/tickets/tickets.model.js';

const TICKETS = [
  {
    ageDays: 40,
    category: 'other',
    state: 'closed',
    description: 'Can I take jobs further from home on Saturdays?',
    replies: [
      { author: 'agent', body: 'Yes. Raise your service radius in Profile whenever you like.' },
      { author: 'worker', body: 'Found it, thanks.' },
    ],
  },
  {
    ageDays: 16,
    category: 'app',
    state: 'resolved',
    description: 'My phone stays silent when a new offer comes in.',
    replies: [{ author: 'agent', body: 'Please allow Fieldhop in your Do Not Disturb settings.' }],
  },
  {
    ageDays: 3,
    category: 'payment',
    state: 'in_progress',
    description: 'My last payout shows as paid, but it has not reached my bank.',
    replies: [{ author: 'agent', body: 'We are tracing the transfer and will reply here.' }],
  },
  {
    ageDays: 1,
    category: 'site_issue',
    state: 'open',
    description: 'The basement stairs have a broken step. Please warn the next worker.',
    replies: [],
  },
] as const;

/** Each ticket follows the end of a job, so that its time is within working hours. */
export async function seedTickets(
  transaction: Executor,
  workerId: string,
  invoices: InvoiceRow[],
  now: Date,
): Promise<void> {
  for (const { ageDays, replies, ...fields } of TICKETS) {
    const latestTime = subDays(now, ageDays);
    const invoice = invoices.findLast(({ issuedAt }) => issuedAt < latestTime);
    const ticketId = randomUUID();
    const createdAt = addMinutes(invoice?.issuedAt ?? latestTime, 5);
    const jobId = fields.category === 'site_issue' ? invoice?.jobId : null;
    await transaction
      .insert(tickets)
      .values({ ...fields, id: ticketId, workerId, jobId, createdAt });

    for (const [index, reply] of replies.entries()) {
      await transaction.insert(ticketMessages).values({
        ...reply,
        ticketId,
        clientId: randomUUID(),
        createdAt: addHours(createdAt, index + 1),
      });
    }
  }
}
