import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { MessageList } from '@/components/ui/MessageList';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useClosedThreadDraft } from '@/hooks/chat/useDraft';
import type { TicketDetail } from '@/types/models';
import { buildMessageRows } from '@/utils/messageRows';

import { LinkedJobRow } from './LinkedJobRow';
import { PhotoGallery } from './PhotoGallery';
import { TicketSummary } from './TicketSummary';

interface TicketThreadProps {
  ticket: TicketDetail;
  onRefresh: () => Promise<unknown>;
}

export function TicketThread({ ticket, onRefresh }: TicketThreadProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const isClosed = ticket.state === 'closed';
  const closedDraft = useClosedThreadDraft(ticket.id, isClosed);
  const rows = useMemo(
    () => buildMessageRows({ sent: ticket.messages, refused: closedDraft && [closedDraft] }),
    [ticket.messages, closedDraft],
  );

  return (
    <MessageList
      rows={rows}
      peerName="Support"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.details}>
          <Card>
            <TicketSummary ticket={ticket} />
            <AppText selectable>{ticket.description}</AppText>
            {ticket.photoUrls.length > 0 && <PhotoGallery paths={ticket.photoUrls} />}
          </Card>
          {ticket.jobId !== null && (
            <ListGroup>
              <LinkedJobRow jobId={ticket.jobId} />
            </ListGroup>
          )}
        </View>
      }
      ListEmptyComponent={
        <AppText variant="secondary" color="secondary" align="center">
          {isClosed ? 'No replies' : 'No replies yet. Support will answer here.'}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingBottom: spacing.md },
});
