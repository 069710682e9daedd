type CalendarNames = Record<'monthNames' | 'dayNames' | 'dayNamesShort', string[]>;

/** Its first day is a Sunday. */
const REFERENCE_YEAR = 2023;
const MONTH_DATES = Array.from({ length: 12 }, (_, index) => new Date(REFERENCE_YEAR, index, 15));
const WEEKDAY_DATES = Array.from(
  { length: 7 },
  (_, index) => new Date(REFERENCE_YEAR, 0, 1 + index, 12),
);

/** Months start with January, and weekdays with Sunday. */
export function getCalendarNames(locale: string): CalendarNames {
  function formatDates(dates: Date[], options: Intl.DateTimeFormatOptions): string[] {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory' });
    return dates.map((date) => formatter.format(date));
  }

  return {
    monthNames: formatDates(MONTH_DATES, { month: 'long' }),
    dayNames: formatDates(WEEKDAY_DATES, { weekday: 'long' }),
    dayNamesShort: formatDates(WEEKDAY_DATES, { weekday: 'short' }),
  };
}
