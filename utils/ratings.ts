import { oneDecimalFormatter } from './numberFormats';

export function formatRating(ratingAvg: number): string {
  return oneDecimalFormatter.format(ratingAvg);
}
