import { minutesInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { Availability, TimeRange } from '@/types/models';

/** As a range's `endMin`, this means the end of the day. */
const END_OF_DAY_MIN = 1439;

function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function getWeekdayRanges(weekdays: Availability['weekdays'], weekday: number): TimeRange[] {
  return weekdays.find((day) => day.weekday === weekday)?.ranges ?? [];
}

/** Compares in the device's time zone. False when no weekly hours or override apply to `now`. */
export function isOutsideWorkingHours({ weekdays, dates }: Availability, now: Date): boolean {
  const override = dates.find(({ date }) => date === formatIsoDate(now));
  if (override === undefined && weekdays.every(({ ranges }) => ranges.length === 0)) {
    return false;
  }
  const ranges = override?.ranges ?? getWeekdayRanges(weekdays, now.getDay());
  const nowMin = now.getHours() * minutesInHour + now.getMinutes();
  return !ranges.some(
    ({ startMin, endMin }) => startMin <= nowMin && (nowMin < endMin || endMin === END_OF_DAY_MIN),
  );
}
