import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  radii,
  sizes,
  spacing,
  textColors,
  tones,
  type TextColor,
} from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const CONTENT_COLORS = {
  primary: 'onAccent',
  outline: 'default',
  warning: 'onAccent',
  tinted: 'warning',
  danger: 'danger',
  text: 'primary',
  dangerText: 'danger',
} as const satisfies Record<string, TextColor>;

interface ButtonProps {
  label: string;
  /** If it returns a promise, taps are ignored until the promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  // A ref, because a second tap can arrive before the render that sets isLoading.
  const isPressPendingRef = useRef(false);
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  const contentColor = disabled ? 'label' : CONTENT_COLORS[variant];

  async function handlePress(): Promise<void> {
    if (isPressPendingRef.current) return;
    isPressPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPressPendingRef.current = false;
    }
  }

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        (isCompact || isTextOnly) && styles.compact,
        styles[isTextOnly ? 'text' : variant],
        disabled && !isTextOnly && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={textColors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isCompact || isTextOnly ? 'label' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  primary: { backgroundColor: tones.primary.fill },
  outline: { borderColor: colors.controlOutline },
  warning: { backgroundColor: tones.warning.fill },
  tinted: { backgroundColor: tones.warning.tint, borderColor: tones.warning.fill },
  danger: { backgroundColor: tones.danger.tint, borderColor: tones.danger.fill },
  text: { gap: spacing.xs, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  label: { flexShrink: 1 },
});
