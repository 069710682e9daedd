import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, FIXED_SHAPE_FONT_SCALE, radii, spacing } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface PhotoActionTileProps {
  icon: IconName;
  label: string;
  'aria-label'?: string;
  disabled: boolean;
  onPress: () => void;
}

export function PhotoActionTile({
  icon,
  label,
  'aria-label': accessibleName = label,
  disabled,
  onPress,
}: PhotoActionTileProps): ReactElement {
  const color = disabled ? 'secondary' : 'primary';

  return (
    <PressableScale
      aria-label={accessibleName}
      disabled={disabled}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
});
