import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing, tones } from '@/constants/theme';

interface DevButtonProps {
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A compact button for a mouse pointer. */
export function DevButton({ label, isHighlighted, onPress }: DevButtonProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      <AppText variant="caption" color={isHighlighted ? 'onAccent' : 'default'}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  highlighted: { backgroundColor: tones.primary.fill },
});
