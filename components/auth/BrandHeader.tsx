import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Logo } from '@/components/ui/Logo';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '@/constants/theme';

const MIN_EXPANDED_WINDOW_HEIGHT = 700;

/** Collapses to one row when the keyboard or a short screen leaves no room for the form. */
export function BrandHeader(): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const isCollapsed = isKeyboardVisible || height < MIN_EXPANDED_WINDOW_HEIGHT;

  return (
    <GradientHeader contentStyle={isCollapsed ? styles.collapsed : styles.expanded}>
      <Logo size={isCollapsed ? sizes.touchTarget : undefined} />
      <AppText
        variant={isCollapsed ? 'title' : 'display'}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        Fieldhop
      </AppText>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  expanded: { alignItems: 'center', paddingTop: 72, paddingBottom: 56 },
  collapsed: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
