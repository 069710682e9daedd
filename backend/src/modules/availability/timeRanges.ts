/** Minutes since midnight. An `endMin` of 1439 means the end of the day. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

/** Sorts the ranges and joins those that overlap or touch. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of ranges.toSorted((left, right) => left.startMin - right.startMin)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange !== undefined && range.startMin <= previousRange.endMin) {
      previousRange.endMin = Math.max(previousRange.endMin, range.endMin);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
