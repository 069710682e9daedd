import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';

import { getDraftKey } from '@/services/queries/messageQueries';
import type { UnsentMessage } from '@/utils/messageRows';

/** A write per keystroke would queue up in SQLite ahead of the message itself. */
const SAVE_DELAY_MS = 1000;
const EMPTY_DRAFT: UnsentMessage = { clientId: '', body: '' };

interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Clears the draft once `sendMessage` has resolved. A rejection keeps it. */
  submitDraft: (sendMessage: (message: UnsentMessage) => Promise<void>) => Promise<void>;
}

/** Each edit gets a new client id, so repeating a send is idempotent and an edit is never ignored. */
export function useDraft(threadId: string): Draft {
  const queryClient = useQueryClient();
  const savedDraft = queryClient.getQueryData<UnsentMessage>(getDraftKey(threadId)) ?? EMPTY_DRAFT;
  // A ref, because a send can finish after more typing or after the screen has closed.
  const draftRef = useRef(savedDraft);
  const isSendingRef = useRef(false);
  const [text, setRenderedText] = useState(savedDraft.body);

  const saveDraft = useCallback(() => {
    queryClient.setQueryData(getDraftKey(threadId), draftRef.current);
  }, [queryClient, threadId]);

  useEffect(() => {
    const timer = setTimeout(saveDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, saveDraft]);
  // Saves on unmount.
  useEffect(() => saveDraft, [saveDraft]);

  function setText(body: string): void {
    draftRef.current = { clientId: randomUUID(), body };
    setRenderedText(body);
  }

  return {
    text,
    setText,
    async submitDraft(sendMessage) {
      const { clientId, body } = draftRef.current;
      // A second tap can arrive during the send, or before the cleared composer has rendered.
      if (isSendingRef.current || body === '') {
        return;
      }
      isSendingRef.current = true;
      try {
        await sendMessage({ clientId, body: body.trim() });
      } finally {
        isSendingRef.current = false;
      }
      // Text that was typed during the send stays in the composer.
      if (draftRef.current.body.startsWith(body)) {
        setText(draftRef.current.body.slice(body.length).trimStart());
        saveDraft();
      }
    },
  };
}

/** Returns the draft of a thread that has closed, so that its text can still be shown. */
export function useClosedThreadDraft(
  threadId: string,
  isClosed: boolean,
): UnsentMessage | undefined {
  const { data } = useQuery<UnsentMessage>({ queryKey: getDraftKey(threadId), queryFn: skipToken });
  return isClosed ? data : undefined;
}
