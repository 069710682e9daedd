import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { buildJob, buildMessage, getTimestamp } from '@/dev/fakes/server/records';
import { delayNextReply } from '@/dev/testing/replyInterception';
import { launchTestApp, pressControl, type TestPhone } from '@/dev/testing/testPhone';
import {
  launchOnChat,
  navigateToChat,
  publishCustomerMessage,
  sendText,
} from '@/dev/testing/threadScreens';

async function relaunchOnChat(phone: TestPhone, jobId: string) {
  await phone.launchApp();
  await navigateToChat(jobId);
}

function waitForEmptyOutbox(phone: TestPhone) {
  return waitFor(() => expect(phone.getSession().chatOutbox.store.getState().entries).toEqual([]));
}

describe('sending', () => {
  it('sends the trimmed text', async () => {
    const { server } = await launchOnChat(buildJob());

    await sendText('Message', '  Just parked\n');

    await waitFor(() => expect(server.state.messages).toMatchObject([{ body: 'Just parked' }]));
  });

  it('clears the composer after a send', async () => {
    await launchOnChat(buildJob());

    await sendText('Message', 'Just parked');

    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  });

  it('sends a quick reply with one tap', async () => {
    const { server } = await launchOnChat(buildJob());

    await pressControl('button', 'On my way');

    await waitFor(() => expect(server.state.messages).toMatchObject([{ body: 'On my way' }]));
  });

  it('ignores a second tap on a quick reply that is already acknowledged', async () => {
    const phone = await launchOnChat(buildJob());
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const enqueue = jest.spyOn(phone.getSession().chatOutbox, 'enqueue').mockResolvedValue();

    await pressControl('button', 'On my way');
    await pressControl('button', 'On my way');
    dateSpy.mockRestore();

    expect(enqueue).toHaveBeenCalledTimes(1);
  });

  it('queues one message for a double tap on Send', async () => {
    const phone = await launchOnChat(buildJob());
    const { chatOutbox } = phone.getSession();
    const enqueue = jest.spyOn(chatOutbox, 'enqueue').mockReturnValue(new Promise(jest.fn()));

    await sendText('Message', 'Just parked');
    await pressControl('button', 'Send');

    expect(enqueue).toHaveBeenCalledTimes(1);
  });

  it('shows one bubble for a client id that is sent four times', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    const message = buildMessage({ jobId: job.id, body: 'Just parked' });

    for (let sendCount = 0; sendCount < 4; sendCount += 1) {
      await act(() => phone.getSession().chatOutbox.enqueue(message));
    }
    await waitForEmptyOutbox(phone);

    expect(await screen.findAllByText('Just parked')).toHaveLength(1);
  });

  it('sends 2000 emoji, counting code points', async () => {
    const { server } = await launchOnChat(buildJob());

    await sendText('Message', '🔧'.repeat(2000));

    await waitFor(() => expect(server.state.messages).toHaveLength(1));
  });

  it('explains why 2001 characters cannot be sent', async () => {
    await launchOnChat(buildJob());

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

    expect(screen.getByText('Too long to send. Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the text of a refused message after a restart', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    for (const socket of phone.server.io.sockets.sockets.values()) {
      socket.removeAllListeners('chat:send');
      socket.on('chat:send', (_message, acknowledge) =>
        acknowledge({ error: { code: 'chat_closed' } }),
      );
    }

    await sendText('Message', 'I left my drill');
    await screen.findByText('Not sent');
    await waitForEmptyOutbox(phone);
    await relaunchOnChat(phone, job.id);

    expect(await screen.findByLabelText('You: I left my drill, Not sent')).toBeOnTheScreen();
  });

  it('keeps a draft after leaving the screen', async () => {
    const job = buildJob();
    await launchOnChat(job);
    fireEvent.changeText(screen.getByLabelText('Message'), 'Is the gate');

    await pressControl('button', 'Back');
    await navigateToChat(job.id);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Is the gate');
  });
});

describe('without a connection', () => {
  it('shows a pending message after a restart', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    phone.setSignal(false);
    await sendText('Message', 'Just parked');
    await screen.findByText('Waiting to send');

    await relaunchOnChat(phone, job.id);

    expect(await screen.findByLabelText('You: Just parked, Waiting to send')).toBeOnTheScreen();
  });

  it('sends pending messages in order on reconnect', async () => {
    const phone = await launchOnChat(buildJob());
    phone.setSignal(false);
    for (const body of ['First', 'Second']) {
      await sendText('Message', body);
      await screen.findByText(body);
    }

    phone.setSignal(true);

    await waitFor(() =>
      expect(phone.server.state.messages).toMatchObject([{ body: 'Second' }, { body: 'First' }]),
    );
  });

  it('fetches a missed message on reconnect', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    phone.setSignal(false);
    publishCustomerMessage(phone, job, 'Use the side door');

    phone.setSignal(true);

    expect(await screen.findByText('Use the side door')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('offers a retry when a received message is shown without its thread', async () => {
    const job = buildJob();
    const route = `GET /api/jobs/${job.id}/messages`;
    const phone = await launchTestApp({ jobs: [job] });
    phone.server.overrideRoute(route, { status: 503, code: 'service_unavailable' });
    publishCustomerMessage(phone, job, 'Use the side door');

    await navigateToChat(job.id);

    expect(await screen.findByRole('button', { name: /Couldn’t load all/ })).toBeOnTheScreen();
  });

  it('keeps a message that arrives during the first load', async () => {
    const job = buildJob();
    const phone = await launchTestApp({
      jobs: [job],
      messages: [buildMessage({ jobId: job.id, body: 'Earlier' })],
    });
    const delayedReply = delayNextReply(`GET /api/jobs/${job.id}/messages`);
    await navigateToChat(job.id);
    const deliverReply = await act(() => delayedReply);

    publishCustomerMessage(phone, job, 'Later');
    await screen.findByText('Later');
    deliverReply();
    await screen.findByText('Earlier');

    expect(screen.getByText('Later')).toBeOnTheScreen();
  });

  it('keeps a message that arrives during a refetch', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    phone.server.state.messages.unshift(buildMessage({ jobId: job.id, body: 'Earlier' }));
    const delayedReply = delayNextReply(`GET /api/jobs/${job.id}/messages`);
    phone.setAppState('active');
    const deliverReply = await act(() => delayedReply);

    publishCustomerMessage(phone, job, 'Later');
    await screen.findByText('Later');
    deliverReply();
    await screen.findByText('Earlier');

    expect(screen.getByText('Later')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  it('marks a message as read when it arrives on the open thread', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);

    publishCustomerMessage(phone, job, 'Use the side door');

    await waitFor(() => expect(job.unreadMessageCount).toBe(0));
  });

  it('leaves a message unread while the app is in the background', async () => {
    const job = buildJob();
    const phone = await launchOnChat(job);
    phone.setAppState('background');

    publishCustomerMessage(phone, job, 'Use the side door');
    await screen.findByLabelText('Job, 1 new', { includeHiddenElements: true });
    await waitFor(() => expect(phone.getSession().queryClient.isMutating()).toBe(0));

    expect(job.unreadMessageCount).toBe(1);
  });
});

describe('closed threads', () => {
  it('says that a cancellation closed the chat', async () => {
    await launchOnChat(buildJob({ state: 'cancelled', isChatOpen: false }));

    expect(screen.getByText('The job was cancelled.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('links to a new ticket about the job', async () => {
    await launchOnChat(buildJob({ state: 'cancelled', isChatOpen: false }));

    await pressControl('button', 'Contact support');

    expect(await screen.findByText('Electrical · Lawnton · Today')).toBeOnTheScreen();
  });

  it('shows the draft as not sent when the chat closes', async () => {
    const job = buildJob();
    const { server } = await launchOnChat(job);
    fireEvent.changeText(screen.getByLabelText('Message'), 'Is the gate');

    server.publishJob(job, { state: 'cancelled', isChatOpen: false });

    expect(await screen.findByLabelText('You: Is the gate, Not sent')).toBeOnTheScreen();
  });

  it('closes once server time reaches chatClosesAt, on a slow device clock', async () => {
    const serverTime = getTimestamp(millisecondsInHour);

    await launchOnChat(buildJob({ state: 'completed', serverTime, chatClosesAt: serverTime }));

    expect(screen.getByText('Chats close 24 hours after the job is completed.')).toBeOnTheScreen();
  });

  it('stays open before chatClosesAt, on a fast device clock', async () => {
    const serverTime = getTimestamp(-2 * millisecondsInHour);
    const chatClosesAt = getTimestamp(-millisecondsInHour);

    await launchOnChat(buildJob({ state: 'completed', serverTime, chatClosesAt }));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});
