import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  disabled = false,
  style,
}: ChipProps): ReactElement {
  const displayedIcon = isSelected ? 'checkmark' : icon;
  const unselectedColor = disabled ? 'secondary' : 'label';
  const contentColor = isSelected ? 'primary' : unselectedColor;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {displayedIcon && <Icon name={displayedIcon} size={16} color={contentColor} />}
      <AppText variant="chip" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: tones.primary.fill,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
});
