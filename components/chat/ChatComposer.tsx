import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { MessageComposer } from '@/components/ui/MessageComposer';
import { spacing } from '@/constants/theme';
import { useChatComposer } from '@/hooks/chat/useChatComposer';
import type { Job } from '@/types/models';

function getQuickReplies({ state }: Job): string[] {
  switch (state) {
    case 'in_progress':
      return ['Almost done', 'I need more time', 'All done'];
    case 'completed':
      return ['Thank you!', 'Glad I could help'];
    default:
      return ['On my way', 'I’m here', 'Running late'];
  }
}

export function ChatComposer({ job }: { job: Job }): ReactElement {
  const { text, setText, sendDraft, sendQuickReply } = useChatComposer(job.id);

  return (
    <>
      {/* Hidden while typing, which leaves a small phone room for the thread and the keyboard. */}
      {text === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.quickReplies}
          contentContainerStyle={styles.quickReplyContent}
        >
          {getQuickReplies(job).map((reply) => (
            <Chip key={reply} label={reply} onPress={() => sendQuickReply(reply)} />
          ))}
        </ScrollView>
      )}
      <MessageComposer label="Message" text={text} onChangeText={setText} onSend={sendDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: { marginHorizontal: -spacing.gutter },
  quickReplyContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
