import { formatIsoDate } from './dateFormats';
import {
  formatPeriodTitle,
  getPeriod,
  isPastPeriod,
  shiftPeriod,
  type Period,
} from './earningsPeriods';

// The tests run in America/New_York, where Sunday 2026-11-01 lasts 25 hours.
const LONG_SUNDAY_INSTANTS = ['2026-11-01T04:30:00Z', '2026-11-02T04:30:00Z'];

function formatDays({ firstDay, lastDay }: Period) {
  return `${formatIsoDate(firstDay)}/${formatIsoDate(lastDay)}`;
}

function parseNoon(isoDate: string) {
  return new Date(`${isoDate}T12:00:00`);
}

describe('getPeriod', () => {
  it.each(LONG_SUNDAY_INSTANTS)('puts %s on the 25-hour Sunday', (instant) => {
    expect(formatDays(getPeriod('day', new Date(instant)))).toBe('2026-11-01/2026-11-01');
  });

  it.each(LONG_SUNDAY_INSTANTS)('puts %s in the week from Monday 26 October', (instant) => {
    expect(formatDays(getPeriod('week', new Date(instant)))).toBe('2026-10-26/2026-11-01');
  });
});

describe('shiftPeriod', () => {
  it.each([
    ['day', '2026-11-01', 1, '2026-11-02/2026-11-02'],
    ['day', '2026-11-02', -1, '2026-11-01/2026-11-01'],
    ['day', '2026-03-09', -1, '2026-03-08/2026-03-08'],
    ['week', '2026-11-01', 1, '2026-11-02/2026-11-08'],
    ['week', '2027-01-04', -1, '2026-12-28/2027-01-03'],
    ['month', '2028-03-31', -1, '2028-02-01/2028-02-29'],
  ] as const)('moves the %s of %s by %i to %s', (unit, isoDate, periodCount, expectedDays) => {
    const period = getPeriod(unit, parseNoon(isoDate));

    expect(formatDays(shiftPeriod(period, periodCount))).toBe(expectedDays);
  });
});

describe('isPastPeriod', () => {
  const week = getPeriod('week', parseNoon('2026-10-26'));

  it('is false in the last minute of the period', () => {
    expect(isPastPeriod(week, new Date('2026-11-01T23:59:00'))).toBe(false);
  });

  it('is true from the midnight that ends the period', () => {
    expect(isPastPeriod(week, new Date('2026-11-02T00:00:00'))).toBe(true);
  });
});

describe('formatPeriodTitle on 2027-01-08', () => {
  it.each([
    ['day', '2027-01-08', 'Today · Jan 8'],
    ['day', '2027-01-07', 'Yesterday · Jan 7'],
    ['day', '2027-01-06', 'Wednesday · Jan 6'],
    ['day', '2026-12-31', 'Thursday · Dec 31, 2026'],
    ['week', '2027-01-08', 'This week · Jan 4–Jan 10'],
    ['week', '2026-12-21', 'Dec 21–Dec 27, 2026'],
    ['month', '2026-12-01', 'December 2026'],
  ] as const)('titles the %s of %s "%s"', (unit, isoDate, expectedTitle) => {
    const period = getPeriod(unit, parseNoon(isoDate));

    expect(formatPeriodTitle(period, parseNoon('2027-01-08'))).toBe(expectedTitle);
  });
});
