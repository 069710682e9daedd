import { getDecimalCount } from '../../src/core/currency.js';

export function formatMoney(minorUnits: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  return (minorUnits / 10 ** decimalCount).toLocaleString('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleString('en', { dateStyle: 'medium', timeStyle: 'short' });
}

/** Turns `in_progress` into `In progress`. */
export function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}
