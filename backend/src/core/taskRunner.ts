import { setMaxListeners } from 'node:events';
import { setImmediate as waitForNextIteration } from 'node:timers/promises';

import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import { createPool, flushPool } from './connectionPool.js';
import { describeError, logError, logger } from './logger.js';
import type { Runtime } from './runtime.js';
import { enqueueTask, type Task, type TaskContext } from './taskQueue.js';

const POLL_INTERVAL_MS = 500;
const RUNNER_POOL_SIZE = 4;
const SHUTDOWN_ABORT_DELAY_MS = 1000;

interface TaskRunner {
  /** Waits for the running tasks, and aborts their `shutdownSignal` if they are slow. */
  stop(): Promise<void>;
}

export const taskQueueLogger = new Logger(() => (level, message) => {
  if (String(level) === 'error') {
    logger.error(message);
  }
});

async function runTask(
  runtime: Runtime,
  task: Task,
  payload: unknown,
  context: TaskContext,
): Promise<void> {
  await task.run(runtime, payload, context).catch((error: unknown) => {
    logError('Task failed', error, { taskName: task.name });
    // graphile-worker logs and stores the message, and the original one may quote bound values.
    throw new Error(`Task ${task.name} failed with ${describeError(error).type}`);
  });
}

/**
 * Starts one item per event loop iteration. A request advances by one query per iteration, so whole
 * batches in one iteration would take most of a saturated process's CPU time from the requests.
 */
function runBatch(items: unknown[], runItem: (item: unknown) => Promise<void>): Promise<void>[] {
  let itemStart = Promise.resolve();
  return items.map((item) => {
    itemStart = itemStart.then(() => waitForNextIteration());
    return itemStart.then(() => runItem(item));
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
    taskList[task.name] = (payload, { abortSignal, job }) => {
      // Each running item may listen to this shared signal.
      setMaxListeners(Infinity, abortSignal);
      const context = { startedAt: job.locked_at ?? job.run_at, shutdownSignal: abortSignal };
      const runItem = (item: unknown): Promise<void> => runTask(runtime, task, item, context);
      return Array.isArray(payload) ? runBatch(payload, runItem) : runItem(payload);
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
