import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { lockSignedInWorkerRow } from '../workers/workers.service.js';
import { availabilitySlots } from './availability.model.js';
import type { Availability, DateOverride, WeekUpdate } from './availability.validation.js';
import type { TimeRange } from './timeRanges.js';

type Slot = Omit<typeof availabilitySlots.$inferInsert, 'workerId'>;

const rangesOfDay = sql<TimeRange[]>`coalesce(
  json_agg(
    json_build_object('startMin', ${availabilitySlots.startMin}, 'endMin', ${availabilitySlots.endMin})
    order by ${availabilitySlots.startMin}
  ) filter (where ${availabilitySlots.startMin} is not null),
  '[]'
)`;

export async function getAvailability(executor: Executor, workerId: string): Promise<Availability> {
  const days = await executor
    .select({
      weekday: availabilitySlots.weekday,
      date: availabilitySlots.date,
      ranges: rangesOfDay,
    })
    .from(availabilitySlots)
    .where(eq(availabilitySlots.workerId, workerId))
    .groupBy(availabilitySlots.weekday, availabilitySlots.date)
    .orderBy(availabilitySlots.weekday, availabilitySlots.date);
  return {
    weekdays: days.flatMap(({ weekday, ranges }) => (weekday === null ? [] : { weekday, ranges })),
    dates: days.flatMap(({ date, ranges }) => (date === null ? [] : { date, ranges })),
  };
}

async function replaceSlots(
  transaction: Executor,
  workerId: string,
  dayFilter: SQL,
  slots: Slot[],
): Promise<void> {
  // Without the lock, two concurrent replacements would both insert their slots.
  await lockSignedInWorkerRow(transaction, workerId);
  await transaction
    .delete(availabilitySlots)
    .where(and(eq(availabilitySlots.workerId, workerId), dayFilter));
  if (slots.length > 0) {
    await transaction
      .insert(availabilitySlots)
      .values(slots.map((slot) => ({ ...slot, workerId })));
  }
}

export function replaceWeek(
  runtime: Runtime,
  workerId: string,
  { weekdays }: WeekUpdate,
): Promise<Availability> {
  const slots = weekdays.flatMap(({ weekday, ranges }) =>
    ranges.map((range) => ({ weekday, ...range })),
  );
  return runUnitOfWork(runtime, async ({ transaction }) => {
    await replaceSlots(transaction, workerId, isNotNull(availabilitySlots.weekday), slots);
    return getAvailability(transaction, workerId);
  });
}

export function setDateOverride(
  runtime: Runtime,
  workerId: string,
  { date, ranges }: DateOverride,
): Promise<void> {
  const isDayOff = ranges.length === 0;
  const slots = isDayOff ? [{ date }] : ranges.map((range) => ({ date, ...range }));
  return runUnitOfWork(runtime, ({ transaction }) =>
    replaceSlots(transaction, workerId, eq(availabilitySlots.date, date), slots),
  );
}

export function deleteDateOverride(
  runtime: Runtime,
  workerId: string,
  date: string,
): Promise<void> {
  return runUnitOfWork(runtime, ({ transaction }) =>
    replaceSlots(transaction, workerId, eq(availabilitySlots.date, date), []),
  );
}
