import { millisecondsInMinute } from 'date-fns/constants';

import type { ApiSchemas, Invoice } from '@/types/models';

import { formatTime } from './dateFormats';
import { DEVICE_LOCALE } from './locale';
import { formatMoney } from './money';

const BILLING_STEP_MINUTES = 15;

export interface InvoicedJob {
  invoice: Invoice;
  job: ApiSchemas['Job'];
}

export interface ChargeLine {
  label: string;
  amount: string;
  /** For the time line only: "75 min at $20.00/h". */
  rate?: string;
  hint?: string;
}

/** Null while the cache still holds the job from before its completion. */
function getElapsedMs({ startedAt, endedAt }: InvoicedJob['job']): number | null {
  return startedAt && endedAt ? Date.parse(endedAt) - Date.parse(startedAt) : null;
}

/** "2:00 PM–3:10 PM · 70 min". Counts whole minutes, as the job's timer does. */
export function formatWorkedTime(job: InvoicedJob['job']): string | undefined {
  const elapsedMs = getElapsedMs(job);
  if (elapsedMs === null || job.startedAt === null || job.endedAt === null) {
    return undefined;
  }
  const minuteCount = Math.floor(elapsedMs / millisecondsInMinute);
  const duration = minuteCount === 0 ? 'under 1 min' : `${minuteCount} min`;
  return `${formatTime(job.startedAt)}–${formatTime(job.endedAt)} · ${duration}`;
}

/** Says why `billedMinutes` differs from the worked time. Undefined when the two are equal. */
function getBillingHint({ invoice, job }: InvoicedJob): string | undefined {
  const { billedMinutes } = invoice;
  const { minMinutes } = job.category;
  const elapsedMs = getElapsedMs(job);
  if (elapsedMs === null || elapsedMs === billedMinutes * millisecondsInMinute) {
    return undefined;
  }
  const wholeMinutes = Math.floor(elapsedMs / millisecondsInMinute);
  if (wholeMinutes >= billedMinutes) {
    return `Limited to the agreed ${billedMinutes} min`;
  }
  if (billedMinutes < minMinutes) {
    return `${minMinutes} min minimum, limited to the agreed ${billedMinutes} min`;
  }
  if (billedMinutes === minMinutes) {
    return `${minMinutes} min minimum`;
  }
  if (billedMinutes % BILLING_STEP_MINUTES !== 0) {
    return `Rounded up to the agreed ${billedMinutes} min`;
  }
  // The worked time hides the seconds that started the last step.
  if (wholeMinutes % BILLING_STEP_MINUTES === 0) {
    return `Just over ${wholeMinutes} min, rounded up to the next ${BILLING_STEP_MINUTES} min`;
  }
  return `Rounded up to the next ${BILLING_STEP_MINUTES} min`;
}

/** The backend lists the billed time last, with the hourly rate as its `unit`. */
export function getChargeLines({ invoice, job }: InvoicedJob): ChargeLine[] {
  const { lines, currency, billedMinutes } = invoice;
  return lines.map(({ label, unit, amount }, index) => ({
    label,
    amount: formatMoney(amount, currency),
    ...(index === lines.length - 1 && {
      rate: `${billedMinutes} min at ${formatMoney(unit, currency)}/h`,
      hint: getBillingHint({ invoice, job }),
    }),
  }));
}

export function formatTaxLabel({ taxRatePct }: Invoice): string {
  return `Tax ${taxRatePct.toLocaleString(DEVICE_LOCALE)}%`;
}
