import { act, renderHook } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { formatIsoDate } from '@/utils/dateFormats';

import { usePeriodSelection } from './usePeriodSelection';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-11-01T23:59:30') }));
afterEach(() => jest.useRealTimers());

it('advances the current week at midnight on Sunday', () => {
  const { result } = renderHook(usePeriodSelection);

  act(() => jest.advanceTimersByTime(millisecondsInMinute));

  expect(formatIsoDate(result.current.period.firstDay)).toBe('2026-11-02');
});

it('keeps a selected past week at midnight on Sunday', () => {
  const { result } = renderHook(usePeriodSelection);
  act(() => result.current.shiftSelection(-1));

  act(() => jest.advanceTimersByTime(millisecondsInMinute));

  expect(formatIsoDate(result.current.period.firstDay)).toBe('2026-10-19');
});

it('never selects a future period', () => {
  const { result } = renderHook(usePeriodSelection);

  act(() => result.current.shiftSelection(1));

  expect(formatIsoDate(result.current.period.firstDay)).toBe('2026-10-26');
});

it('returns to the current period when the unit changes', () => {
  const { result } = renderHook(usePeriodSelection);
  act(() => result.current.shiftSelection(-1));

  act(() => result.current.selectUnit('day'));

  expect(formatIsoDate(result.current.period.firstDay)).toBe('2026-11-01');
});
