import { render, screen } from '@testing-library/react-native';

import { OverrideCalendar } from './OverrideCalendar';

jest.mock('@/utils/locale', () => ({ DEVICE_LOCALE: 'de-DE' }));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10) }));
afterEach(() => jest.useRealTimers());

it('names the month in the device locale', () => {
  render(<OverrideCalendar markedDates={[]} onSelectDate={jest.fn()} />);

  expect(screen.getByText('März 2027', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('names the weekday of a date in the device locale', () => {
  render(<OverrideCalendar markedDates={[]} onSelectDate={jest.fn()} />);

  expect(screen.getByRole('button', { name: /Montag 15 März/ })).toBeOnTheScreen();
});
