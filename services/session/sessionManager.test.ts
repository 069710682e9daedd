import { waitFor } from '@testing-library/react-native';

import { changeJob } from '@/dev/fakes/server/jobRoutes';
import { buildJob, buildOffer, buildWorker, SITE, STREET } from '@/dev/fakes/server/records';
import { getShownAlertIds, launchOnlineSession } from '@/dev/testing/onlinePhone';
import { createTestPhone, launchTestApp, type TestPhone } from '@/dev/testing/testPhone';
import { queryKeys } from '@/services/queries/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

async function expireWithQueuedChange(phone: TestPhone) {
  phone.server.state.token = 'another-token';
  await phone.getSession().statusOutbox.enqueue({ type: 'go_offline' });
  await waitFor(async () => expect(await phone.services.tokenStore.getToken()).toBeNull());
}

async function signInAndFlush(phone: TestPhone) {
  await phone.getSessionManager().startSession(phone.server.state);
  await phone.getSession().statusOutbox.flush();
}

it('signs out when the backend answers 401', async () => {
  const phone = await launchTestApp();
  phone.server.state.token = 'another-token';

  phone.setAppState('active');

  await waitFor(() =>
    expect(useSessionStore.getState()).toEqual({ status: 'signed_out', hasExpired: true }),
  );
});

it('restores the session once a locked keychain becomes readable', async () => {
  const phone = await createTestPhone();
  phone.services.tokenStore.setLocked(true);
  await phone.launchHeadless();

  phone.services.tokenStore.setLocked(false);
  phone.setAppState('active');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signed_in'));
});

it('keeps the background updates running while the keychain is locked', async () => {
  const phone = await launchOnlineSession();
  phone.services.tokenStore.setLocked(true);

  await phone.launchHeadless();

  expect(phone.services.backgroundTasks.isUpdatingLocation()).toBe(true);
});

it('restores the session once a locked database file becomes readable', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await phone.launchHeadless();

  phone.setAppState('active');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signed_in'));
});

it("stores the active job's street for offline use", async () => {
  const phone = await launchTestApp({ jobs: [buildJob()] });

  await phone.waitUntilStored(STREET);
});

it("erases the job's street from SQLite when the job ends", async () => {
  const job = buildJob();
  const phone = await launchTestApp({ jobs: [job] });
  await phone.waitUntilStored(STREET);

  phone.server.publishJob(job, { state: 'cancelled' });

  await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain(STREET));
});

it('erases the street of a job that ended while the app was not running', async () => {
  const job = buildJob();
  const phone = await launchOnlineSession({ jobs: [job] });
  phone.getSessionManager().close();
  phone.server.publishJob(job, { state: 'completed' });

  await phone.launchHeadless();

  await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain(STREET));
});

it('erases the street after a kill between the two writes of a cancelled job', async () => {
  const job = buildJob();
  const phone = await launchOnlineSession({ jobs: [job] });
  const cancelledJob = changeJob(job, { state: 'cancelled', cancelReason: 'Nobody is home' });
  phone.getSession().queryClient.setQueryData([...queryKeys.jobs, job.id], cancelledJob);
  await phone.waitUntilStored('Nobody is home');

  await phone.launchHeadless();

  await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain(STREET));
});

it('erases the street at a launch that finds no token', async () => {
  const phone = await launchOnlineSession({ jobs: [buildJob()] });
  await phone.services.tokenStore.deleteToken();

  await phone.launchHeadless();

  expect(await phone.dumpDatabase()).not.toContain(STREET);
});

it('deletes picked photos and shared files on sign-out', async () => {
  const phone = await launchOnlineSession();
  const deleteSpy = jest.spyOn(phone.services.temporaryFiles, 'deleteAllFiles');

  await phone.getSessionManager().endSession();

  expect(deleteSpy).toHaveBeenCalledTimes(1);
});

it("never stores the worker's last position, which can be a site", async () => {
  const worker = buildWorker({ status: 'offline', lastLat: SITE.lat, lastLng: SITE.lng });

  const phone = await launchOnlineSession({ worker });

  expect(await phone.dumpDatabase()).not.toContain(String(SITE.lat));
});

it('never stores an offer in SQLite', async () => {
  const offer = buildOffer();
  const phone = await launchOnlineSession({ offers: [offer] });

  await phone.services.backgroundTasks.runPeriodicTask();

  expect(getShownAlertIds(phone)).toEqual([`offer:${offer.id}`]);
  expect(await phone.dumpDatabase()).not.toContain(offer.addressArea);
});

it('sends a change that a 401 paused once the same worker signs in again', async () => {
  const phone = await launchOnlineSession();
  await expireWithQueuedChange(phone);

  await signInAndFlush(phone);

  expect(phone.server.state.worker.status).toBe('offline');
});

it("sends none of the previous worker's changes for another worker", async () => {
  const phone = await launchOnlineSession();
  await expireWithQueuedChange(phone);
  phone.server.state.worker = buildWorker({ id: 'another-worker', status: 'online' });

  await signInAndFlush(phone);

  expect(phone.server.state.worker.status).toBe('online');
});

it("keeps none of the previous worker's data for another worker", async () => {
  const phone = await launchOnlineSession({ jobs: [buildJob()] });
  await expireWithQueuedChange(phone);
  phone.server.state.worker = buildWorker({ id: 'another-worker', name: 'Ines' });

  await signInAndFlush(phone);

  expect(await phone.dumpDatabase()).not.toMatch(/Marlon|Tessa|go_offline/);
});

it('notifies the worker of a change that is rejected in the background', async () => {
  const phone = await launchOnlineSession();
  phone.server.overrideRoute('PUT /api/me/status', { status: 409, code: 'worker_busy' });
  phone.setAppState('background');

  await phone.getSession().statusOutbox.enqueue({ type: 'go_offline' });

  await waitFor(() =>
    expect(phone.services.notifications.getShown()).toMatchObject([
      { title: 'Couldn’t go offline' },
    ]),
  );
});

it.each([
  ['sign-out', (phone: TestPhone) => phone.getSessionManager().endSession()],
  [
    'a 401',
    async (phone: TestPhone) => {
      phone.server.state.token = 'another-token';
      await phone.getSession().api.GET('/api/me');
    },
  ],
])('stops tracking, pushes and notifications on %s', async (_cause, endSession) => {
  const phone = await launchOnlineSession({ offers: [buildOffer()] });
  const { backgroundTasks, pushGateway, notifications } = phone.services;
  const getActivityFlags = () => [
    backgroundTasks.isUpdatingLocation(),
    backgroundTasks.isPeriodicTaskRegistered(),
    pushGateway.isConnected(),
    notifications.getShown().length > 0,
    notifications.getScheduled().length > 0,
  ];
  await backgroundTasks.runPeriodicTask();
  await waitFor(() => expect(getActivityFlags()).not.toContain(false));

  await endSession(phone);

  expect(getActivityFlags()).not.toContain(true);
});
