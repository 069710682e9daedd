import { expect } from 'vitest';

import { runConcurrently } from '../../support/concurrency.js';
import { queryRows } from '../../support/database.js';
import { createCategory, createOnlineWorker, type TestWorker } from '../../support/factories.js';

const WORKER_COUNT = 3;

export const ACTIVE_STATES = ['accepted', 'en_route', 'arrived', 'in_progress'];

export interface ModelWorker extends TestWorker {
  status: 'offline' | 'online' | 'busy';
  isSignedIn: boolean;
  /** The subtotal of each unpaid invoice, oldest first. */
  pendingSubtotals: number[];
  paidAmount: number;
}

export interface ModelJob {
  id: string;
  /** `unassigned` is open or offered, which a timer changes at any moment. */
  state: string;
  worker?: ModelWorker;
  offers: { id: string; worker: ModelWorker; isDeclined: boolean }[];
  codes: { start: string; end: string };
  wrongAttemptCount: number;
  isLocked: boolean;
  pendingExtensionId?: string;
  isExtended: boolean;
  messageClientIds: Set<string>;
}

/** What the backend should hold, derived from the business rules alone. */
export interface Model {
  categoryId: string;
  workers: ModelWorker[];
  jobs: ModelJob[];
}

export async function createModel(): Promise<Model> {
  const { id: categoryId } = await createCategory();
  const workers = await runConcurrently<ModelWorker>(WORKER_COUNT, async () => ({
    ...(await createOnlineWorker({ categoryId })),
    status: 'online',
    isSignedIn: true,
    pendingSubtotals: [],
    paidAmount: 0,
  }));
  return { categoryId, workers, jobs: [] };
}

export function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

export function sumAmounts(amounts: number[]) {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Expects the first code whose condition holds, or else a success. Resolves to true on success. */
export async function expectOutcome(
  request: Promise<{ status: number; body: { code?: string } }>,
  conditionByCode: Record<string, boolean>,
) {
  const { status, body } = await request;
  const expectedCode = Object.keys(conditionByCode).find((code) => conditionByCode[code]);
  expect(status < 300 ? 'success' : body.code).toBe(expectedCode ?? 'success');
  return expectedCode === undefined;
}

export async function expectDatabaseToMatch({ workers, jobs }: Model) {
  const storedWorkers = await queryRows(
    `select status,
       coalesce(sum(amount) filter (where state = 'pending'), 0)::int as "pendingAmount",
       coalesce(sum(amount) filter (where state = 'paid'), 0)::int as "paidAmount"
     from workers left join payouts on worker_id = workers.id
     where workers.id = any($1) group by workers.id order by array_position($1, workers.id)`,
    [workers.map(({ id }) => id)],
  );
  const storedJobs = await queryRows(
    `select case when state in ('open', 'offered') then 'unassigned' else state::text end as state,
       worker_id as "workerId",
       locked_at is not null as "isLocked",
       (select count(*)::int from messages where job_id = jobs.id) as "messageCount"
     from jobs where id = any($1) order by array_position($1, id)`,
    [jobs.map(({ id }) => id)],
  );

  expect({ workers: storedWorkers, jobs: storedJobs }).toEqual({
    workers: workers.map(({ status, pendingSubtotals, paidAmount }) => ({
      status,
      pendingAmount: sumAmounts(pendingSubtotals),
      paidAmount,
    })),
    jobs: jobs.map(({ state, worker, isLocked, messageClientIds }) => ({
      state,
      workerId: worker?.id ?? null,
      isLocked,
      messageCount: messageClientIds.size,
    })),
  });
}
