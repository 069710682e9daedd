import { waitFor } from '@testing-library/react-native';

import {
  buildAgentReply,
  buildJob,
  buildMessage,
  buildOffer,
  buildTicket,
  buildWorker,
  getTimestamp,
  STREET,
} from '@/dev/fakes/server/records';
import { getShownAlertIds, launchOnlineSession, publishOffer } from '@/dev/testing/onlinePhone';
import type { TestPhone } from '@/dev/testing/testPhone';
import { playOfferHaptic } from '@/services/haptics';
import { useToastStore } from '@/stores/toastStore';
import type { ApiSchemas, Extension } from '@/types/models';

import { buildOfferAlert } from './alertPayloads';

jest.mock('@/services/haptics');

type JobFields = Partial<ApiSchemas['Job']>;

/** Events arrive in order, so the arrival of a marker event means that the earlier ones are handled. */
async function getSettledAlertIds(phone: TestPhone) {
  const { socket, alertPresenter } = phone.getSession();
  await new Promise((resolve) => {
    socket.once('extension:update', resolve);
    phone.server.io.emit('extension:update', buildExtension('pending'));
  });
  await alertPresenter.waitUntilIdle();
  return getShownAlertIds(phone);
}

function buildExtension(state: Extension['state']): Extension {
  const createdAt = getTimestamp();
  return {
    id: 'extension-1',
    jobId: 'job-1',
    minutes: 30,
    charge: 1000,
    state,
    createdAt,
    expiresAt: createdAt,
  };
}

describe('an offer', () => {
  it('raises one alert when it arrives by socket, push and background fetch', async () => {
    const phone = await launchOnlineSession();

    const offer = publishOffer(phone);
    phone.services.pushGateway.deliverMessage(buildOfferAlert(offer));
    await phone.services.backgroundTasks.runPeriodicTask();

    expect(await getSettledAlertIds(phone)).toEqual([`offer:${offer.id}`]);
  });

  it('raises an alert from a push alone', async () => {
    const phone = await launchOnlineSession();
    const alert = buildOfferAlert(buildOffer());

    phone.services.pushGateway.deliverMessage(alert);

    expect(await getSettledAlertIds(phone)).toEqual([alert.id]);
  });

  it('does not alert again after a relaunch', async () => {
    const phone = await launchOnlineSession({ offers: [buildOffer()] });
    await phone.services.backgroundTasks.runPeriodicTask();

    await phone.launchHeadless();
    await phone.services.backgroundTasks.runPeriodicTask();

    expect(getShownAlertIds(phone)).toHaveLength(1);
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ] as const)('with the app %s, gives %d toasts and haptics', async (appState, expectedCount) => {
    const phone = await launchOnlineSession();
    jest.mocked(playOfferHaptic).mockClear();
    phone.setAppState(appState);

    publishOffer(phone);

    expect(await getSettledAlertIds(phone)).toHaveLength(1);
    expect(useToastStore.getState().toasts).toHaveLength(expectedCount);
    expect(playOfferHaptic).toHaveBeenCalledTimes(expectedCount);
  });

  it('raises no alert when the worker has switched alerts off', async () => {
    const phone = await launchOnlineSession({
      worker: buildWorker({ status: 'online', isAlertingEnabled: false }),
    });

    publishOffer(phone);

    expect(await getSettledAlertIds(phone)).toEqual([]);
  });

  it('loses its notification and its toast when it is taken', async () => {
    const phone = await launchOnlineSession();
    const { jobId } = publishOffer(phone);
    await waitFor(() => expect(getShownAlertIds(phone)).toHaveLength(1));

    phone.server.io.emit('offer:taken', { jobId });

    expect(await getSettledAlertIds(phone)).toEqual([]);
    expect(useToastStore.getState().toasts).toEqual([]);
  });

  it('loses its notification when it expired while the app was not running', async () => {
    const phone = await launchOnlineSession();
    const offer = publishOffer(phone);
    await waitFor(() => expect(getShownAlertIds(phone)).toHaveLength(1));
    offer.response = 'expired';

    await phone.launchHeadless();
    await phone.services.backgroundTasks.runPeriodicTask();

    expect(getShownAlertIds(phone)).toEqual([]);
  });
});

describe('a job update', () => {
  const serverTime = getTimestamp();
  const runningJob = { state: 'in_progress' as const, extensions: [buildExtension('pending')] };
  const cases: [string, JobFields, JobFields, string[]][] = [
    [
      'a cancellation by the customer',
      {},
      { state: 'cancelled', cancelledBy: 'customer' },
      ['job_cancelled:job-1'],
    ],
    ["the worker's own cancellation", {}, { state: 'cancelled', cancelledBy: 'worker' }, []],
    [
      'an approved extension',
      runningJob,
      { extensions: [buildExtension('approved')] },
      ['extension_decision:extension-1'],
    ],
    [
      'a completion that rejects an extension',
      runningJob,
      { state: 'completed', extensions: [buildExtension('rejected')] },
      [],
    ],
    [
      'an unlock',
      { lockedAt: serverTime },
      { lockedAt: null },
      [`job_updated:job-1:${serverTime}`],
    ],
    [
      'a completion by the back office',
      runningJob,
      { state: 'completed', backOfficeReason: 'Code lost' },
      [`job_updated:job-1:${serverTime}`],
    ],
  ];

  describe.each(cases)('for %s', (_name, jobFields, changes, expectedIds) => {
    async function publishChanges() {
      const job = buildJob({ id: 'job-1', startedAt: getTimestamp(), ...jobFields });
      const phone = await launchOnlineSession({ jobs: [job] });
      phone.server.publishJob(job, { serverTime, ...changes });
      return phone;
    }

    it("matches the backend's pushes", async () => {
      const phone = await publishChanges();

      expect(await getSettledAlertIds(phone)).toEqual(expectedIds);
    });

    it('puts no street in a notification', async () => {
      const phone = await publishChanges();
      await getSettledAlertIds(phone);

      expect(JSON.stringify(phone.services.notifications.getShown())).not.toContain(STREET);
    });
  });

  it('shows a cancellation without sound when the worker has switched alerts off', async () => {
    const job = buildJob();
    const worker = buildWorker({ status: 'busy', isAlertingEnabled: false });
    const phone = await launchOnlineSession({ jobs: [job], worker });

    phone.server.publishJob(job, { state: 'cancelled', cancelledBy: 'customer' });

    expect(await getSettledAlertIds(phone)).toEqual([]);
    expect(useToastStore.getState().toasts).toMatchObject([{ title: 'Job cancelled' }]);
  });

  it('alerts for a cancellation that only a background fetch finds', async () => {
    const job = buildJob();
    const phone = await launchOnlineSession({ jobs: [job] });
    Object.assign(job, { state: 'cancelled', cancelledBy: 'customer', version: 2 });

    await phone.services.backgroundTasks.runPeriodicTask();

    expect(getShownAlertIds(phone)).toEqual([`job_cancelled:${job.id}`]);
  });
});

it("alerts for the customer's chat message and not for the worker's own", async () => {
  const phone = await launchOnlineSession();

  phone.server.io.emit('chat:message', buildMessage({ id: 'message-1', author: 'customer' }));
  phone.server.io.emit('chat:message', buildMessage({ id: 'message-2', author: 'worker' }));

  expect(await getSettledAlertIds(phone)).toEqual(['chat_message:message-1']);
});

it('alerts for a chat message that was sent while the socket was down', async () => {
  const job = buildJob();
  const phone = await launchOnlineSession({ jobs: [job] });
  phone.setSignal(false);
  phone.server.state.messages.push(buildMessage({ id: 'message-1', jobId: job.id }));
  job.unreadMessageCount = 1;

  phone.setSignal(true);

  await waitFor(() => expect(getShownAlertIds(phone)).toEqual(['chat_message:message-1']));
});

it('alerts for a missed chat message before the background task ends', async () => {
  const job = buildJob();
  const phone = await launchOnlineSession({ jobs: [job] });
  phone.server.state.messages.push(buildMessage({ id: 'message-1', jobId: job.id }));
  job.unreadMessageCount = 1;

  await phone.services.backgroundTasks.runPeriodicTask();

  expect(getShownAlertIds(phone)).toEqual(['chat_message:message-1']);
});

it("alerts for an agent's reply to a ticket", async () => {
  const ticket = buildTicket();
  ticket.messages.push(buildAgentReply(ticket.id, { id: 'reply-1' }));
  const phone = await launchOnlineSession({ tickets: [ticket] });

  phone.server.io.emit('ticket:update', { ticketId: ticket.id });

  await waitFor(() => expect(getShownAlertIds(phone)).toEqual(['ticket_reply:reply-1']));
});

it('retries a failed push registration when the socket connects', async () => {
  const phone = await launchOnlineSession();
  const registerSpy = jest
    .spyOn(phone.services.pushGateway, 'register')
    .mockRejectedValueOnce(new Error('Network request failed'));

  await phone.launchHeadless();

  await waitFor(() => expect(registerSpy).toHaveBeenCalledTimes(2));
});
