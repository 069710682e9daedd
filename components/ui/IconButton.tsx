import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, textColors, tones } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'header' | 'surface' | 'inset' | 'primary';
  badgeCount?: number;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isLoading = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const contentColor = variant === 'primary' ? 'onAccent' : 'default';

  return (
    <PressableScale
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, styles[variant], disabled && styles.disabled]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={textColors[contentColor]} />
        ) : (
          <Icon name={icon} size={22} color={contentColor} />
        )}
      </View>
      {badgeCount > 0 && <CountBadge value={badgeCount} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  header: { backgroundColor: colors.headerControl },
  surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  inset: { backgroundColor: colors.page },
  primary: { backgroundColor: tones.primary.fill },
  disabled: { opacity: 0.4 },
});
