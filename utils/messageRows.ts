import { isSameDay } from 'date-fns/isSameDay';

import type { Message, TicketMessage } from '@/types/models';

export const MAX_MESSAGE_LENGTH = 2000;

export type UnsentMessage = Pick<Message, 'clientId' | 'body'>;

type SentMessage = Message | TicketMessage;

export type MessageRow = { key: string; body: string; isOwn: boolean } & (
  { status: 'sent'; createdAt: string; isFirstOfDay: boolean } | { status: 'pending' | 'refused' }
);

interface ThreadMessages {
  sent: SentMessage[];
  refused?: UnsentMessage[];
  pending?: UnsentMessage[];
  hasOlderMessages?: boolean;
}

function buildSentRows(messages: SentMessage[], hasOlderMessages: boolean): MessageRow[] {
  return [...messages]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(({ author, clientId, body, createdAt }, index, sortedMessages) => {
      const previousMessage = sortedMessages[index - 1];
      return {
        // A client id is unique per author only.
        key: `${author}:${clientId}`,
        body,
        isOwn: author === 'worker',
        status: 'sent',
        createdAt,
        isFirstOfDay: previousMessage
          ? !isSameDay(previousMessage.createdAt, createdAt)
          : !hasOlderMessages,
      };
    });
}

function buildUnsentRows(messages: UnsentMessage[], status: 'pending' | 'refused'): MessageRow[] {
  return messages
    .filter(({ body }) => body.trim() !== '')
    .map(({ clientId, body }) => ({ key: `worker:${clientId}`, body, isOwn: true, status }));
}

/** Returns one row per client id, oldest first, with the unsent messages last. */
export function buildMessageRows(thread: ThreadMessages): MessageRow[] {
  const { sent, refused = [], pending = [], hasOlderMessages = false } = thread;
  const rowByKey = new Map<string, MessageRow>();
  for (const row of [
    ...buildSentRows(sent, hasOlderMessages),
    ...buildUnsentRows(refused, 'refused'),
    ...buildUnsentRows(pending, 'pending'),
  ]) {
    if (!rowByKey.has(row.key)) {
      rowByKey.set(row.key, row);
    }
  }
  return [...rowByKey.values()];
}
