import { act, screen, waitFor } from '@testing-library/react-native';

import * as cardModule from '@/components/ui/Card';
import { buildEarnings, buildJob, buildOffer, buildWorker } from '@/dev/fakes/server/records';
import { launchOnlineApp, publishOffer } from '@/dev/testing/onlinePhone';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';

const OFFER_CARD = { name: /^Offer: Electrical/ };

afterEach(() => jest.useRealTimers());

it('shows a new worker as offline, with no earnings and no offers', async () => {
  await launchTestApp();

  expect(await screen.findByLabelText('Today’s earnings: $0.00')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Offline' })).toBeChecked();
  expect(screen.getByText('No offers')).toBeVisible();
});

it('renders from the cache before any reply arrives', async () => {
  const phone = await launchTestApp({ earnings: buildEarnings({ total: 7900, jobCount: 2 }) });
  await screen.findByText('$79.00');
  for (const path of ['me', 'earnings', 'offers', 'jobs', 'availability']) {
    phone.server.overrideRoute(`GET /api/${path}`, 'stall');
  }

  await phone.launchApp();

  expect(await screen.findByLabelText('Today’s earnings: $79.00')).toBeVisible();
  expect(screen.getByLabelText('Jobs today: 2')).toBeVisible();
});

it("starts the next day's totals at midnight", async () => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T23:50:00-05:00'),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout', 'queueMicrotask'],
  });
  const phone = await launchOnlineApp({ earnings: buildEarnings({ total: 7900 }) });
  await screen.findByText('$79.00');
  phone.server.state.earnings = buildEarnings();

  jest.setSystemTime(new Date('2027-01-09T00:00:00-05:00'));
  act(() => jest.advanceTimersByTime(30_000));

  expect(await screen.findByText('$0.00')).toBeVisible();
  expect(screen.getByText('Saturday, Jan 9')).toBeVisible();
});

it('opens the Job tab from the active job card', async () => {
  await launchOnlineApp({ worker: buildWorker({ status: 'busy' }), jobs: [buildJob()] });

  await pressControl('button', /^Open your Electrical job/);

  expect(await screen.findByRole('tab', { name: 'Job', selected: true })).toBeVisible();
});

it('removes an offer when its countdown ends', async () => {
  const phone = await launchOnlineApp();
  const offer = publishOffer(phone);
  await screen.findByRole('button', OFFER_CARD);

  phone.server.io.emit('offer:new', { ...offer, expiresInMs: 1 });

  expect(await screen.findByText('No offers')).toBeVisible();
});

it('removes an offer that another worker took', async () => {
  const offer = buildOffer();
  const phone = await launchOnlineApp({ offers: [offer] });
  await screen.findByRole('button', OFFER_CARD);

  phone.server.io.emit('offer:taken', { jobId: offer.jobId });

  expect(await screen.findByText('No offers')).toBeVisible();
});

it('shows an offer that was created while the socket was down, with its remaining time', async () => {
  const phone = await launchOnlineApp();
  phone.server.setReachable(false);
  await screen.findByText('Offers paused · not connected');
  phone.server.state.offers.push(buildOffer({ expiresInMs: 40_000 }));

  phone.server.setReachable(true);

  expect(await screen.findByRole('timer', { name: /^(40|3\d) seconds left/ })).toBeVisible();
});

it('re-renders no card when a countdown ticks', async () => {
  const cardSpy = jest.spyOn(cardModule, 'Card');
  await launchOnlineApp({
    worker: buildWorker({ status: 'online', isAlertingEnabled: false }),
    offers: [buildOffer()],
  });
  await screen.findByText('Ready for offers');
  async function waitForTick() {
    const label = (await screen.findByRole('timer')).props['aria-label'];
    await waitFor(() => expect(screen.queryByLabelText(label)).not.toBeOnTheScreen());
  }
  await waitForTick();
  const renderCount = cardSpy.mock.calls.length;

  await waitForTick();

  expect(renderCount).toBeGreaterThan(0);
  expect(cardSpy).toHaveBeenCalledTimes(renderCount);
});

describe('with notifications denied', () => {
  async function launchWithDeniedNotifications() {
    const phone = await launchOnlineApp();
    phone.services.notifications.setPermission('denied');
    phone.setAppState('active');
    return phone;
  }

  it('explains the limitation', async () => {
    await launchWithDeniedNotifications();

    expect(
      await screen.findByText('You’ll only see new offers while Fieldhop is open.'),
    ).toBeVisible();
  });

  it('moves the explanation below the offers', async () => {
    publishOffer(await launchWithDeniedNotifications());
    await screen.findByRole('button', OFFER_CARD);
    await screen.findByText('Notifications are off');

    const [firstText] = screen.getAllByText(/Expected pay|Notifications are off/);

    expect(firstText).toHaveTextContent('Expected pay');
  });

  it('still lists offers', async () => {
    publishOffer(await launchWithDeniedNotifications());

    expect(await screen.findByRole('button', OFFER_CARD)).toBeVisible();
  });
});
