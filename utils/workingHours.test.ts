import fc from 'fast-check';

import {
  isOutsideWorkingHours,
  isValidRange,
  setWeekdayRanges,
  suggestNextRange,
} from './workingHours';

const NINE_TO_FIVE = [{ startMin: 540, endMin: 1020 }];
const MONDAY_HOURS = [{ weekday: 1, ranges: NINE_TO_FIVE }];
const MONDAY = '2027-01-04';

function getMondayAt(time: string) {
  return new Date(`${MONDAY}T${time}`);
}

describe('isOutsideWorkingHours', () => {
  it.each([
    ['08:59', true],
    ['09:00', false],
    ['16:59', false],
    ['17:00', true],
  ])('at %s device time is %s for 09:00 to 17:00', (time, expected) => {
    expect(isOutsideWorkingHours({ weekdays: MONDAY_HOURS, dates: [] }, getMondayAt(time))).toBe(
      expected,
    );
  });

  it('is false with no hours set', () => {
    expect(isOutsideWorkingHours({ weekdays: [], dates: [] }, getMondayAt('03:00'))).toBe(false);
  });

  it('is false when the only hours are an override for another date', () => {
    const dates = [{ date: '2027-01-05', ranges: NINE_TO_FIVE }];

    expect(isOutsideWorkingHours({ weekdays: [], dates }, getMondayAt('03:00'))).toBe(false);
  });

  it('is true on a weekday without hours', () => {
    const tuesdayNoon = new Date('2027-01-05T12:00');

    expect(isOutsideWorkingHours({ weekdays: MONDAY_HOURS, dates: [] }, tuesdayNoon)).toBe(true);
  });

  it('treats weekday 0 as Sunday', () => {
    const weekdays = [{ weekday: 0, ranges: NINE_TO_FIVE }];

    expect(isOutsideWorkingHours({ weekdays, dates: [] }, new Date('2027-01-03T12:00'))).toBe(
      false,
    );
  });

  it('includes the last minute of the day when endMin is 1439', () => {
    const weekdays = [{ weekday: 1, ranges: [{ startMin: 1080, endMin: 1439 }] }];

    expect(isOutsideWorkingHours({ weekdays, dates: [] }, getMondayAt('23:59:30'))).toBe(false);
  });

  it.each([
    ['12:00', true],
    ['22:00', false],
  ])('at %s is %s when an override of 21:00 to 23:00 replaces the weekday', (time, expected) => {
    const dates = [{ date: MONDAY, ranges: [{ startMin: 1260, endMin: 1380 }] }];

    expect(isOutsideWorkingHours({ weekdays: MONDAY_HOURS, dates }, getMondayAt(time))).toBe(
      expected,
    );
  });

  it('is true on a day off, even without weekly hours', () => {
    const dates = [{ date: MONDAY, ranges: [] }];

    expect(isOutsideWorkingHours({ weekdays: [], dates }, getMondayAt('12:00'))).toBe(true);
  });
});

it('rejects a range that ends when it starts', () => {
  expect(isValidRange({ startMin: 540, endMin: 540 })).toBe(false);
});

it('omits a day off from the week', () => {
  expect(setWeekdayRanges(MONDAY_HOURS, [1], [])).toEqual([]);
});

it('suggests a valid range after any end time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1439 }), (endMin) => {
      const range = suggestNextRange([{ startMin: 0, endMin }]);

      expect(isValidRange(range) && range.endMin <= 1439).toBe(true);
    }),
    { seed: 1, examples: [[1379], [1380], [1439]] },
  );
});

it('suggests no range twice after a range that ends at midnight', () => {
  const eveningRange = { startMin: 1080, endMin: 1439 };
  const firstSuggestion = suggestNextRange([eveningRange]);

  expect(suggestNextRange([eveningRange, firstSuggestion])).not.toEqual(firstSuggestion);
});
