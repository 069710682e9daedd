import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type TextColor } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import { formatDay, formatTime } from '@/utils/dateFormats';
import type { MessageRow } from '@/utils/messageRows';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface MessageBubbleProps {
  row: MessageRow;
  /** Names the other party for screen readers. */
  peerName: string;
}

function getCaption(row: MessageRow): { text: string; color: TextColor; icon?: IconName } {
  switch (row.status) {
    case 'pending':
      return { text: 'Waiting to send', color: 'headerSubtitle', icon: 'time-outline' };
    case 'refused':
      return { text: 'Not sent', color: 'danger', icon: 'alert-circle' };
    case 'sent':
      return row.isOwn
        ? { text: formatTime(row.createdAt), color: 'headerSubtitle', icon: 'checkmark' }
        : { text: formatTime(row.createdAt), color: 'secondary' };
  }
}

export function MessageBubble({ row, peerName }: MessageBubbleProps): ReactElement {
  const caption = getCaption(row);

  return (
    <View style={styles.row}>
      {row.status === 'sent' && row.isFirstOfDay && (
        <AppText role="heading" variant="caption" color="secondary" align="center">
          {formatDay(row.createdAt)}
        </AppText>
      )}
      <View
        accessible
        aria-label={`${row.isOwn ? 'You' : peerName}: ${row.body}, ${caption.text}`}
        style={[styles.bubble, row.isOwn ? [styles.own, styles[row.status]] : styles.received]}
      >
        <AppText selectable>{row.body}</AppText>
        <View style={styles.caption}>
          <AppText variant="caption" color={caption.color}>
            {caption.text}
          </AppText>
          {caption.icon && <Icon name={caption.icon} size={14} color={caption.color} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.xs },
  sent: { borderColor: colors.ownMessage, backgroundColor: colors.ownMessage },
  pending: {
    borderStyle: 'dashed',
    borderColor: tones.primary.fill,
    backgroundColor: tones.primary.tint,
  },
  refused: {
    borderStyle: 'dashed',
    borderColor: tones.danger.text,
    backgroundColor: tones.danger.tint,
  },
  caption: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
});
