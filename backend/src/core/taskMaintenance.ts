import { sql, type SQL } from 'drizzle-orm';

import { databaseTime, type Executor } from './database.js';
import type { Task } from './taskQueue.js';
import { deliverWebhookTask, PUSH_DELIVERY_OPTIONS } from './webhooks.js';

const TASK_LOCK_TTL_SECONDS = 60;
const FAILED_TASK_TTL_DAYS = 7;
const PUSH_TTL_MINUTES = 5;

async function deleteTasks(executor: Executor, filter: SQL): Promise<void> {
  await executor.execute(sql`
    select count(*)
    from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where ${filter}))`);
}

/** graphile-worker waits 4 hours before it retries a task that a killed process was running. */
export const unlockAbandonedTasksTask: Task = {
  name: 'unlock_abandoned_tasks',
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < ${databaseTime} - make_interval(secs => ${TASK_LOCK_TTL_SECONDS})
      ))`);
  },
};

/** graphile-worker keeps a task after its last attempt, and a webhook's payload holds an address. */
export const purgeFailedTasksTask: Task = {
  name: 'purge_failed_tasks',
  schedule: '0 * * * *',
  async run({ database }) {
    await deleteTasks(
      database,
      sql`attempts >= max_attempts
        and created_at < ${databaseTime} - make_interval(days => ${FAILED_TASK_TTL_DAYS})`,
    );
  },
};

/** While the receiver hangs, other webhooks occupy the runner and pushes get no attempt. */
export const purgeStalePushesTask: Task = {
  name: 'purge_stale_pushes',
  schedule: '* * * * *',
  async run({ database }) {
    await deleteTasks(
      database,
      sql`task_identifier = ${deliverWebhookTask.name}
        and priority = ${PUSH_DELIVERY_OPTIONS.priority}
        and created_at < ${databaseTime} - make_interval(mins => ${PUSH_TTL_MINUTES})`,
    );
  },
};
