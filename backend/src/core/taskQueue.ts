import { setMaxListeners } from 'node:events';

import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import { createPool, flushPool } from './connectionPool.js';
import type { Executor } from './database.js';
import { describeError, logError, logger } from './logger.js';
import type { Runtime } from './runtime.js';

const POLL_INTERVAL_MS = 500;
const RUNNER_POOL_SIZE = 4;
const SHUTDOWN_ABORT_DELAY_MS = 1000;

export interface Task {
  name: string;
  /** May run late or more than once, so it rechecks the stored state. */
  run(runtime: Runtime, payload: unknown, shutdownSignal?: AbortSignal): Promise<void>;
  /** A cron pattern. A scheduled task also runs once at startup. */
  schedule?: string;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting task that has the same key. */
  key?: string;
  maxAttempts?: number;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
}

export interface TaskRunner {
  /** Waits for the running tasks, and aborts their `shutdownSignal` if they are slow. */
  stop(): Promise<void>;
}

export const taskQueueLogger = new Logger(() => (level, message) => {
  if (String(level) === 'error') {
    logger.error(message);
  }
});

/**
 * Pass the transaction that causes the task, so that both commit or neither does. An array
 * `payload` is a batch: its items run concurrently, and only the failed ones are retried.
 */
export async function enqueueTask(
  executor: Executor,
  taskName: string,
  payload: object,
  { runAt, key, maxAttempts, priority }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select 1 from graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null},
      job_key => ${key ?? null},
      max_attempts => ${maxAttempts ?? null},
      priority => ${priority ?? null}
    )`);
}

async function runTask(
  runtime: Runtime,
  task: Task,
  payload: unknown,
  shutdownSignal: AbortSignal,
): Promise<void> {
  await task.run(runtime, payload, shutdownSignal).catch((error: unknown) => {
    logError('Task failed', error, { taskName: task.name });
    // graphile-worker logs and stores the message, and the original one may quote bound values.
    throw new Error(`Task ${task.name} failed with ${describeError(error).type}`);
  });
}

/** graphile-worker caches a failure of its first poll, and then never runs a task. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => {
      reject(new Error('The first poll of the task queue failed', { cause: error }));
    });
  });
}

export async function startTaskRunner(
  runtime: Runtime,
  tasks: Task[],
  concurrency: number,
): Promise<TaskRunner> {
  const taskList: TaskList = {};
  const cronItems = [];
  for (const task of tasks) {
    taskList[task.name] = (payload, { abortSignal }) => {
      // Each running item may listen to this shared signal.
      setMaxListeners(Infinity, abortSignal);
      const runItem = (item: unknown): Promise<void> => runTask(runtime, task, item, abortSignal);
      return Array.isArray(payload) ? payload.map(runItem) : runItem(payload);
    };
    if (task.schedule !== undefined) {
      cronItems.push({ task: task.name, match: task.schedule });
      await enqueueTask(runtime.database, task.name, {}, { key: task.name });
    }
  }

  const pool = createPool(runtime.config.DATABASE_URL, RUNNER_POOL_SIZE);
  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: SHUTDOWN_ABORT_DELAY_MS,
    logger: taskQueueLogger,
  });
  await waitForFirstPoll(runner);
  return {
    async stop() {
      await runner.stop();
      // stop() does not wait for the queries that store the last tasks' results.
      await flushPool(pool);
      await pool.end();
    },
  };
}
