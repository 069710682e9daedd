import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.badge,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
