import { formatCountdown, formatDistance, formatDuration } from './measurements';

it.each([
  [347, '350 m'],
  [996, '1.0 km'],
  [3640, '3.6 km'],
])('formats %d meters as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

it.each([
  [48, '48 min'],
  [70, '1 h 10 min'],
  [120, '2 h'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

it.each([
  [552_000, '9 min 12 s'],
  [59_001, '1 min 0 s'],
  [1, '1 s'],
])('formats a countdown of %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
