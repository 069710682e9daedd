import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, SITE } from '@/dev/fakes/server/records';
import { getPositionNorthOfSite } from '@/dev/testing/jobFixtures';
import { openJob, openMap } from '@/dev/testing/jobScreens';
import { pressControl } from '@/dev/testing/testPhone';
import { getPendingTransitions } from '@/services/outbox/statusChanges';
import type { Coordinates } from '@/types/geo';
import { formatTime } from '@/utils/dateFormats';

async function openMapAt(position?: Coordinates, job = buildJob({ state: 'en_route' })) {
  const phone = await openJob(job, position);
  await openMap();
  await screen.findByText(position ? /^(ETA|You’re at the site)/ : 'Location needed');
  const transitionRoute = `POST /api/jobs/${job.id}/transitions`;
  return {
    job,
    phone,
    transitionRoute,
    getSentTransitions: () => phone.server.getRequests(transitionRoute),
    getQueuedTransitions: () =>
      getPendingTransitions(phone.getSession().statusOutbox.store.getState().entries, job.id),
  };
}

function findArrivedStep() {
  return screen.findByRole('progressbar', { name: 'Step 3 of 5: Arrived' });
}

async function tapArrived() {
  await pressControl('button', 'Arrived');
  await findArrivedStep();
}

async function overrideArrival() {
  await pressControl('button', 'I’m already at the site');
  await pressControl('radio', 'Poor GPS signal');
  await pressControl('button', 'Confirm arrival');
  await findArrivedStep();
}

it('disables Arrived at 200.1 m', async () => {
  await openMapAt(getPositionNorthOfSite(200.1));

  expect(screen.getByRole('button', { name: 'Arrived' })).toBeDisabled();
});

it('disables Arrived after a return to the app until there is a new fix', async () => {
  const { phone } = await openMapAt(SITE);
  phone.setAppState('background');
  phone.services.location.setHasFix(false);

  phone.setAppState('active');

  expect(await screen.findByRole('button', { name: 'Arrived' })).toBeDisabled();
});

it('sends an arrival without a reason at 199 m', async () => {
  const location = getPositionNorthOfSite(199);
  const { getSentTransitions } = await openMapAt(location);

  await tapArrived();

  await waitFor(() =>
    expect(getSentTransitions()).toEqual([
      { state: 'arrived', location, occurredAt: expect.any(String) },
    ]),
  );
});

it('sends an override made offline at 350 m with its reason', async () => {
  const location = getPositionNorthOfSite(350);
  const { phone, getSentTransitions } = await openMapAt(location);
  phone.setSignal(false);

  await overrideArrival();
  phone.setSignal(true);

  await waitFor(() =>
    expect(getSentTransitions()).toMatchObject([{ location, reason: 'Poor GPS signal' }]),
  );
});

it('sends an override without a position', async () => {
  const { getSentTransitions } = await openMapAt();

  await overrideArrival();

  await waitFor(() =>
    expect(getSentTransitions()).toEqual([
      { state: 'arrived', reason: 'Poor GPS signal', occurredAt: expect.any(String) },
    ]),
  );
});

it('sends the position of the tap, not that of the sync', async () => {
  const { phone, getSentTransitions } = await openMapAt(SITE);
  phone.setSignal(false);
  await tapArrived();

  act(() => phone.services.location.setPosition(getPositionNorthOfSite(900)));
  phone.setSignal(true);

  await waitFor(() => expect(getSentTransitions()).toMatchObject([{ location: SITE }]));
});

it('shows the time of the tap after a sync 25 min later', async () => {
  const { job, phone, getQueuedTransitions } = await openMapAt(SITE);
  phone.setSignal(false);
  const tapTimeMs = Date.now() - 25 * 60_000;
  const arrivedButton = screen.getByRole('button', { name: 'Arrived' });
  jest.useFakeTimers({ now: tapTimeMs, doNotFake: ['queueMicrotask', 'setImmediate'] });
  fireEvent.press(arrivedButton);
  jest.useRealTimers();
  await findArrivedStep();

  phone.setSignal(true);
  await waitFor(() => expect([job.state, getQueuedTransitions()]).toEqual(['arrived', []]));

  expect(screen.getByText(`Arrived at ${formatTime(tapTimeMs)}`)).toBeVisible();
});

it('sends both steps for Arrived without Navigate', async () => {
  const { getSentTransitions } = await openMapAt(SITE, buildJob({ state: 'accepted' }));

  await tapArrived();

  await waitFor(() =>
    expect(getSentTransitions()).toMatchObject([{ state: 'en_route' }, { state: 'arrived' }]),
  );
});

it('queues a double tap once', async () => {
  const { phone, getQueuedTransitions } = await openMapAt(SITE);
  phone.setSignal(false);
  const arrivedButton = screen.getByRole('button', { name: 'Arrived' });

  fireEvent.press(arrivedButton);
  fireEvent.press(arrivedButton);
  await findArrivedStep();

  expect(getQueuedTransitions()).toHaveLength(1);
});

it('resends the same arrival after a stalled request and a relaunch', async () => {
  const { job, phone, transitionRoute, getSentTransitions, getQueuedTransitions } =
    await openMapAt(SITE);
  phone.server.overrideRoute(transitionRoute, 'stall');
  await tapArrived();
  await waitFor(() => expect(getSentTransitions()).toHaveLength(1));
  const [stalledTransition] = getSentTransitions();

  phone.server.overrideRoute(transitionRoute, null);
  await phone.launchApp();
  await waitFor(() => expect([job.state, getQueuedTransitions()]).toEqual(['arrived', []]));

  expect(getSentTransitions()).toEqual([stalledTransition, stalledTransition]);
});

it('drops a queued arrival and shows the reason when the customer has cancelled', async () => {
  const { job, phone, transitionRoute, getQueuedTransitions } = await openMapAt(SITE);
  phone.setSignal(false);
  await tapArrived();
  phone.server.publishJob(job, {
    state: 'cancelled',
    cancelledBy: 'customer',
    cancelReason: 'Fixed it myself',
  });
  phone.server.overrideRoute(transitionRoute, { status: 409, code: 'invalid_transition' });

  phone.setSignal(true);
  await waitFor(() => expect(getQueuedTransitions()).toEqual([]));

  expect(await screen.findByText('Fixed it myself')).toBeVisible();
});
