import fc from 'fast-check';
import { expect, it } from 'vitest';

import { mergeRanges, type TimeRange } from '../../src/modules/availability/timeRanges.js';

const PARAMETERS = { seed: 1439, numRuns: 300 };

const anyRange = fc
  .uniqueArray(fc.nat({ max: 1439 }), { minLength: 2, maxLength: 2 })
  .map((minutes) => ({ startMin: Math.min(...minutes), endMin: Math.max(...minutes) }));

function getCoveredMinutes(ranges: TimeRange[]) {
  return Array.from({ length: 1440 }, (_, minute) => minute).filter((minute) =>
    ranges.some(({ startMin, endMin }) => startMin <= minute && minute < endMin),
  );
}

it('keeps exactly the covered minutes', () => {
  const property = fc.property(fc.array(anyRange), (ranges) => {
    const expectedMinutes = getCoveredMinutes(ranges);

    expect(getCoveredMinutes(mergeRanges(ranges))).toEqual(expectedMinutes);
  });
  fc.assert(property, PARAMETERS);
});

it('returns ascending ranges with a gap between each pair', () => {
  const property = fc.property(fc.array(anyRange), (ranges) => {
    const bounds = mergeRanges(ranges).flatMap(({ startMin, endMin }) => [startMin, endMin]);

    expect(bounds).toEqual([...new Set(bounds)].sort((left, right) => left - right));
  });
  fc.assert(property, PARAMETERS);
});
