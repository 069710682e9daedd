import { addMinutes } from 'date-fns/addMinutes';

import { calculateSubtotal, calculateTimeCharge, type Prices } from '../invoices/billing.js';
import type { ExtensionRow } from './extensions.model.js';
import {
  EXTENSION_STEPS_MINUTES,
  type Extension,
  type ExtensionOption,
} from './extensions.validation.js';

const EXTENSION_TTL_MINUTES = 10;
/** Bounds the estimate plus its extensions, and with it every invoice total. */
const MAX_BILLABLE_MINUTES = 48 * 60;

export function getMaxBillableMinutes(estMinutes: number, jobExtensions: ExtensionRow[]): number {
  return jobExtensions
    .filter((extension) => extension.state === 'approved')
    .reduce((totalMinutes, extension) => totalMinutes + extension.minutes, estMinutes);
}

export function getExtensionOptions(prices: Prices, maxBillableMinutes: number): ExtensionOption[] {
  return EXTENSION_STEPS_MINUTES.filter(
    (minutes) => maxBillableMinutes + minutes <= MAX_BILLABLE_MINUTES,
  ).map((minutes) => ({
    minutes,
    charge: calculateTimeCharge(prices.hourlyRate, minutes),
    maxSubtotal: calculateSubtotal(prices, maxBillableMinutes + minutes),
  }));
}

export function getExtensionExpiryTime(extension: ExtensionRow): Date {
  return addMinutes(extension.createdAt, EXTENSION_TTL_MINUTES);
}

export function isExtensionOverdue(extension: ExtensionRow, now: Date): boolean {
  return extension.state === 'pending' && getExtensionExpiryTime(extension) <= now;
}

/** An overdue extension reads as rejected even before its timer has stored that. */
export function serializeExtension(extension: ExtensionRow, now: Date): Extension {
  const { id, jobId, minutes, charge, state, createdAt } = extension;
  return {
    id,
    jobId,
    minutes,
    charge,
    state: isExtensionOverdue(extension, now) ? 'rejected' : state,
    createdAt,
    expiresAt: getExtensionExpiryTime(extension),
  };
}
