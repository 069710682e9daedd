import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** Colors the border, and also the background when `isTinted` is set. */
  tone?: Tone;
  isTinted?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tone,
  isTinted = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    tone && { borderColor: tones[tone].fill },
    tone && isTinted && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint },
    style,
  ];

  if (onPress) return <PressableScale {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
