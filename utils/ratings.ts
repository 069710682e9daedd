import { DEVICE_LOCALE } from './locale';

const ratingFormatter = new Intl.NumberFormat(DEVICE_LOCALE, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatRating(ratingAvg: number): string {
  return ratingFormatter.format(ratingAvg);
}
