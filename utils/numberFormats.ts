import { DEVICE_LOCALE } from './locale';

export const oneDecimalFormatter = new Intl.NumberFormat(DEVICE_LOCALE, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
