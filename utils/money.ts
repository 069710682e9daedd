import { DEVICE_LOCALE } from './locale';

interface CurrencyFormat {
  formatter: Intl.NumberFormat;
  wholeUnitFormatter: Intl.NumberFormat;
  minorUnitsPerMajorUnit: number;
}

const formatByCurrency = new Map<string, CurrencyFormat>();

function getCurrencyFormat(currency: string): CurrencyFormat {
  let format = formatByCurrency.get(currency);
  if (format === undefined) {
    const options = { style: 'currency', currency } as const;
    const formatter = new Intl.NumberFormat(DEVICE_LOCALE, options);
    const wholeUnitFormatter = new Intl.NumberFormat(DEVICE_LOCALE, {
      ...options,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    const decimalCount = formatter.resolvedOptions().maximumFractionDigits ?? 0;
    format = { formatter, wholeUnitFormatter, minorUnitsPerMajorUnit: 10 ** decimalCount };
    formatByCurrency.set(currency, format);
  }
  return format;
}

/** Formats minor units with the currency's own number of decimals. */
export function formatMoney(minorUnits: number, currency: string): string {
  const { formatter, minorUnitsPerMajorUnit } = getCurrencyFormat(currency);
  return formatter.format(minorUnits / minorUnitsPerMajorUnit);
}

/** Rounds to whole major units: "$104". For chart labels only. */
export function formatRoundedMoney(minorUnits: number, currency: string): string {
  const { wholeUnitFormatter, minorUnitsPerMajorUnit } = getCurrencyFormat(currency);
  return wholeUnitFormatter.format(minorUnits / minorUnitsPerMajorUnit);
}
