import { expect, it } from 'vitest';

import { formatMoney } from '../../dev/console/format.js';

it.each([
  ['JPY', '¥3,300'],
  ['IDR', 'IDR\u00a033.00'],
  ['KWD', 'KWD\u00a03.300'],
])('formats 3300 minor units of %s as %s', (currency, expectedText) => {
  expect(formatMoney(3300, currency)).toBe(expectedText);
});
