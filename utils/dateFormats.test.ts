import { formatDate } from './dateFormats';

jest.mock('./locale', () => ({ DEVICE_LOCALE: 'en-US-u-ca-persian' }));

it('names the Gregorian month when the device’s locale has another calendar', () => {
  expect(formatDate(new Date(2027, 0, 1), 'monthYear')).toBe('January 2027');
});
