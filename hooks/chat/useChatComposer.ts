import { randomUUID } from 'expo-crypto';

import { useSession } from '@/hooks/useSession';
import { showErrorToast } from '@/stores/toastStore';
import type { UnsentMessage } from '@/utils/messageRows';

import { useDraft } from './useDraft';

interface ChatComposerState {
  text: string;
  setText: (text: string) => void;
  sendDraft: () => void;
  sendQuickReply: (body: string) => void;
}

export function useChatComposer(jobId: string): ChatComposerState {
  const { chatOutbox } = useSession();
  const { text, setText, submitDraft } = useDraft(jobId);

  function enqueueMessage(message: UnsentMessage): Promise<void> {
    return chatOutbox.enqueue({ jobId, ...message });
  }

  return {
    text,
    setText,
    sendDraft: () => void submitDraft(enqueueMessage).catch(showErrorToast),
    sendQuickReply(body) {
      const { entries } = chatOutbox.store.getState();
      const isAlreadyQueued = entries.some((entry) => entry.jobId === jobId && entry.body === body);
      if (!isAlreadyQueued) {
        enqueueMessage({ clientId: randomUUID(), body }).catch(showErrorToast);
      }
    },
  };
}
