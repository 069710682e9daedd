import { waitFor } from '@testing-library/react-native';

import { buildJob, buildOffer, SITE } from '@/dev/fakes/server/records';
import { advanceDeviceClock } from '@/dev/testing/deviceClock';
import { getShownAlertIds, launchOnlineSession } from '@/dev/testing/onlinePhone';
import type { TestPhone } from '@/dev/testing/testPhone';

function getSocketStatus(phone: TestPhone) {
  return phone.getSession().socketStatusStore.getState();
}

/** Android pauses timers in the background, so Socket.IO's own retry never runs. */
async function dropSocketInBackground(phone: TestPhone) {
  phone.setAppState('background');
  phone.getSession().socket.io.reconnection(false);
  phone.server.setReachable(false);
  await waitFor(() => expect(getSocketStatus(phone)).toBe('disconnected'));
  phone.server.setReachable(true);
}

it.each([
  [20_000, 'connected'],
  [31_000, 'connecting'],
])('after a suspension of %d ms without a ping, has the status %s', async (idleMs, expected) => {
  const phone = await launchOnlineSession();
  phone.setAppState('background');
  advanceDeviceClock(idleMs);

  phone.getSession().synchronize();

  expect(getSocketStatus(phone)).toBe(expected);
});

it('replaces the connection when cellular replaces Wi-Fi', async () => {
  const phone = await launchOnlineSession();
  const connectListener = jest.fn();
  phone.getSession().socket.on('connect', connectListener);

  phone.services.connectivity.setNetworkType('cellular');

  await waitFor(() => expect(connectListener).toHaveBeenCalledTimes(1));
});

it('reconnects during a background position that is too early for an upload', async () => {
  const phone = await launchOnlineSession();
  await dropSocketInBackground(phone);

  await phone.services.backgroundTasks.deliverPosition(SITE);

  expect(getSocketStatus(phone)).toBe('connected');
});

it('sends a queued message before the periodic task ends', async () => {
  const job = buildJob();
  const phone = await launchOnlineSession({ jobs: [job] });
  await dropSocketInBackground(phone);
  const message = { jobId: job.id, clientId: 'client-1', body: 'On my way' };
  await phone.getSession().chatOutbox.enqueue(message);

  await phone.services.backgroundTasks.runPeriodicTask();

  expect(phone.server.state.messages).toMatchObject([message]);
});

it('alerts for a missed offer on reconnect with no screen mounted', async () => {
  const phone = await launchOnlineSession();
  await dropSocketInBackground(phone);
  const offer = buildOffer();
  phone.server.state.offers.push(offer);

  await phone.getSession().ensureSocketConnection();

  await waitFor(() => expect(getShownAlertIds(phone)).toEqual([`offer:${offer.id}`]));
});

it('does not reconnect after sign-out', async () => {
  const phone = await launchOnlineSession();
  const session = phone.getSession();
  await phone.getSessionManager().endSession();

  await session.ensureSocketConnection();

  expect(session.socket.active).toBe(false);
});
