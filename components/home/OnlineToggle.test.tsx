import { act, screen, waitFor } from '@testing-library/react-native';

import { START_POSITION } from '@/dev/fakes/fakeLocation';
import { buildJob, buildWorker } from '@/dev/fakes/server/records';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';
import { launchOnlineApp } from '@/dev/testing/onlinePhone';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';

const READY_TEXT = /^Ready for offers · location sent \d+ s ago$/;

async function launchReadyApp() {
  const phone = await launchOnlineApp();
  await screen.findByText(READY_TEXT);
  return phone;
}

function launchOfflineApp() {
  return launchOnlineApp({ worker: buildWorker({ status: 'offline' }) });
}

describe('going online', () => {
  it('explains background use before the system prompt', async () => {
    const { services } = await launchTestApp();

    await pressControl('radio', 'Online');

    expect(await screen.findByText(/even when the app is closed/)).toBeVisible();
    expect(services.location.store.getState().access.permission).toBe('undetermined');
  });

  it('asks for background location and notifications after the explanation', async () => {
    const { services } = await launchTestApp();

    await pressControl('radio', 'Online');
    await pressControl('button', 'Continue');

    await screen.findByText(READY_TEXT);
    expect(services.location.store.getState().access.permission).toBe('background');
    expect(services.notifications.store.getState().permission).toBe('granted');
  });

  it('sends the position before the status', async () => {
    const { server } = await launchOfflineApp();
    server.overrideRoute('PUT /api/me/status', 'stall');

    await pressControl('radio', 'Online');

    await waitFor(() => expect(server.getRequests('PUT /api/me/status')).toHaveLength(1));
    expect(server.getRequests('PUT /api/me/location')).toEqual([
      { lat: START_POSITION.lat, lng: START_POSITION.lng },
    ]);
  });

  describe('with location refused', () => {
    async function refuseLocationPrompt() {
      const phone = await launchTestApp();
      phone.services.location.setPromptAnswer('denied');
      await pressControl('radio', 'Online');
      await pressControl('button', 'Continue');
      expect(await screen.findByText('Location needed to receive nearby jobs')).toBeVisible();
      return phone;
    }

    it('stays offline', async () => {
      await refuseLocationPrompt();

      expect(screen.getByRole('radio', { name: 'Offline' })).toBeChecked();
    });

    it('offers the settings', async () => {
      const { services } = await refuseLocationPrompt();

      await pressControl('button', 'Open settings');

      await waitFor(() => expect(services.systemSettings.openedPages).toEqual(['app']));
    });
  });

  describe('without a GPS fix', () => {
    async function exceedPositionTimeout() {
      const phone = await launchOfflineApp();
      phone.services.location.setHasFix(false);
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
      await pressControl('radio', 'Online');
      await act(() => jest.advanceTimersByTimeAsync(15_000));
      jest.useRealTimers();
      return phone;
    }

    it('explains the failure within 15 s', async () => {
      await exceedPositionTimeout();

      expect(screen.getByText(/Couldn’t find your location/)).toBeVisible();
    });

    it('succeeds on Retry once there is a fix', async () => {
      const { services } = await exceedPositionTimeout();
      services.location.setHasFix(true);

      await pressControl('button', 'Retry');

      expect(await screen.findByText(READY_TEXT)).toBeVisible();
    });
  });

  it('is refused without a connection', async () => {
    const phone = await launchOfflineApp();
    phone.setSignal(false);

    await pressControl('radio', 'Online');

    expect(await screen.findByText('Connection needed to go online')).toBeVisible();
  });

  it('is not sent while a queued go-offline cannot be sent', async () => {
    const { server } = await launchReadyApp();
    server.overrideRoute('PUT /api/me/status', { status: 503, code: 'service_unavailable' });
    await pressControl('radio', 'Offline');
    await screen.findByText('You’re offline · waiting to send');

    await pressControl('radio', 'Online');
    await screen.findByText(/having trouble/);

    expect(server.getRequests('PUT /api/me/status')).not.toContainEqual({ status: 'online' });
  });

  it('warns outside working hours and still goes online', async () => {
    const weekday = (new Date().getDay() + 3) % 7;
    await launchOnlineApp({
      worker: buildWorker({ status: 'offline' }),
      availability: {
        weekdays: [{ weekday, ranges: [{ startMin: 540, endMin: 1020 }] }],
        dates: [],
      },
    });

    await pressControl('radio', 'Online');

    await screen.findByText(READY_TEXT);
    expect(screen.getByText('You’re outside your working hours')).toBeVisible();
  });
});

describe('going offline', () => {
  it('is queued without a connection and sent on reconnect', async () => {
    const phone = await launchReadyApp();
    phone.setSignal(false);
    await pressControl('radio', 'Offline');
    await screen.findByText('You’re offline · waiting to send');

    phone.setSignal(true);

    await waitFor(() => expect(phone.server.state.worker.status).toBe('offline'));
  });

  it('is refused during a job, with the reason', async () => {
    await launchOnlineApp({ worker: buildWorker({ status: 'busy' }), jobs: [buildJob()] });

    await pressControl('radio', 'Offline');

    expect(await screen.findByText('Finish or cancel your active job first.')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Online' })).toBeChecked();
  });
});

describe('offer readiness', () => {
  it.each([
    [{ permission: 'denied' }, 'Location needed to receive nearby jobs'],
    [{ permission: 'foreground' }, 'Offers stop when you leave the app'],
    [{ permission: 'denied', isServiceEnabled: false }, 'Offers paused · location is switched off'],
  ] as const)('replaces "Ready for offers" when the access becomes %j', async (access, message) => {
    const phone = await launchReadyApp();

    phone.services.location.setAccess(access);
    phone.setAppState('active');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.queryByText(READY_TEXT)).not.toBeOnTheScreen();
  });

  it("opens the phone's location switch when location services are off", async () => {
    const phone = await launchReadyApp();
    phone.services.location.setAccess({ isServiceEnabled: false });
    phone.setAppState('active');

    await pressControl('button', 'Turn on');

    await waitFor(() => expect(phone.services.systemSettings.openedPages).toEqual(['location']));
  });

  it('upgrades a foreground-only permission', async () => {
    const phone = await launchReadyApp();
    phone.services.location.setAccess({ permission: 'foreground' });
    phone.setAppState('active');

    await pressControl('button', 'Allow always');
    await pressControl('button', 'Continue');

    expect(await screen.findByText(READY_TEXT)).toBeVisible();
  });

  it('reports a position that is 11 minutes old', async () => {
    await launchReadyApp();

    advanceDeviceClock(660_000);

    expect(await screen.findByText('Offers paused · your location is out of date')).toBeVisible();
  });

  it('replaces a stale position on Update', async () => {
    await launchReadyApp();
    advanceDeviceClock(660_000);

    await pressControl('button', 'Update');

    expect(await screen.findByText(READY_TEXT)).toBeVisible();
  });

  it('reconnects without the backoff delay when connectivity returns', async () => {
    const phone = await launchReadyApp();
    phone.getSession().socket.io.reconnectionDelay(600_000).reconnectionDelayMax(600_000);
    phone.setSignal(false);
    await waitFor(() => expect(phone.getSession().socket.connected).toBe(false));

    phone.setSignal(true);

    expect(await screen.findByText(READY_TEXT)).toBeVisible();
  });
});
