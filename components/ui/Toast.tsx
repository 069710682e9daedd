import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { Card } from './Card';
import { SummaryRow } from './SummaryRow';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Toast({ tone, icon, title, message, onPress }: ToastProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View role="alert" accessible={!onPress}>
      <Card tone={tone} onPress={onPress} style={styles.toast}>
        <SummaryRow icon={icon} tone={tone} title={title} subtitle={message} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { padding: spacing.md, boxShadow: `0 8px 24px ${colors.backdrop}` },
});
