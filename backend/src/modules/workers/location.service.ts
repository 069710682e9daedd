import DataLoader from 'dataloader';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { databaseTime, definePreparedQuery } from '../../core/database.js';
import type { Coordinates } from '../../core/geo.js';
import type { Runtime } from '../../core/runtime.js';
import { workers } from './workers.model.js';

interface LocationUpdate extends Coordinates {
  workerId: string;
}

/** The updates of one event loop iteration share a statement and its commit. */
const getLocationBatcher = definePreparedQuery((database) => {
  // Sorted, because two batches that lock the same workers in opposite orders deadlock.
  // Arrays, because PostgreSQL expects 100 rows from JSON and would scan a mid-sized table.
  const lockedUpdates = sql`(
    select id, lat, lng
    from unnest(
      ${sql.placeholder('workerIds')}::uuid[],
      ${sql.placeholder('latitudes')}::float8[],
      ${sql.placeholder('longitudes')}::float8[]
    ) as positions (id, lat, lng)
    join ${workers} using (id)
    order by id
    for no key update of ${workers}
  ) as updates`;
  const query = database
    .update(workers)
    .set({ lastLat: sql`updates.lat`, lastLng: sql`updates.lng`, lastSeenAt: databaseTime })
    .from(lockedUpdates)
    // An upload in flight during an account deletion must not store a position again.
    .where(and(eq(workers.id, sql`updates.id`), isNotNull(workers.authUserId)))
    .prepare('update_worker_locations');

  return new DataLoader(
    async (updates: readonly LocationUpdate[]) => {
      await query.execute({
        workerIds: updates.map((update) => update.workerId),
        latitudes: updates.map((update) => update.lat),
        longitudes: updates.map((update) => update.lng),
      });
      return updates;
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

/** Resolves once the position is committed. */
export async function updateLocation(
  { database }: Runtime,
  workerId: string,
  { lat, lng }: Coordinates,
): Promise<void> {
  await getLocationBatcher(database).load({ workerId, lat, lng });
}
