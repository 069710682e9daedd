import { useMutation } from '@tanstack/react-query';

import { useDraft } from '@/hooks/chat/useDraft';
import { useSession } from '@/hooks/useSession';
import { hasErrorCode } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic } from '@/services/haptics';
import { refreshTickets, sendTicketReply } from '@/services/queries/ticketQueries';

interface TicketReply {
  text: string;
  setText: (text: string) => void;
  sendReply: () => void;
  isSending: boolean;
  errorMessage: string | null;
}

export function useTicketReply(ticketId: string): TicketReply {
  const session = useSession();
  const { text, setText, submitDraft } = useDraft(ticketId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => submitDraft((reply) => sendTicketReply(session, ticketId, reply)),
    onError(sendError) {
      playErrorHaptic();
      if (hasErrorCode(sendError, 'ticket_closed')) {
        void refreshTickets(session.queryClient);
      }
    },
  });

  return {
    text,
    setText,
    sendReply: mutate,
    isSending: isPending,
    errorMessage: error && getErrorMessage(error, 'send a reply'),
  };
}
