import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';

import { databaseTime, type Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import { createPage, getPageClauses, type Page, type PageQuery } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork, type UnitOfWork } from '../../core/unitOfWork.js';
import { lockJobRow } from '../jobs/jobChanges.service.js';
import { jobs, type JobRow } from '../jobs/jobs.model.js';
import { workers } from '../workers/workers.model.js';
import { offers, type OfferRow } from './offers.model.js';
import { getEffectiveResponse, serializeOffer } from './offers.serializer.js';
import type { Offer } from './offers.validation.js';

interface OfferDetails {
  offer: OfferRow;
  job: JobRow;
  now: Date;
}

const offerDetailsSelection = { offer: offers, job: jobs, now: databaseTime };
const isOfferPending = sql`${offers.response} = 'pending'`;

async function getOfferDetails(
  executor: Executor,
  workerId: string,
  offerId: string,
): Promise<OfferDetails> {
  const [details] = await executor
    .select(offerDetailsSelection)
    .from(offers)
    .innerJoin(jobs, eq(jobs.id, offers.jobId))
    .where(and(eq(offers.id, offerId), eq(offers.workerId, workerId)));
  if (details === undefined) {
    throw createNotFoundError('Offer', offerId);
  }
  return details;
}

/** The job's row lock guards its offers, so the offer is read again once the lock is held. */
export async function lockOfferJobRow(
  transaction: Executor,
  workerId: string,
  offerId: string,
): Promise<OfferDetails> {
  const { job } = await getOfferDetails(transaction, workerId, offerId);
  await lockJobRow(transaction, job.id);
  return getOfferDetails(transaction, workerId, offerId);
}

export async function getOffer(
  { database }: Runtime,
  workerId: string,
  offerId: string,
): Promise<Offer> {
  const { offer, job, now } = await getOfferDetails(database, workerId, offerId);
  return serializeOffer(offer, job, now);
}

export async function listPendingOffers(
  { database }: Runtime,
  workerId: string,
  pageQuery: PageQuery,
): Promise<Page<Offer>> {
  const clauses = getPageClauses(offers.sentAt, offers.id, pageQuery);
  const rows = await database
    .select(offerDetailsSelection)
    .from(offers)
    .innerJoin(jobs, eq(jobs.id, offers.jobId))
    .innerJoin(workers, eq(workers.id, offers.workerId))
    .where(
      and(
        eq(offers.workerId, workerId),
        isOfferPending,
        gt(offers.expiresAt, databaseTime),
        // Accepting leaves the winner's other offers pending, because updating them can deadlock.
        ne(workers.status, 'busy'),
        clauses.where,
      ),
    )
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  const items = rows.map(({ offer, job, now }) => serializeOffer(offer, job, now));
  return createPage(items, pageQuery, (offer) => offer.sentAt);
}

/** An offer that is no longer pending is returned unchanged. */
export function declineOffer(runtime: Runtime, workerId: string, offerId: string): Promise<Offer> {
  return runUnitOfWork(runtime, async ({ transaction }) => {
    const { offer, job, now } = await lockOfferJobRow(transaction, workerId, offerId);
    if (getEffectiveResponse(offer, now) !== 'pending') {
      return serializeOffer(offer, job, now);
    }
    await transaction.update(offers).set({ response: 'declined' }).where(eq(offers.id, offerId));
    return serializeOffer({ ...offer, response: 'declined' }, job, now);
  });
}

/** Call with the job locked. */
export async function expireOffers(
  transaction: Executor,
  jobId: string,
  dueBy?: Date,
): Promise<void> {
  await transaction
    .update(offers)
    .set({ response: 'expired' })
    .where(and(eq(offers.jobId, jobId), isOfferPending, dueBy && lte(offers.expiresAt, dueBy)));
}

/** Marks the job's open offers as taken and tells their workers. Call with the job locked. */
export async function withdrawOffers(unit: UnitOfWork, jobId: string, now: Date): Promise<void> {
  await expireOffers(unit.transaction, jobId, now);
  const withdrawnOffers = await unit.transaction
    .update(offers)
    .set({ response: 'taken' })
    .where(and(eq(offers.jobId, jobId), isOfferPending))
    .returning({ workerId: offers.workerId });
  for (const { workerId } of withdrawnOffers) {
    unit.emitAfterCommit(workerId, 'offer:taken', { jobId });
  }
}
