import { DEVICE_LOCALE } from './locale';

interface CurrencyFormat {
  formatter: Intl.NumberFormat;
  minorUnitsPerMajorUnit: number;
}

const formatByCurrency = new Map<string, CurrencyFormat>();

function getCurrencyFormat(currency: string): CurrencyFormat {
  let format = formatByCurrency.get(currency);
  if (format === undefined) {
    const formatter = new Intl.NumberFormat(DEVICE_LOCALE, { style: 'currency', currency });
    const decimalCount = formatter.resolvedOptions().maximumFractionDigits ?? 0;
    format = { formatter, minorUnitsPerMajorUnit: 10 ** decimalCount };
    formatByCurrency.set(currency, format);
  }
  return format;
}

/** Formats minor units with the currency's own number of decimals. */
export function formatMoney(minorUnits: number, currency: string): string {
  const { formatter, minorUnitsPerMajorUnit } = getCurrencyFormat(currency);
  return formatter.format(minorUnits / minorUnitsPerMajorUnit);
}
