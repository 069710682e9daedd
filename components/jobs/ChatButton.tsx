import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';

interface ChatButtonProps {
  job: Job;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ job, style }: ChatButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const hasUnreadMessages = job.unreadMessageCount > 0;

  return (
    <View style={style}>
      <Button
        label="Chat"
        aria-label={hasUnreadMessages ? `Chat, ${job.unreadMessageCount} new` : 'Chat'}
        icon="chatbubble-outline"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('Chat', { jobId: job.id })}
      />
      {hasUnreadMessages && (
        <View aria-hidden style={styles.badgeLayer}>
          <CountBadge value={job.unreadMessageCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badgeLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
