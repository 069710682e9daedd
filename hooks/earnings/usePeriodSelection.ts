import { useState } from 'react';

import { useToday } from '@/hooks/useToday';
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
  const [pastPeriod, setPastPeriod] = useState<Period | null>(null);
  const period = pastPeriod ?? getPeriod(unit, today);

  return {
    period,
    today,
    hasNextPeriod: pastPeriod !== null,
    selectUnit(nextUnit) {
      setUnit(nextUnit);
      setPastPeriod(null);
    },
    shiftSelection(periodCount) {
      const nextPeriod = shiftPeriod(period, periodCount);
      setPastPeriod(isPastPeriod(nextPeriod, today) ? nextPeriod : null);
    },
  };
}
