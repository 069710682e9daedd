import { millisecondsInMinute } from 'date-fns/constants';

import type { Job } from '@/types/models';

import type { RunningJob } from './jobState';

export const PAID_TIME_WARNING_MINUTES = 15;

export interface PaidTime {
  phase: 'paid' | 'ending' | 'unpaid';
  elapsedMinutes: number;
  remainingMinutes: number;
  /** The fraction of the paid time that has elapsed, from 0 to 1. */
  progress: number;
  /** The subtotal of the invoice if the job ended at this moment. */
  subtotal: number;
}

/** Returns when paid time ends, in epoch milliseconds on the server's clock. */
export function getPaidTimeEndMs(job: RunningJob, extraMinutes = 0): number {
  return Date.parse(job.startedAt) + (job.maxBillableMinutes + extraMinutes) * millisecondsInMinute;
}

function getSubtotal(billingTiers: Job['billingTiers'], elapsedMs: number): number {
  const reachedTiers = billingTiers.filter(
    (tier, index) => index === 0 || elapsedMs > tier.afterMinutes * millisecondsInMinute,
  );
  return reachedTiers.at(-1)?.subtotal ?? 0;
}

function getPhase(remainingMinutes: number): PaidTime['phase'] {
  if (remainingMinutes === 0) {
    return 'unpaid';
  }
  return remainingMinutes <= PAID_TIME_WARNING_MINUTES ? 'ending' : 'paid';
}

export function getPaidTime(job: RunningJob, deviceNowMs: number): PaidTime {
  const elapsedMs = Math.max(0, deviceNowMs + job.clockOffsetMs - Date.parse(job.startedAt));
  const elapsedMinutes = Math.floor(elapsedMs / millisecondsInMinute);
  const remainingMinutes = Math.max(0, job.maxBillableMinutes - elapsedMinutes);
  return {
    phase: getPhase(remainingMinutes),
    elapsedMinutes,
    remainingMinutes,
    progress: Math.min(1, elapsedMinutes / job.maxBillableMinutes),
    subtotal: getSubtotal(job.billingTiers, elapsedMs),
  };
}
