import fc from 'fast-check';
import { expect, it } from 'vitest';

import { queryRows } from '../../support/database.js';
import { findViolatedInvariants } from '../support/invariants.js';
import {
  acceptOffer,
  cancelJob,
  changeState,
  completeAsBackOffice,
  decidePendingExtension,
  declineOffer,
  extendJob,
  runExpiryTimer,
  sendMessage,
  submitCorrectCode,
  submitWrongCodes,
  unlockJob,
  type JobTarget,
} from './jobActions.js';
import {
  ACTIVE_STATES,
  createModel,
  expectDatabaseToMatch,
  selectItem,
  type Model,
} from './model.js';
import { createJob, payInvoices, setStatus, signInWorker, signOutWorker } from './workerActions.js';

const SEED = 20_260_610;
const RUN_COUNT = 10;
const STEP_COUNT = 120;
const TEST_TIMEOUT_MS = 600_000;

/** `index` selects the record. An unguided step ignores whether the action suits that record. */
type Action = (model: Model, index: number, isGuided: boolean) => Promise<void>;

function defineJobAction(
  suitableStates: string[],
  runAction: (target: JobTarget) => Promise<void>,
): Action {
  return async ({ jobs, workers }, index, isGuided) => {
    const suitableJobs = jobs.filter(({ state }) => isGuided && suitableStates.includes(state));
    const job = selectItem(suitableJobs, index) ?? selectItem(jobs, index);
    const worker = (isGuided && job.worker) || selectItem(workers, index);
    await runAction({ job, worker, index });
  };
}

const ACTIONS: Record<string, [weight: number, action: Action]> = {
  createJob: [6, createJob],
  goOnline: [4, (model, index) => setStatus(model, index, 'online')],
  goOffline: [1, (model, index) => setStatus(model, index, 'offline')],
  signIn: [3, signInWorker],
  signOut: [1, signOutWorker],
  pay: [2, payInvoices],
  accept: [9, defineJobAction(['unassigned'], acceptOffer)],
  decline: [1, defineJobAction(['unassigned'], declineOffer)],
  expire: [1, defineJobAction(['unassigned'], runExpiryTimer)],
  navigate: [9, defineJobAction(['accepted'], (target) => changeState(target, 'en_route'))],
  arrive: [9, defineJobAction(['en_route'], (target) => changeState(target, 'arrived'))],
  start: [8, defineJobAction(['arrived'], (target) => submitCorrectCode(target, 'start'))],
  end: [4, defineJobAction(['in_progress'], (target) => submitCorrectCode(target, 'end'))],
  submitWrongCodes: [3, defineJobAction(['arrived', 'in_progress'], submitWrongCodes)],
  unlock: [3, defineJobAction(['arrived', 'in_progress'], unlockJob)],
  extend: [5, defineJobAction(['in_progress'], extendJob)],
  decideExtension: [5, defineJobAction(['in_progress'], decidePendingExtension)],
  sendMessage: [3, defineJobAction(ACTIVE_STATES, sendMessage)],
  cancelAsWorker: [1, defineJobAction(ACTIVE_STATES, (target) => cancelJob(target, 'worker'))],
  cancelAsCustomer: [1, defineJobAction(ACTIVE_STATES, (target) => cancelJob(target, 'customer'))],
  cancelAsBackOffice: [
    1,
    defineJobAction(ACTIVE_STATES, (target) => cancelJob(target, 'backOffice')),
  ],
  completeAsBackOffice: [1, defineJobAction(['in_progress'], completeAsBackOffice)],
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  index: fc.nat(1000),
  isGuided: fc.constantFrom(true, true, true, true, false),
});

const REQUIRED_OUTCOMES = [
  'completed by worker',
  'completed by back_office',
  'cancelled by worker',
  'cancelled by customer',
  'cancelled by back_office',
  'locked by system',
  'unlocked by back_office',
  'expired by system',
  'extension approved',
  'extension rejected',
  'payout pending',
  'payout paid',
];

async function getReachedOutcomes() {
  const rows = await queryRows(`
    select type || ' by ' || actor as outcome from job_events
    union select 'extension ' || state from extensions
    union select 'payout ' || state from payouts`);
  return rows.map((row) => row.outcome);
}

it(
  'matches the model and keeps every invariant after each random action',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const property = fc.asyncProperty(stepsArbitrary, fc.context(), async (steps, context) => {
      const model = await createModel();
      await createJob(model);
      for (const { actionName, index, isGuided } of steps) {
        context.log(actionName);
        const [, runAction] = ACTIONS[actionName];
        await runAction(model, index, isGuided);
        await expectDatabaseToMatch(model);
        expect(await findViolatedInvariants()).toEqual([]);
      }
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });

    // Runs that never got this far would pass without checking much.
    expect(await getReachedOutcomes()).toEqual(expect.arrayContaining(REQUIRED_OUTCOMES));
  },
);
