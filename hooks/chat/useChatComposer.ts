import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useSession } from '@/hooks/useSession';
import { showErrorToast } from '@/stores/toastStore';
import type { UnsentMessage } from '@/utils/messageRows';

import { useDraft } from './useDraft';

const DOUBLE_TAP_WINDOW_MS = 2000;

interface ChatComposerState {
  text: string;
  setText: (text: string) => void;
  sendDraft: () => void;
  sendQuickReply: (body: string) => void;
}

export function useChatComposer(jobId: string): ChatComposerState {
  const { chatOutbox } = useSession();
  const { text, setText, submitDraft } = useDraft(jobId);
  const lastQuickReply = useRef({ body: '', sentAtMs: 0 });

  function enqueueMessage(message: UnsentMessage): Promise<void> {
    return chatOutbox.enqueue({ jobId, ...message });
  }

  return {
    text,
    setText,
    sendDraft: () => void submitDraft(enqueueMessage).catch(showErrorToast),
    sendQuickReply(body) {
      const previousReply = lastQuickReply.current;
      const isDoubleTap =
        previousReply.body === body && Date.now() - previousReply.sentAtMs < DOUBLE_TAP_WINDOW_MS;
      if (!isDoubleTap) {
        lastQuickReply.current = { body, sentAtMs: Date.now() };
        enqueueMessage({ clientId: randomUUID(), body }).catch(showErrorToast);
      }
    },
  };
}
