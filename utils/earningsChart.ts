import { isSameDay } from 'date-fns/isSameDay';

import type { Earnings } from '@/types/models';

import { formatDate } from './dateFormats';
import type { PeriodUnit } from './earningsPeriods';
import { formatMoney, formatRoundedMoney } from './money';

const LABELED_HOURS = [6, 12, 18];
const LABELED_DAYS_OF_MONTH = [1, 8, 15, 22, 29];
const BUCKET_FORMAT_BY_UNIT = { day: 'hour', week: 'fullWeekday', month: 'monthDay' } as const;

type Bucket = Earnings['buckets'][number];

export interface ChartBar {
  total: number;
  /** Empty for the bars of a day or a month that have no room for a label. */
  axisLabel: string;
  /** Empty when `total` is 0. */
  amountLabel: string;
  isToday: boolean;
}

function getAxisLabel(start: Date, unit: PeriodUnit): string {
  switch (unit) {
    case 'day':
      return LABELED_HOURS.includes(start.getHours()) ? formatDate(start, 'hour') : '';
    case 'week':
      return formatDate(start, 'weekday');
    case 'month':
      return LABELED_DAYS_OF_MONTH.includes(start.getDate()) ? String(start.getDate()) : '';
  }
}

export function getChartBars(earnings: Earnings, unit: PeriodUnit, today: Date): ChartBar[] {
  return earnings.buckets.map(({ startsAt, total }) => ({
    total,
    axisLabel: getAxisLabel(new Date(startsAt), unit),
    amountLabel: total === 0 ? '' : formatRoundedMoney(total, earnings.currency),
    isToday: unit !== 'day' && isSameDay(startsAt, today),
  }));
}

function formatBucket({ startsAt, total }: Bucket, unit: PeriodUnit, currency: string): string {
  return `${formatDate(startsAt, BUCKET_FORMAT_BY_UNIT[unit])}, ${formatMoney(total, currency)}`;
}

function getBucketNoun(unit: PeriodUnit): string {
  return unit === 'day' ? 'hour' : 'day';
}

/** "Best day: Jan 5, $104.00". Empty for a period without earnings. */
export function formatBestBucket({ buckets, currency }: Earnings, unit: PeriodUnit): string {
  const maxTotal = Math.max(...buckets.map(({ total }) => total));
  const bucket = buckets.find(({ total }) => total > 0 && total === maxTotal);
  return bucket ? `Best ${getBucketNoun(unit)}: ${formatBucket(bucket, unit, currency)}` : '';
}

/** The chart's text for a screen reader: the exact amount of each bucket that has earnings. */
export function formatChartSummary({ buckets, currency }: Earnings, unit: PeriodUnit): string {
  const amounts = buckets
    .filter(({ total }) => total > 0)
    .map((bucket) => formatBucket(bucket, unit, currency));
  return `Earnings by ${getBucketNoun(unit)}: ${amounts.join('; ') || 'none'}`;
}
