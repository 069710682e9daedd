import { formatPeriodDates, getPeriodName, type DayRange, type Period } from './earningsPeriods';

const BYTE_ORDER_MARK = '\uFEFF';

export const EXPORT_RANGE_KEYS = ['shownPeriod', 'thisYear', 'lastYear'] as const;

export type ExportRangeKey = (typeof EXPORT_RANGE_KEYS)[number];

interface ExportRange extends DayRange {
  label: string;
}

function getYearRange(year: number): DayRange {
  return { firstDay: new Date(year, 0, 1), lastDay: new Date(year, 11, 31) };
}

export function getExportRanges(period: Period, today: Date): Record<ExportRangeKey, ExportRange> {
  const periodLabel = getPeriodName(period, today) ?? formatPeriodDates(period, today);
  return {
    shownPeriod: { ...period, label: periodLabel },
    thisYear: { ...getYearRange(today.getFullYear()), label: 'This year' },
    lastYear: { ...getYearRange(today.getFullYear() - 1), label: 'Last year' },
  };
}

/** Excel needs the mark to read UTF-8. The backend sends one, which `Response.text()` may drop. */
export function ensureByteOrderMark(csv: string): string {
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
