import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

interface GradientHeaderProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function GradientHeader({ children, contentStyle }: GradientHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top + spacing.xs, spacing.lg);

  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop }]}
    >
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <View style={[styles.content, contentStyle]}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: 140, backgroundColor: colors.headerCircle },
  outerCircle: { top: -120, right: -120, width: 280, height: 280 },
  innerCircle: { top: -80, right: -80, width: 200, height: 200 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
