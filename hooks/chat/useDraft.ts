import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getDraftKey } from '@/services/queries/messageQueries';
import type { UnsentMessage } from '@/utils/messageRows';

import { useLocalQueryData } from './useLocalQueryData';

interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Clears the draft once `sendMessage` has resolved. A rejection keeps it. */
  submitDraft: (sendMessage: (message: UnsentMessage) => Promise<void>) => Promise<void>;
}

/** Each edit gets a new client id, so repeating a send is idempotent and an edit is never ignored. */
export function useDraft(threadId: string): Draft {
  const queryClient = useQueryClient();
  const queryKey = getDraftKey(threadId);
  const draft = useLocalQueryData<UnsentMessage>(queryKey);

  function setText(body: string): void {
    queryClient.setQueryData<UnsentMessage>(queryKey, { clientId: randomUUID(), body });
  }

  return {
    text: draft?.body ?? '',
    setText,
    async submitDraft(sendMessage) {
      if (draft === undefined) {
        return;
      }
      await sendMessage({ clientId: draft.clientId, body: draft.body.trim() });
      // Text that was typed during the send stays in the composer.
      const currentText = queryClient.getQueryData<UnsentMessage>(queryKey)?.body ?? '';
      if (currentText.startsWith(draft.body)) {
        setText(currentText.slice(draft.body.length).trimStart());
      }
    },
  };
}

/** Returns the draft of a thread that has closed, so that its text can still be shown. */
export function useClosedThreadDraft(
  threadId: string,
  isClosed: boolean,
): UnsentMessage | undefined {
  return useLocalQueryData(getDraftKey(threadId), isClosed);
}
