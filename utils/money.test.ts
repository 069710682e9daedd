import { formatMoney } from './money';

it.each([
  ['IDR', 'IDR\u00A033.00'],
  ['IQD', 'IQD\u00A03.300'],
])('formats %s with the decimals of ISO 4217, not those of Intl', (currency, expectedText) => {
  expect(formatMoney(3300, currency)).toBe(expectedText);
});

it('formats a currency that ISO 4217 does not list with two decimals', () => {
  expect(formatMoney(3300, 'ZZZ')).toBe('ZZZ\u00A033.00');
});
