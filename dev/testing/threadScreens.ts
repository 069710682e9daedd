import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import type { ApiSchemas, Message } from '@/types/models';

import { buildMessage } from '../fakes/server/records';
import { launchTestApp, pressControl, type TestPhone } from './testPhone';

export async function navigateToChat(jobId: string): Promise<void> {
  await screen.findByRole('tab', { name: 'Home' });
  act(() => navigationRef.navigate('Chat', { jobId }));
}

/** `messages` are newest first. */
export async function launchOnChat(
  job: ApiSchemas['Job'],
  messages: Partial<Message>[] = [],
): Promise<TestPhone> {
  const phone = await launchTestApp({
    jobs: [job],
    messages: messages.map((message) => buildMessage({ ...message, jobId: job.id })),
  });
  await navigateToChat(job.id);
  await screen.findByRole('heading', { name: job.customerFirstName });
  await phone.waitUntilSynchronized();
  return phone;
}

export function publishCustomerMessage(
  { server }: TestPhone,
  job: ApiSchemas['Job'],
  body: string,
): void {
  const message = buildMessage({ jobId: job.id, body });
  server.state.messages.unshift(message);
  job.unreadMessageCount += 1;
  server.io.emit('chat:message', message);
}

export async function sendText(composerLabel: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(composerLabel), text);
  await pressControl('button', 'Send');
}
