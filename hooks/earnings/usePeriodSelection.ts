import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { useToday } from '@/hooks/useToday';
import { formatIsoDate } from '@/utils/dateFormats';
import {
  getPeriod,
  isPastPeriod,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from '@/utils/earningsPeriods';

export interface PeriodSelection {
  period: Period;
  today: Date;
  hasNextPeriod: boolean;
  /** Shows the current period of `unit`. */
  selectUnit(unit: PeriodUnit): void;
  shiftSelection(periodCount: number): void;
}

export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null selects the current period, which advances at midnight.
  // An ISO date, unlike a Date, names the same day after the device changes its time zone.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const period = getPeriod(unit, pastDate === null ? today : parseISO(pastDate));

  return {
    period,
    today,
    hasNextPeriod: pastDate !== null,
    selectUnit(nextUnit) {
      setUnit(nextUnit);
      setPastDate(null);
    },
    shiftSelection(periodCount) {
      const nextPeriod = shiftPeriod(period, periodCount);
      setPastDate(isPastPeriod(nextPeriod, today) ? formatIsoDate(nextPeriod.firstDay) : null);
    },
  };
}
