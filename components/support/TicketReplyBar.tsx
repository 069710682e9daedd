import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MessageComposer } from '@/components/ui/MessageComposer';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useTicketReply } from '@/hooks/support/useTicketReply';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Ticket } from '@/types/models';

export function TicketReplyBar({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();
  const { text, setText, sendReply, isSending, errorMessage } = useTicketReply(ticket.id);

  if (ticket.state === 'closed') {
    const prefill = { category: ticket.category, jobId: ticket.jobId ?? undefined };
    return (
      <NoticeCard
        tone="neutral"
        icon="lock-closed"
        title="This ticket is closed"
        message="Open a new one if you still need help."
        action={{
          label: 'New ticket',
          variant: 'outline',
          onPress: () => navigation.navigate('NewTicket', prefill),
        }}
      />
    );
  }
  return (
    <>
      {ticket.state === 'resolved' && (
        <AppText variant="secondary" color="secondary" align="center">
          This ticket is resolved. A reply reopens it.
        </AppText>
      )}
      <MessageComposer
        label="Reply to support"
        text={text}
        onChangeText={setText}
        onSend={sendReply}
        isSending={isSending}
        errorMessage={errorMessage}
      />
    </>
  );
}
