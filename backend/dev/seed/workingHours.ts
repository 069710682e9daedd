import { hoursToMinutes } from 'date-fns';

import type { Executor } from '../../src/core/database.js';
import { availabilitySlots } from '../../src/modules/availability/availability.model.js';

/** Weekday 1 is Monday. Sunday is a day off. */
export const WORKING_HOURS = [
  { weekday: 1, startHour: 8, endHour: 17 },
  { weekday: 2, startHour: 8, endHour: 12 },
  { weekday: 2, startHour: 13, endHour: 18 },
  { weekday: 3, startHour: 8, endHour: 17 },
  { weekday: 4, startHour: 8, endHour: 12 },
  { weekday: 4, startHour: 15, endHour: 20 },
  { weekday: 5, startHour: 8, endHour: 17 },
  { weekday: 6, startHour: 9, endHour: 13 },
];

export async function seedWorkingHours(transaction: Executor, workerId: string): Promise<void> {
  const slots = WORKING_HOURS.map(({ weekday, startHour, endHour }) => ({
    workerId,
    weekday,
    startMin: hoursToMinutes(startHour),
    endMin: hoursToMinutes(endHour),
  }));
  await transaction.insert(availabilitySlots).values(slots);
}
