import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildJob,
  buildMessage,
  buildOffer,
  buildTicket,
  getTimestamp,
} from '@/dev/fakes/server/records';
import {
  createOnlinePhone,
  getShownAlertIds,
  launchAndSynchronize,
  launchOnlineApp,
  publishOffer,
} from '@/dev/testing/onlinePhone';
import { pressControl, type TestPhone } from '@/dev/testing/testPhone';
import { buildOfferAlert } from '@/services/alerts/alertPayloads';
import type { AlertPayload } from '@/types/alerts';

import { navigationRef } from './navigationRef';

function tapAlert({ services }: TestPhone, type: AlertPayload['type'], targetId: string) {
  act(() =>
    services.notifications.tapNotification({ id: type, type, title: '', body: '', targetId }),
  );
}

it('opens an offer from its toast on another tab', async () => {
  const phone = await launchOnlineApp();
  await pressControl('tab', 'Profile');
  publishOffer(phone);

  await pressControl('button', /New job: Electrical/);

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
});

it('opens the offer whose alert launched the app, on the first launch only', async () => {
  const offer = buildOffer();
  const phone = await createOnlinePhone({ offers: [offer] });
  phone.services.notifications.setLaunchTap(buildOfferAlert(offer));
  await phone.launchApp();
  await screen.findByRole('button', { name: 'Accept' });

  await launchAndSynchronize(phone);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

it.each([
  ['chat_message', { name: 'Chat', params: { jobId: 'record-1' } }],
  ['extension_decision', { name: 'ExtendTime', params: { jobId: 'record-1' } }],
  ['paid_time_ending', { name: 'ExtendTime', params: { jobId: 'record-1' } }],
  ['ticket_reply', { name: 'Ticket', params: { ticketId: 'record-1' } }],
  ['job_cancelled', { name: 'Job' }],
] as const)('routes a tap on a %s alert to %j', async (type, expectedRoute) => {
  const phone = await launchOnlineApp({
    jobs: [buildJob({ id: 'record-1', state: 'in_progress', startedAt: getTimestamp() })],
    tickets: [buildTicket({ id: 'record-1' })],
  });

  tapAlert(phone, type, 'record-1');

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
});

it('shows no toast for a message in the open chat', async () => {
  const job = buildJob();
  const phone = await launchOnlineApp({ jobs: [job] });
  tapAlert(phone, 'chat_message', job.id);

  phone.server.io.emit('chat:message', buildMessage({ jobId: job.id }));

  await waitFor(() => expect(getShownAlertIds(phone)).toHaveLength(1));
  expect(screen.queryByText('New message')).not.toBeOnTheScreen();
});
