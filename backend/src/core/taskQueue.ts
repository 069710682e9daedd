import { sql } from 'drizzle-orm';

import type { Executor } from './database.js';
import type { Runtime } from './runtime.js';

export interface TaskContext {
  /** PostgreSQL's time at the start of this attempt. */
  startedAt: Date;
  shutdownSignal: AbortSignal;
}

export interface Task {
  name: string;
  /** May run late or more than once, so it rechecks the stored state. */
  run(runtime: Runtime, payload: unknown, context: TaskContext): Promise<void>;
  /** A cron pattern. A scheduled task also runs once at startup. */
  schedule?: string;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting task that has the same key. */
  key?: string;
  /** With `preserve_run_at`, the replacement keeps the waiting task's position in the queue. */
  keyMode?: 'replace' | 'preserve_run_at';
  maxAttempts?: number;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
}

export interface TaskEntry extends EnqueueOptions {
  /** An array is a batch: its items run concurrently, and only the failed ones are retried. */
  payload: object;
}

/** Runs one statement. Pass the transaction that causes the tasks, so that all commit or none. */
export async function enqueueTasks(
  executor: Executor,
  taskName: string,
  entries: TaskEntry[],
): Promise<void> {
  await executor.execute(sql`
    select count(*)
    from json_to_recordset(${JSON.stringify(entries)}::json) as entry (
      payload json, "runAt" timestamptz, key text, "keyMode" text, "maxAttempts" int, priority int
    ),
    graphile_worker.add_job(
      ${taskName},
      entry.payload,
      run_at => entry."runAt",
      job_key => entry.key,
      job_key_mode => coalesce(entry."keyMode", 'replace'),
      max_attempts => entry."maxAttempts",
      priority => entry.priority
    )`);
}

export function enqueueTask(
  executor: Executor,
  taskName: string,
  payload: object,
  options: EnqueueOptions = {},
): Promise<void> {
  return enqueueTasks(executor, taskName, [{ payload, ...options }]);
}
