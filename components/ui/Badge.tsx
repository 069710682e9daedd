import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FIXED_SHAPE_FONT_SCALE,
  fontFamilies,
  radii,
  spacing,
  tones,
  type Tone,
} from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.badge,
  },
  label: { fontFamily: fontFamilies.semiBold },
});
