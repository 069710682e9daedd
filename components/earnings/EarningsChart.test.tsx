import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildEarnings } from '@/dev/fakes/server/records';
import { buildBuckets } from '@/dev/testing/moneyFixtures';
import type { PeriodUnit } from '@/utils/earningsPeriods';

import { EarningsChart } from './EarningsChart';

/** The chart's width in a window of 320 dp. */
const CHART_WIDTH = 254;
const MONDAY = '2027-01-04T00:00:00';
const WEEK_TOTALS = [6900, 10_425, 0, 0, 0, 0, 0];
const INCLUDE_HIDDEN = { includeHiddenElements: true };

// BarChart starts a timer that it never clears.
jest.useFakeTimers();

function renderChart(unit: PeriodUnit, totals: number[], currency = 'USD') {
  const buckets = buildBuckets(MONDAY, unit === 'day' ? 1 : 24, totals);
  const earnings = buildEarnings({ buckets, currency });
  render(<EarningsChart earnings={earnings} unit={unit} today={new Date(MONDAY)} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
}

it.each([
  [7, 'week'],
  [23, 'day'],
  [25, 'day'],
  [31, 'month'],
] as const)('fits %i bars of a %s in a 320 dp window', (bucketCount, unit) => {
  renderChart(unit, Array(bucketCount).fill(2500));

  const { barWidth, spacing } = screen.UNSAFE_getByType(BarChart).props;

  expect(bucketCount * (barWidth + spacing)).toBeLessThan(CHART_WIDTH);
});

it('announces the exact amount of each day that has earnings', () => {
  renderChart('week', WEEK_TOTALS);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Earnings by day: Monday, $69.00; Tuesday, $104.25',
  );
});

it('announces "none" for a period without earnings', () => {
  renderChart('day', Array(24).fill(0));

  expect(screen.getByRole('img')).toHaveAccessibleName('Earnings by hour: none');
});

it('labels the bars of a week with whole amounts', () => {
  renderChart('week', WEEK_TOTALS);

  expect(screen.getByText('$104', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('names the best day when the amounts are wider than their bars', () => {
  renderChart('week', WEEK_TOTALS, 'JPY');

  expect(screen.getByText('Best day: Tuesday, ¥10,425', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
