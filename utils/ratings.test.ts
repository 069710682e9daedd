import { formatRating } from './ratings';

jest.mock('./locale', () => ({ DEVICE_LOCALE: 'de-DE' }));

it('formats a rating with the decimal separator of the device’s locale', () => {
  expect(formatRating(5)).toBe('5,0');
});
