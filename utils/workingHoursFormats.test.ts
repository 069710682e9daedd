import { formatOverrideDate, formatWeeklyTotal, formatWeekSummary } from './workingHoursFormats';

it.each([
  [[], 'No hours set'],
  [[1, 2, 3, 4, 5], 'Mon–Fri · 40 hours a week'],
  [[0, 5, 6], 'Fri–Sun · 24 hours a week'],
  [[0, 1, 3], 'Mon, Wed, Sun · 24 hours a week'],
])('summarizes the weekdays %j as "%s"', (weekdays, expected) => {
  const ranges = [{ startMin: 540, endMin: 1020 }];

  expect(formatWeekSummary(weekdays.map((weekday) => ({ weekday, ranges })))).toBe(expected);
});

it.each([
  [1439, '24 hours a week'],
  [450, '7 h 30 min a week'],
])('totals minutes 0 to %i as "%s"', (endMin, expected) => {
  expect(formatWeeklyTotal([{ weekday: 1, ranges: [{ startMin: 0, endMin }] }])).toBe(expected);
});

it('formats an override date as a local date, with its year when that differs', () => {
  expect(formatOverrideDate('2100-01-15')).toBe('Fri, Jan 15, 2100');
});
