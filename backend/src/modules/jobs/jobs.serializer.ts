import type { Category } from '../categories/categories.validation.js';
import { getChatCloseTime, isChatOpen } from '../chat/chat.rules.js';
import type { ExtensionRow } from '../extensions/extensions.model.js';
import {
  getExtensionOptions,
  getMaxBillableMinutes,
  serializeExtension,
} from '../extensions/extensions.rules.js';
import { getBillingTiers } from '../invoices/billing.js';
import type { RatingRow } from '../ratings/ratings.model.js';
import { ACTIVE_STATES, type JobEventRow, type JobRow } from './jobs.model.js';
import { getEffectiveJobState } from './jobs.rules.js';
import type { BackOfficeJob, CustomerJob, WorkerJob } from './jobs.validation.js';
import { MAX_OTP_ATTEMPTS } from './otp.rules.js';

export interface JobDetails {
  job: JobRow;
  /** Newest first. */
  extensions: ExtensionRow[];
  rating: RatingRow | null;
  unreadMessageCount: number;
  serverTime: Date;
}

export function serializeJobCategory(job: JobRow): Category {
  return {
    id: job.categoryId,
    name: job.categoryName,
    icon: job.categoryIcon,
    baseFee: job.baseFee,
    hourlyRate: job.hourlyRate,
    minMinutes: job.minMinutes,
    taxRatePct: job.taxRatePct,
  };
}

function serializeJobWithoutSite(
  details: JobDetails,
): Omit<WorkerJob, 'addressFull' | 'lat' | 'lng'> {
  const { job, extensions, rating, unreadMessageCount, serverTime } = details;
  const maxBillableMinutes = getMaxBillableMinutes(job.estMinutes, extensions);
  return {
    id: job.id,
    version: job.version,
    categoryId: job.categoryId,
    category: serializeJobCategory(job),
    currency: job.currency,
    customerFirstName: job.customerFirstName,
    addressArea: job.addressArea,
    instructions: job.instructions,
    requirements: job.requirements,
    scheduledAt: job.scheduledAt,
    estMinutes: job.estMinutes,
    state: getEffectiveJobState(job, serverTime),
    workerId: job.workerId,
    otpAttempts: job.otpAttempts,
    attemptsRemaining: MAX_OTP_ATTEMPTS - job.otpAttempts,
    lockedAt: job.lockedAt,
    lockTicketId: job.lockTicketId,
    arrivedAt: job.arrivedAt,
    startedAt: job.startedAt,
    endedAt: job.endedAt,
    cancelReason: job.cancelReason,
    cancelledBy: job.cancelledBy,
    backOfficeReason: job.backOfficeReason,
    maxBillableMinutes,
    extensions: extensions.map((extension) => serializeExtension(extension, serverTime)),
    extensionOptions: getExtensionOptions(job, maxBillableMinutes),
    billingTiers: getBillingTiers(job, maxBillableMinutes),
    isChatOpen: isChatOpen(job, serverTime),
    chatClosesAt: getChatCloseTime(job),
    unreadMessageCount,
    rating,
    createdAt: job.createdAt,
    serverTime,
  };
}

/** The worker sees the street and the exact coordinates only while the job is active. */
export function serializeWorkerJob(details: JobDetails): WorkerJob {
  const { state, addressFull, lat, lng } = details.job;
  const site = ACTIVE_STATES.includes(state)
    ? { addressFull, lat, lng }
    : { addressFull: null, lat: null, lng: null };
  return { ...serializeJobWithoutSite(details), ...site };
}

export function serializeCustomerJob(details: JobDetails): CustomerJob {
  const { customerRef, addressFull, lat, lng } = details.job;
  return { ...serializeJobWithoutSite(details), customerRef, addressFull, lat, lng };
}

export function serializeBackOfficeJob(details: JobDetails, events: JobEventRow[]): BackOfficeJob {
  return {
    ...serializeCustomerJob(details),
    events: events.map(({ type, actor, reason, isOverride, occurredAt, createdAt }) => ({
      type,
      actor,
      reason,
      isOverride,
      occurredAt,
      createdAt,
    })),
  };
}
