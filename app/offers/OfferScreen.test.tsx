import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildJob, getTimestamp } from '@/dev/fakes/server/records';
import { launchOnlineApp, publishOffer } from '@/dev/testing/onlinePhone';
import { delayNextReply } from '@/dev/testing/replyInterception';
import { pressControl } from '@/dev/testing/testPhone';
import { buildOfferAlert } from '@/services/alerts/alertPayloads';
import { closeOffer } from '@/services/queries/offerQueries';
import type { ApiSchemas } from '@/types/models';

async function openOffer(overrides: Partial<ApiSchemas['Offer']> = {}) {
  const phone = await launchOnlineApp();
  const offer = publishOffer(phone, overrides);
  await pressControl('button', /^Offer:/);
  await screen.findByRole('button', { name: 'Accept' });
  return { phone, offer, acceptRoute: `POST /api/offers/${offer.id}/accept` };
}

function findSelectedJobTab() {
  return screen.findByRole('tab', { name: 'Job', selected: true });
}

it('renders from the socket event with no further request', async () => {
  const { phone, offer } = await openOffer();

  for (const text of ['$25.00', '$20.00/h', offer.instructions, ...offer.requirements]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  await phone.waitUntilSynchronized();
  expect(phone.server.getRequests(`GET /api/offers/${offer.id}`)).toEqual([]);
});

it.each([-300_000, 300_000])(
  'counts down from 60 s when the clocks differ by %d ms',
  async (offsetMs) => {
    await openOffer({ sentAt: getTimestamp(offsetMs), expiresAt: getTimestamp(offsetMs + 60_000) });

    expect(screen.getByRole('timer', { name: /^(60|5\d) seconds left/ })).toBeVisible();
  },
);

it('says that a start more than 60 minutes away keeps the worker busy', async () => {
  await openOffer({ scheduledAt: getTimestamp(62 * 60_000) });

  expect(screen.getByText(/Accepting keeps you busy until then/)).toBeVisible();
});

it.each([
  [320, /seconds left$/],
  [390, /^Map of/],
])('at a width of %d dp, shows %s first', async (width, expectedName) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });

  await openOffer();

  const [firstElement] = screen.getAllByLabelText(/^Map of|seconds left$/);
  expect(firstElement).toHaveAccessibleName(expectedName);
});

it('sends one request for a double tap on Accept', async () => {
  const { phone, acceptRoute } = await openOffer();
  const acceptButton = screen.getByRole('button', { name: 'Accept' });

  fireEvent.press(acceptButton);
  fireEvent.press(acceptButton);

  await findSelectedJobTab();
  expect(phone.server.getRequests(acceptRoute)).toHaveLength(1);
});

it('opens the job when the reply to a winning Accept is lost', async () => {
  const { phone, offer, acceptRoute } = await openOffer();
  phone.server.overrideRoute(acceptRoute, 'stall');
  await pressControl('button', 'Accept');
  await waitFor(() => expect(phone.server.getRequests(acceptRoute)).toHaveLength(1));
  phone.server.state.jobs.push(buildJob({ id: offer.jobId }));

  phone.server.setReachable(false);
  phone.server.setReachable(true);

  expect(await findSelectedJobTab()).toBeVisible();
});

it('takes the winner to the job when the alert is opened again', async () => {
  const { phone, offer } = await openOffer();
  await pressControl('button', 'Accept');
  await findSelectedJobTab();
  await pressControl('tab', 'Home');

  act(() => phone.services.notifications.tapNotification(buildOfferAlert(offer)));

  await findSelectedJobTab();
  expect(screen.queryByText('Job no longer available')).not.toBeOnTheScreen();
});

it('sends no Accept while a queued cancellation cannot be sent', async () => {
  const { phone, acceptRoute } = await openOffer();
  phone.server.overrideRoute('POST /api/jobs/job-1/transitions', {
    status: 503,
    code: 'service_unavailable',
  });
  await phone.getSession().statusOutbox.enqueue({
    type: 'job_transition',
    jobId: 'job-1',
    transition: { state: 'cancelled', reason: 'Flat tyre' },
  });

  await pressControl('button', 'Accept');
  await screen.findByText(/having trouble/);

  expect(phone.server.getRequests(acceptRoute)).toEqual([]);
});

it('accepts while the phone wrongly reports no connection', async () => {
  const { phone } = await openOffer();
  act(() => phone.services.connectivity.setConnected(false));

  await pressControl('button', 'Accept');

  expect(await findSelectedJobTab()).toBeVisible();
});

it('does not send a refused Accept when the connection returns', async () => {
  const { phone, acceptRoute } = await openOffer();
  phone.setSignal(false);

  await pressControl('button', 'Accept');

  await screen.findByText('Connection needed to accept this job');
  phone.setSignal(true);
  await phone.waitUntilSynchronized();
  expect(phone.server.getRequests(acceptRoute)).toEqual([]);
});

it.each([
  ['job_unavailable', 'Job no longer available'],
  ['offer_expired', 'Offer expired'],
] as const)('shows the refusal %s as "%s"', async (code, message) => {
  const { phone, acceptRoute } = await openOffer();
  phone.server.overrideRoute(acceptRoute, { status: 409, code });

  await pressControl('button', 'Accept');

  expect(await screen.findByText(message)).toBeVisible();
});

it('shows "Job no longer available" as soon as another worker takes the job', async () => {
  const { phone, offer } = await openOffer();

  phone.server.io.emit('offer:taken', { jobId: offer.jobId });

  expect(await screen.findByText('Job no longer available')).toBeVisible();
});

it('disables Accept when the countdown ends', async () => {
  const { phone, offer } = await openOffer();

  phone.server.io.emit('offer:new', { ...offer, expiresInMs: 1 });

  await screen.findByText('Offer expired');
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('does not claim that the offer expired while an Accept may have won', async () => {
  const { phone, offer } = await openOffer();
  phone.setSignal(false);
  await pressControl('button', 'Accept');
  await screen.findByText('Connection needed to accept this job');

  closeOffer(phone.getSession().queryClient, offer.jobId, 'expired');

  expect(await screen.findByText('Accept not confirmed')).toBeVisible();
});

it('returns to Home without the offer after Decline', async () => {
  await openOffer();

  await pressControl('button', 'Decline');

  expect(await screen.findByText('No offers')).toBeVisible();
});

it('keeps a newer offer open when the reply to Decline arrives late', async () => {
  const { phone, offer } = await openOffer();
  const delayedReply = delayNextReply(`POST /api/offers/${offer.id}/decline`);
  await pressControl('button', 'Decline');
  const deliverReply = await delayedReply;
  publishOffer(phone, { instructions: 'Ring twice' });
  await pressControl('button', /New job/);
  await screen.findByText('Ring twice');

  deliverReply();

  await waitFor(() => expect(phone.getSession().queryClient.isMutating()).toBe(0));
  expect(screen.getByText('Ring twice')).toBeVisible();
});

it('shows a declined offer as declined when its alert is opened again', async () => {
  const { phone, offer } = await openOffer();
  await pressControl('button', 'Decline');
  await screen.findByText('No offers');

  act(() => phone.services.notifications.tapNotification(buildOfferAlert(offer)));

  expect(await screen.findByText('You declined this offer')).toBeVisible();
});
