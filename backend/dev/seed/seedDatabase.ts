import { subMonths } from 'date-fns';

import { getDatabaseTime, getOnlyRow, type Executor } from '../../src/core/database.js';
import type { Runtime } from '../../src/core/runtime.js';
import { runUnitOfWork } from '../../src/core/unitOfWork.js';
import { authUsers } from '../../src/modules/auth/auth.model.js';
import {
  serviceCategories,
  type CategoryRow,
} from '../../src/modules/categories/categories.model.js';
import type { InvoiceRow } from '../../src/modules/invoices/invoices.model.js';
import { updateWorkerRating } from '../../src/modules/ratings/ratings.service.js';
import { workers, type WorkerRow } from '../../src/modules/workers/workers.model.js';
import { seedCategories } from './categories.js';
import { seedCompletedJob } from './completedJob.js';
import { planJobs } from './jobPlans.js';
import { seedPayouts } from './payouts.js';
import { seedTickets } from './tickets.js';
import { seedWorkingHours } from './workingHours.js';

export const TEST_WORKER_EMAIL = 'marlon@example.com';
const TEST_WORKER_SKILLS = ['Electrical', 'Appliance repair'];
const HISTORY_MONTH_COUNT = 2;

async function seedTestWorker(
  transaction: Executor,
  skills: CategoryRow[],
  createdAt: Date,
): Promise<WorkerRow> {
  const authUser = getOnlyRow(
    await transaction.insert(authUsers).values({ email: TEST_WORKER_EMAIL, createdAt }).returning(),
  );
  const profile = { name: 'Marlon', skills: skills.map(({ id }) => id) };
  return getOnlyRow(
    await transaction
      .insert(workers)
      .values({ ...profile, authUserId: authUser.id, createdAt })
      .returning(),
  );
}

/** Fills a database that has no categories, in one transaction. Any other is left unchanged. */
export function seedDatabase(runtime: Runtime): Promise<void> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    if ((await transaction.$count(serviceCategories)) > 0) {
      return;
    }
    const now = await getDatabaseTime(transaction);
    const joinedAt = subMonths(now, HISTORY_MONTH_COUNT);
    const categories = await seedCategories(transaction, joinedAt);
    const skills = categories.filter(({ name }) => TEST_WORKER_SKILLS.includes(name));
    const worker = await seedTestWorker(transaction, skills, joinedAt);
    await seedWorkingHours(transaction, worker.id);

    const invoices: InvoiceRow[] = [];
    for (const plan of planJobs(skills, { start: joinedAt, end: now })) {
      invoices.push(await seedCompletedJob(unit, worker, plan));
    }
    await updateWorkerRating(transaction, worker.id);
    await seedPayouts(transaction, worker.id, invoices);
    await seedTickets(transaction, worker.id, invoices, now);
  });
}
