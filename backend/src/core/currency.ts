import { code as findCurrency } from 'currency-codes';

const DEFAULT_DECIMAL_COUNT = 2;

/** Follows ISO 4217, as the app does. Intl's data differs from it and changes with Node releases. */
export function getDecimalCount(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_DECIMAL_COUNT;
}
