import { expect } from 'vitest';

import { database, queryRows } from './database.js';

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

/** Counts responses by problem code, or by status for a success. */
export function countOutcomes(responses: { status: number; body: { code?: string } }[]) {
  const countByOutcome: Record<string, number> = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}

export async function waitForBlockedQueries(queryCount: number) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await queryRows(query)).length).toBeGreaterThanOrEqual(queryCount);
}

/** Both requests pass authentication, then take the worker's row lock in the given order. */
export async function raceForWorkerLock<Result>(
  workerId: string,
  sendFirst: () => Promise<unknown>,
  sendSecond: () => Promise<Result>,
) {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    await client.query('select from workers where id = $1 for no key update', [workerId]);
    const firstRequest = sendFirst();
    await waitForBlockedQueries(1);
    const secondRequest = sendSecond();
    await waitForBlockedQueries(2);
    await client.query('commit');
    await firstRequest;
    return await secondRequest;
  } finally {
    client.release(true);
  }
}
