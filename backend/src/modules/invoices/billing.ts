import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

const BILLING_STEP_MINUTES = 15;
/** taxRatePct has up to 3 decimals, so this multiple of it is an integer. */
const TAX_RATE_SCALE = 1000;

export interface Prices {
  baseFee: number;
  hourlyRate: number;
  minMinutes: number;
  taxRatePct: number;
}

export interface Charge {
  billedMinutes: number;
  subtotal: number;
  tax: number;
  total: number;
}

interface BillingTier {
  afterMinutes: number;
  subtotal: number;
}

/** Returns amount × numerator ÷ denominator, rounded half up, in integer arithmetic. */
function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  return Number((2n * product + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export function calculateTimeCharge(hourlyRate: number, minutes: number): number {
  return scaleAmount(hourlyRate, minutes, minutesInHour);
}

export function calculateCharge(
  prices: Prices,
  elapsedMs: number,
  maxBillableMinutes: number,
): Charge {
  const stepCount = Math.ceil(elapsedMs / (BILLING_STEP_MINUTES * millisecondsInMinute));
  const billedMinutes = Math.min(
    maxBillableMinutes,
    Math.max(prices.minMinutes, stepCount * BILLING_STEP_MINUTES),
  );
  const subtotal = calculateSubtotal(prices, billedMinutes);
  const scaledTaxRate = Math.round(prices.taxRatePct * TAX_RATE_SCALE);
  const tax = scaleAmount(subtotal, scaledTaxRate, 100 * TAX_RATE_SCALE);
  return { billedMinutes, subtotal, tax, total: subtotal + tax };
}

export function calculateSubtotal(prices: Prices, billedMinutes: number): number {
  return prices.baseFee + calculateTimeCharge(prices.hourlyRate, billedMinutes);
}

/** Lists each elapsed time at which the subtotal changes, so that the app needs no formula. */
export function getBillingTiers(prices: Prices, maxBillableMinutes: number): BillingTier[] {
  const tiers: BillingTier[] = [];
  for (let minutes = 0; minutes < maxBillableMinutes; minutes += BILLING_STEP_MINUTES) {
    const elapsedMs = minutes * millisecondsInMinute + 1;
    const { subtotal } = calculateCharge(prices, elapsedMs, maxBillableMinutes);
    if (subtotal !== tiers.at(-1)?.subtotal) {
      tiers.push({ afterMinutes: minutes, subtotal });
    }
  }
  return tiers;
}
