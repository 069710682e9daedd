import { code as findCurrency } from 'currency-codes';

import { DEVICE_LOCALE } from './locale';

const DEFAULT_DECIMAL_COUNT = 2;

interface CurrencyFormat {
  formatter: Intl.NumberFormat;
  wholeUnitFormatter: Intl.NumberFormat;
  minorUnitsPerMajorUnit: number;
}

const formatByCurrency = new Map<string, CurrencyFormat>();

function createFormatter(currency: string, decimalCount: number): Intl.NumberFormat {
  return new Intl.NumberFormat(DEVICE_LOCALE, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

function getCurrencyFormat(currency: string): CurrencyFormat {
  let format = formatByCurrency.get(currency);
  if (format === undefined) {
    // Minor units follow ISO 4217. Intl's default varies by platform: IQD has 3 on iOS, 0 on Android.
    const decimalCount = findCurrency(currency)?.digits ?? DEFAULT_DECIMAL_COUNT;
    format = {
      formatter: createFormatter(currency, decimalCount),
      wholeUnitFormatter: createFormatter(currency, 0),
      minorUnitsPerMajorUnit: 10 ** decimalCount,
    };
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
