import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildJob, buildOffer, buildWorker, SITE } from '@/dev/fakes/server/records';
import type { ServerState } from '@/dev/fakes/server/serverState';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';
import { getShownAlertIds, launchOnlineSession } from '@/dev/testing/onlinePhone';
import type { TestPhone } from '@/dev/testing/testPhone';

import { STALE_LOCATION_ALERT } from './staleLocationAlert';

const LOCATION_ROUTE = 'PUT /api/me/location';
const OUTAGE = { status: 503, code: 'service_unavailable' } as const;

function getUploadCount({ server }: TestPhone) {
  return server.getRequests(LOCATION_ROUTE).length;
}

function waitUntilUploaded(phone: TestPhone) {
  return waitFor(() =>
    expect(phone.getSession().locationReporter.store.getState().isUploading).toBe(false),
  );
}

async function launchTrackingSession(serverState?: Partial<ServerState>) {
  const phone = await launchOnlineSession(serverState);
  await waitUntilUploaded(phone);
  return phone;
}

async function deliverPositionEachSecond(phone: TestPhone, positionCount: number) {
  for (let index = 0; index < positionCount; index += 1) {
    advanceDeviceClock(1000);
    await phone.services.backgroundTasks.deliverPosition(SITE);
  }
}

describe('in the foreground', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['active', 2],
    ['background', 1],
  ] as const)('with the app %s, has made %d uploads after 60 s', async (appState, uploadCount) => {
    jest.useFakeTimers({
      doNotFake: [
        'Date',
        'nextTick',
        'setImmediate',
        'setTimeout',
        'clearTimeout',
        'queueMicrotask',
      ],
      advanceTimers: true,
    });
    const phone = await launchTrackingSession();
    AppState.currentState = appState;

    jest.advanceTimersByTime(60_000);

    await waitUntilUploaded(phone);
    expect(getUploadCount(phone)).toBe(uploadCount);
  });

  it.each([
    ['online', 1],
    ['busy', 1],
    ['offline', 0],
  ] as const)('with status %s, makes %d uploads at launch', async (status, uploadCount) => {
    const phone = await launchTrackingSession({ worker: buildWorker({ status }) });

    expect(getUploadCount(phone)).toBe(uploadCount);
  });

  it('uploads at once when the app is opened', async () => {
    const phone = await launchTrackingSession();
    phone.setAppState('background');

    phone.setAppState('active');

    await waitFor(() => expect(getUploadCount(phone)).toBe(2));
  });

  it('restarts the background updates after a relaunch with no signal', async () => {
    const phone = await launchTrackingSession();
    await phone.services.backgroundTasks.stopLocationUpdates();
    phone.setSignal(false);

    await phone.launchHeadless();

    await waitFor(() => expect(phone.services.backgroundTasks.isUpdatingLocation()).toBe(true));
  });

  it('stops the background updates as soon as a go-offline is queued', async () => {
    const phone = await launchTrackingSession();
    phone.setSignal(false);

    await phone.getSession().statusOutbox.enqueue({ type: 'go_offline' });

    await waitFor(() => expect(phone.services.backgroundTasks.isUpdatingLocation()).toBe(false));
  });
});

describe('in the background', () => {
  async function relaunchInBackground(serverState?: Partial<ServerState>) {
    const phone = await launchTrackingSession(serverState);
    phone.setAppState('background');
    await phone.launchHeadless();
    await phone.waitUntilSynchronized();
    return { phone, launchUploadCount: getUploadCount(phone) };
  }

  it('makes two uploads from 600 positions in 10 minutes', async () => {
    const { phone, launchUploadCount } = await relaunchInBackground();

    await deliverPositionEachSecond(phone, 600);

    expect(getUploadCount(phone) - launchUploadCount).toBe(2);
  });

  it('keeps the upload interval across a relaunch', async () => {
    const { phone } = await relaunchInBackground();

    await phone.services.backgroundTasks.deliverPosition(SITE);

    expect(getUploadCount(phone)).toBe(1);
  });

  it('retries a failed upload once in the next minute', async () => {
    const { phone, launchUploadCount } = await relaunchInBackground();
    phone.server.overrideRoute(LOCATION_ROUTE, OUTAGE);
    advanceDeviceClock(300_000);

    await deliverPositionEachSecond(phone, 60);

    expect(getUploadCount(phone) - launchUploadCount).toBe(2);
  });

  it('uploads nothing while a go-offline is queued', async () => {
    const { phone, launchUploadCount } = await relaunchInBackground();
    phone.server.overrideRoute('PUT /api/me/status', OUTAGE);
    await phone.getSession().statusOutbox.enqueue({ type: 'go_offline' });

    await deliverPositionEachSecond(phone, 600);

    expect(getUploadCount(phone)).toBe(launchUploadCount);
  });

  it('uploads nothing after sign-out', async () => {
    const { phone, launchUploadCount } = await relaunchInBackground();
    await phone.getSessionManager().endSession();

    await deliverPositionEachSecond(phone, 600);

    expect(getUploadCount(phone)).toBe(launchUploadCount);
  });

  describe.each(['deliverPosition', 'runPeriodicTask'] as const)('%s', (taskName) => {
    it('alerts for an offer that the socket missed', async () => {
      const { phone } = await relaunchInBackground();
      const offer = buildOffer();
      phone.server.state.offers.push(offer);
      advanceDeviceClock(300_000);

      await phone.services.backgroundTasks[taskName](SITE);

      expect(getShownAlertIds(phone)).toEqual([`offer:${offer.id}`]);
    });

    it('flushes the outbox', async () => {
      const job = buildJob();
      const { phone } = await relaunchInBackground({ jobs: [job] });
      const { statusOutbox } = phone.getSession();
      const route = `POST /api/jobs/${job.id}/transitions`;
      phone.server.overrideRoute(route, OUTAGE);
      await statusOutbox.enqueue({
        type: 'job_transition',
        jobId: job.id,
        transition: { state: 'en_route' },
      });
      await Promise.allSettled([statusOutbox.flush()]);
      phone.server.overrideRoute(route, null);
      advanceDeviceClock(300_000);

      await phone.services.backgroundTasks[taskName](SITE);

      expect(job.state).toBe('en_route');
    });
  });
});

describe('the stale-location notification', () => {
  it('is moved to 10 minutes after each upload', async () => {
    const phone = await launchTrackingSession();
    const scheduleSpy = jest.spyOn(phone.services.notifications, 'scheduleNotification');
    advanceDeviceClock(300_000);

    await phone.services.backgroundTasks.deliverPosition(SITE);

    expect(scheduleSpy.mock.calls).toEqual([[STALE_LOCATION_ALERT, expect.closeTo(600, -1)]]);
  });

  it('is cancelled on going offline', async () => {
    const phone = await launchTrackingSession();

    await phone.getSession().statusOutbox.enqueue({ type: 'go_offline' });

    expect(phone.services.notifications.getScheduled()).toEqual([]);
  });

  it('is not scheduled for a busy worker, who gets no offers', async () => {
    const phone = await launchTrackingSession({ worker: buildWorker({ status: 'busy' }) });

    expect(phone.services.notifications.getScheduled()).toEqual([]);
  });
});
