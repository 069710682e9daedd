import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, notInArray } from 'drizzle-orm';

import { getDatabaseTime } from '../../core/database.js';
import { enqueueTask, type Task } from '../../core/taskQueue.js';
import { ACTIVE_STATES, jobs } from '../jobs/jobs.model.js';
import { offers } from './offers.model.js';

const OFFER_RETENTION_DAYS = 7;
const PURGE_BATCH_SIZE = 2000;

export const purgeOldOffersTask: Task = {
  name: 'purge_old_offers',
  schedule: '*/10 * * * *',
  async run({ database }) {
    const cutoffTime = subDays(await getDatabaseTime(database), OFFER_RETENTION_DAYS);
    const oldOfferIds = database
      .select({ id: offers.id })
      .from(offers)
      .innerJoin(jobs, eq(jobs.id, offers.jobId))
      // The winner may repeat Accept for as long as the job is active.
      .where(and(lt(offers.expiresAt, cutoffTime), notInArray(jobs.state, ACTIVE_STATES)))
      .orderBy(offers.expiresAt)
      .limit(PURGE_BATCH_SIZE);
    const { rowCount } = await database.delete(offers).where(inArray(offers.id, oldOfferIds));
    if (rowCount === PURGE_BATCH_SIZE) {
      await enqueueTask(database, purgeOldOffersTask.name, {}, { key: purgeOldOffersTask.name });
    }
  },
};
