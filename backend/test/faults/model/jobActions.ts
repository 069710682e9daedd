import { requireSuccess } from '../../support/apiClient.js';
import { buildMessage, sendAsCustomer } from '../../support/chat.js';
import { backdateRow, queryRows } from '../../support/database.js';
import { decideExtension, requestExtension } from '../../support/extensions.js';
import { getWrongCode, SITE, submitOtp } from '../../support/factories.js';
import {
  cancelAsBackOffice,
  cancelAsCustomer,
  cancelAsWorker,
  runDispatchRound,
  sendAccept,
  sendTransition,
} from '../../support/jobActions.js';
import { backOffice } from '../../support/server.js';
import {
  ACTIVE_STATES,
  expectOutcome,
  selectItem,
  type ModelJob,
  type ModelWorker,
} from './model.js';

const MAX_WRONG_ATTEMPTS = 5;
const MESSAGES = [buildMessage(), buildMessage()];

/** `worker` is the job's worker or, less often, any other. */
export interface JobTarget {
  job: ModelJob;
  worker: ModelWorker;
  index: number;
}

function getAccessRefusals({ job, worker }: JobTarget) {
  return { unauthorized: !worker.isSignedIn, not_found: job.worker !== worker };
}

function endJob(job: ModelJob, state: 'completed' | 'cancelled') {
  Object.assign(job, { state, isLocked: false, pendingExtensionId: undefined });
  if (job.worker !== undefined) {
    job.worker.status = job.worker.isSignedIn ? 'online' : 'offline';
  }
  if (state === 'completed') {
    // Each job lasts 70 minutes, billed as 75, or as its estimate of 60 without an extension.
    job.worker?.pendingSubtotals.push(job.isExtended ? 3000 : 2500);
  }
}

export async function acceptOffer({ job, index }: JobTarget) {
  const offer = selectItem(job.offers, index);
  if (offer === undefined) {
    return;
  }
  const { worker } = offer;
  const isRepeat = job.worker === worker;
  const isAccepted = await expectOutcome(sendAccept({ worker, offer }), {
    unauthorized: !worker.isSignedIn,
    job_unavailable: !isRepeat && job.state !== 'unassigned',
    offer_expired: !isRepeat && offer.isDeclined,
    worker_busy: !isRepeat && worker.status === 'busy',
  });
  if (isAccepted && !isRepeat) {
    Object.assign(job, { state: 'accepted', worker });
    worker.status = 'busy';
  }
}

export async function declineOffer({ job, index }: JobTarget) {
  const offer = selectItem(job.offers, index);
  if (offer?.worker.isSignedIn) {
    await requireSuccess(offer.worker.client.post(`/api/offers/${offer.id}/decline`));
    offer.isDeclined = true;
  }
}

export async function changeState(target: JobTarget, state: 'en_route' | 'arrived') {
  const stepCount = ACTIVE_STATES.indexOf(state) - ACTIVE_STATES.indexOf(target.job.state);
  const refusals = { ...getAccessRefusals(target), invalid_transition: stepCount > 1 };
  const request = sendTransition(target, { state, location: SITE });
  if ((await expectOutcome(request, refusals)) && stepCount === 1) {
    target.job.state = state;
  }
}

export async function submitCorrectCode(target: JobTarget, otpType: 'start' | 'end') {
  const { job } = target;
  const isDue = job.state === (otpType === 'start' ? 'arrived' : 'in_progress');
  const isRepeat = !isDue && ['in_progress', 'completed'].includes(job.state);
  const isVerified = await expectOutcome(submitOtp(target, otpType, job.codes[otpType]), {
    ...getAccessRefusals(target),
    job_locked: job.isLocked,
    invalid_transition: !isDue && !isRepeat,
  });
  if (!isVerified || isRepeat) {
    return;
  }
  if (otpType === 'end') {
    endJob(job, 'completed');
  } else {
    Object.assign(job, { state: 'in_progress', wrongAttemptCount: 0 });
    await backdateRow('jobs.started_at', job.id, '70 min');
  }
}

export async function submitWrongCodes(target: JobTarget) {
  const { job, index } = target;
  const otpType = job.state === 'in_progress' ? 'end' : 'start';
  for (let attempt = 0; attempt <= index % (MAX_WRONG_ATTEMPTS + 1); attempt += 1) {
    const refusals = {
      ...getAccessRefusals(target),
      invalid_transition: !['arrived', 'in_progress'].includes(job.state),
    };
    if (!Object.values(refusals).includes(true)) {
      job.wrongAttemptCount += 1;
      job.isLocked = job.wrongAttemptCount >= MAX_WRONG_ATTEMPTS;
    }
    const request = submitOtp(target, otpType, getWrongCode(job.codes[otpType]));
    await expectOutcome(request, { ...refusals, job_locked: job.isLocked, otp_incorrect: true });
  }
}

export async function cancelJob(target: JobTarget, actor: 'worker' | 'customer' | 'backOffice') {
  const { state } = target.job;
  const sendCancellation = {
    worker: cancelAsWorker,
    customer: cancelAsCustomer,
    backOffice: cancelAsBackOffice,
  }[actor];
  const isCancelled = await expectOutcome(sendCancellation(target), {
    ...(actor === 'worker' && getAccessRefusals(target)),
    invalid_transition:
      ['completed', 'expired'].includes(state) ||
      (state === 'in_progress' && actor !== 'backOffice'),
  });
  if (isCancelled && state !== 'cancelled') {
    endJob(target.job, 'cancelled');
  }
}

export async function unlockJob({ job }: JobTarget) {
  const request = backOffice.post(`/api/back-office/jobs/${job.id}/unlock`, { reason: 'Verified' });
  await expectOutcome(request, { invalid_transition: !ACTIVE_STATES.includes(job.state) });
  if (job.isLocked) {
    Object.assign(job, { isLocked: false, wrongAttemptCount: 0 });
  }
}

export async function completeAsBackOffice({ job }: JobTarget) {
  const [{ now }] = await queryRows('select now()');
  const request = backOffice.post(`/api/back-office/jobs/${job.id}/complete`, {
    reason: 'Customer left',
    endedAt: now,
  });
  if (await expectOutcome(request, { invalid_transition: job.state !== 'in_progress' })) {
    endJob(job, 'completed');
  }
}

export async function extendJob(target: JobTarget) {
  const { job } = target;
  const request = requestExtension(target);
  const isRequested = await expectOutcome(request, {
    ...getAccessRefusals(target),
    invalid_transition: job.state !== 'in_progress',
    extension_pending: job.pendingExtensionId !== undefined,
  });
  if (isRequested) {
    job.pendingExtensionId = (await request).body.id;
  }
}

export async function decidePendingExtension({ job, index }: JobTarget) {
  if (job.pendingExtensionId !== undefined) {
    const decision = index % 2 === 0 ? 'approved' : 'rejected';
    await requireSuccess(decideExtension({ id: job.pendingExtensionId }, decision));
    job.pendingExtensionId = undefined;
    job.isExtended ||= decision === 'approved';
  }
}

export async function sendMessage({ job, index }: JobTarget) {
  const message = selectItem(MESSAGES, index);
  const isOpen = [...ACTIVE_STATES, 'completed'].includes(job.state);
  if (await expectOutcome(sendAsCustomer(job, message), { chat_closed: !isOpen })) {
    job.messageClientIds.add(message.clientId);
  }
}

export async function runExpiryTimer({ job }: JobTarget) {
  await backdateRow('jobs.created_at', job.id, '10 min');
  await runDispatchRound(job.id);
  if (job.state === 'unassigned') {
    job.state = 'expired';
  }
}
