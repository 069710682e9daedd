import { eq } from 'drizzle-orm';

import { ProblemError } from '../../core/errors.js';
import type { Runtime } from '../../core/runtime.js';
import { runUnitOfWork } from '../../core/unitOfWork.js';
import { chatThreads } from '../chat/chat.model.js';
import { changeJob } from '../jobs/jobChanges.service.js';
import { getJobDetails } from '../jobs/jobQueries.service.js';
import { getEffectiveJobState } from '../jobs/jobs.rules.js';
import { serializeWorkerJob } from '../jobs/jobs.serializer.js';
import type { WorkerJob } from '../jobs/jobs.validation.js';
import {
  assertWorkerNotBusy,
  lockSignedInWorkerRow,
  updateWorker,
} from '../workers/workers.service.js';
import { offers } from './offers.model.js';
import { getEffectiveResponse } from './offers.serializer.js';
import { lockOfferJobRow, withdrawOffers } from './offers.service.js';

/** The first worker to lock the job's row wins. The others then read its new state. */
export function acceptOffer(
  runtime: Runtime,
  workerId: string,
  offerId: string,
): Promise<WorkerJob> {
  return runUnitOfWork(runtime, async (unit) => {
    const { transaction } = unit;
    const { offer, job, now } = await lockOfferJobRow(transaction, workerId, offerId);
    if (job.workerId === workerId) {
      return serializeWorkerJob(await getJobDetails(transaction, job.id));
    }

    const jobState = getEffectiveJobState(job, now);
    if (jobState !== 'offered') {
      throw new ProblemError('job_unavailable', `Job ${job.id} is no longer offered`);
    }
    const response = getEffectiveResponse(offer, now);
    if (response !== 'pending') {
      throw new ProblemError('offer_expired', `Cannot accept while offer.response is ${response}`);
    }
    assertWorkerNotBusy(await lockSignedInWorkerRow(transaction, workerId));

    await updateWorker(transaction, workerId, { status: 'busy' });
    await transaction.update(offers).set({ response: 'accepted' }).where(eq(offers.id, offerId));
    await withdrawOffers(unit, job.id, now);
    await transaction.insert(chatThreads).values({ jobId: job.id });
    const details = await changeJob(
      unit,
      job.id,
      { state: 'accepted', workerId },
      { type: 'accepted', actor: 'worker' },
    );
    return serializeWorkerJob(details);
  });
}
