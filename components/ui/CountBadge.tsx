import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_FONT_SCALE, radii, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  value: number | string;
}

/** Overlays the top right corner of its parent, whose accessible name must include `value`. */
export function CountBadge({ value }: CountBadgeProps): ReactElement {
  const isOverflowing = typeof value === 'number' && value > MAX_DISPLAYED_COUNT;

  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="onAccent" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {isOverflowing ? `${MAX_DISPLAYED_COUNT}+` : value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: tones.warning.fill,
  },
});
