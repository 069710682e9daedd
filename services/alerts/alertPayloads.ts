import { randomUUID } from 'expo-crypto';

import { getErrorMessage } from '@/services/api/errorMessages';
import { getRejectionTitle, type StatusChange } from '@/services/outbox/statusChanges';
import type { AlertPayload } from '@/types/alerts';
import type { ApiSchemas, Extension, Message, TicketMessage } from '@/types/models';
import { isJobActive } from '@/utils/jobState';
import { formatOfferDistance } from '@/utils/offers';

// A build without a relay gets no pushes, so the app builds the same alerts from its own data.
// e2e/alerts.spec.ts checks that each equals the backend's push, whose id removes the duplicate.
// No text holds a street or a message body, because a notification is readable on a locked screen.

type ServerJob = ApiSchemas['Job'];

export function buildOfferAlert(offer: ApiSchemas['Offer']): AlertPayload {
  return {
    id: `offer:${offer.id}`,
    type: 'offer',
    title: `New job: ${offer.category.name}`,
    body: `${offer.addressArea} · ${formatOfferDistance(offer)} away`,
    targetId: offer.id,
  };
}

export function buildChatAlert(message: Message, job: ServerJob | undefined): AlertPayload {
  return {
    id: `chat_message:${message.id}`,
    type: 'chat_message',
    title: 'New message',
    body: `${job?.customerFirstName ?? 'Your customer'} sent you a message.`,
    targetId: message.jobId,
  };
}

export function buildTicketAlert(message: TicketMessage): AlertPayload {
  return {
    id: `ticket_reply:${message.id}`,
    type: 'ticket_reply',
    title: 'Support replied',
    body: 'Open your ticket to read the reply.',
    targetId: message.ticketId,
  };
}

export function buildRejectionAlert(change: StatusChange, error: unknown): AlertPayload {
  return {
    id: `job_updated:${randomUUID()}`,
    type: 'job_updated',
    title: getRejectionTitle(change),
    body: getErrorMessage(error),
    targetId: change.type === 'job_transition' ? change.jobId : '',
  };
}

function buildExtensionAlert(job: ServerJob, { id, state, minutes }: Extension): AlertPayload {
  const isApproved = state === 'approved';
  return {
    id: `extension_decision:${id}`,
    type: 'extension_decision',
    title: isApproved ? 'Extra time approved' : 'Extra time not approved',
    body: isApproved
      ? `${job.customerFirstName} approved ${minutes} more minutes.`
      : `${job.customerFirstName} didn’t approve ${minutes} more minutes. Your paid time stays the same.`,
    targetId: job.id,
  };
}

function buildCancellationAlert(job: ServerJob): AlertPayload {
  const actorName = job.cancelledBy === 'customer' ? job.customerFirstName : 'Support';
  return {
    id: `job_cancelled:${job.id}`,
    type: 'job_cancelled',
    title: 'Job cancelled',
    body: `${actorName} cancelled your ${job.category.name} job.`,
    targetId: job.id,
  };
}

function getDecidedExtensions(job: ServerJob): Extension[] {
  return job.extensions.filter(({ state }) => state !== 'pending');
}

/** The alerts for a cancellation or for extension decisions between two versions of a job. */
export function buildJobChangeAlerts(previousJob: ServerJob, job: ServerJob): AlertPayload[] {
  if (job.state === 'cancelled' && job.cancelledBy !== 'worker' && isJobActive(previousJob)) {
    return [buildCancellationAlert(job)];
  }
  // Completion rejects a pending extension, which is not a decision of the customer's.
  if (job.state !== 'in_progress') {
    return [];
  }
  const knownIds = getDecidedExtensions(previousJob).map(({ id }) => id);
  return getDecidedExtensions(job)
    .filter(({ id }) => !knownIds.includes(id))
    .map((extension) => buildExtensionAlert(job, extension));
}

/** `job` must come from a `job:update` event: the push's id holds that event's `serverTime`. */
export function buildBackOfficeAlerts(previousJob: ServerJob, job: ServerJob): AlertPayload[] {
  function buildAlert(title: string, body: string): AlertPayload {
    const id = `job_updated:${job.id}:${job.serverTime}`;
    return { id, type: 'job_updated', title, body, targetId: job.id };
  }

  if (job.version <= previousJob.version || !isJobActive(previousJob)) {
    return [];
  }
  if (job.state === 'completed' && job.backOfficeReason !== null) {
    return [buildAlert('Job completed', 'Support completed your job. The invoice is ready.')];
  }
  if (isJobActive(job) && previousJob.lockedAt !== null && job.lockedAt === null) {
    return [buildAlert('Job unlocked', 'Support unlocked your job. You can enter the code again.')];
  }
  return [];
}
