import { act, render, screen } from '@testing-library/react-native';

import { textColors } from '@/constants/theme';

import { CountdownRing } from './CountdownRing';

function renderRing(remainingMs: number) {
  render(<CountdownRing deadlineMs={Date.now() + remainingMs} totalMs={60_000} />);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts down to the deadline', () => {
  renderRing(48_000);

  act(() => jest.advanceTimersByTime(6_000));

  expect(screen.getByRole('timer', { name: '42 seconds left' })).toHaveTextContent('42 s');
});

it('rounds a partial second up', () => {
  renderRing(100);

  expect(screen.getByRole('timer')).toHaveAccessibleName('1 second left');
});

it('stops at zero after the deadline', () => {
  renderRing(1_000);

  act(() => jest.advanceTimersByTime(5_000));

  expect(screen.getByRole('timer')).toHaveTextContent('0 s');
});

it('includes the time that elapsed while timers were suspended', () => {
  renderRing(60_000);

  jest.setSystemTime(Date.now() + 29_000);
  act(() => jest.advanceTimersByTime(1_000));

  expect(screen.getByRole('timer')).toHaveTextContent('30 s');
});

it.each([
  ['default', 21],
  ['warning', 20],
] as const)('uses the %s color with %i seconds left', (expectedColor, remainingSeconds) => {
  renderRing(remainingSeconds * 1000);

  expect(screen.getByText(`${remainingSeconds} s`)).toHaveStyle({
    color: textColors[expectedColor],
  });
});
