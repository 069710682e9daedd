import { addMinutes, eachDayOfInterval, setHours } from 'date-fns';

import type { CategoryRow } from '../../src/modules/categories/categories.model.js';
import type { RatingInput } from '../../src/modules/ratings/ratings.validation.js';
import { SAMPLE_SITES, type JobSite } from '../sampleJobs.js';
import { WORKING_HOURS } from './workingHours.js';

const HOURS_PER_JOB = 3;

// The lists differ in length, so that their combinations vary without random numbers.
const CUSTOMER_NAMES = ['Tessa', 'Omar', 'Priya', 'Hank', 'Lucía', 'Wei', 'Grace'];
const TRAVEL_MINUTES = [18, 25, 34, 21, 40];
const DURATIONS = [
  { estMinutes: 120, elapsedMinutes: 70 },
  { estMinutes: 90, elapsedMinutes: 84 },
  { estMinutes: 60, elapsedMinutes: 41 },
  { estMinutes: 150, elapsedMinutes: 128 },
  { estMinutes: 120, elapsedMinutes: 112 },
  { estMinutes: 60, elapsedMinutes: 55 },
  { estMinutes: 90, elapsedMinutes: 66 },
  { estMinutes: 120, elapsedMinutes: 97 },
  { estMinutes: 60, elapsedMinutes: 48 },
];
const RATINGS: (RatingInput | null)[] = [
  { stars: 5, comment: 'On time, and explained everything.' },
  { stars: 5 },
  null,
  { stars: 4, comment: 'Good work, though he arrived a little late.' },
  { stars: 5, comment: 'Found the fault in minutes.' },
  { stars: 5 },
  null,
  { stars: 5, comment: 'Left the place spotless.' },
  { stars: 4 },
  { stars: 5 },
  { stars: 5, comment: 'Friendly and careful. Would book again.' },
];

export interface JobPlan {
  category: CategoryRow;
  site: JobSite;
  customerFirstName: string;
  estMinutes: number;
  createdAt: Date;
  startedAt: Date;
  endedAt: Date;
  rating: RatingInput | null;
}

interface Period {
  start: Date;
  end: Date;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

/** Times are in the process's time zone, which the developer's phone or browser likely shares. */
function getRequestTimes(day: Date): Date[] {
  const ranges = WORKING_HOURS.filter(({ weekday }) => weekday === day.getDay());
  return ranges.flatMap(({ startHour, endHour }) => {
    const jobCount = Math.floor((endHour - startHour) / HOURS_PER_JOB);
    return Array.from({ length: jobCount }, (_, index) =>
      setHours(day, startHour + index * HOURS_PER_JOB),
    );
  });
}

/** Fills the working hours of `period` with jobs, oldest first. */
export function planJobs(categories: CategoryRow[], period: Period): JobPlan[] {
  const requestTimes = eachDayOfInterval(period).flatMap(getRequestTimes);
  const plans = requestTimes.map((createdAt, index) => {
    const { estMinutes, elapsedMinutes } = getCyclicItem(DURATIONS, index);
    const startedAt = addMinutes(createdAt, getCyclicItem(TRAVEL_MINUTES, index));
    return {
      category: getCyclicItem(categories, index),
      site: getCyclicItem(SAMPLE_SITES, index),
      customerFirstName: getCyclicItem(CUSTOMER_NAMES, index),
      rating: getCyclicItem(RATINGS, index),
      estMinutes,
      createdAt,
      startedAt,
      endedAt: addMinutes(startedAt, elapsedMinutes),
    };
  });
  return plans.filter(
    ({ createdAt, endedAt }) => period.start <= createdAt && endedAt <= period.end,
  );
}
