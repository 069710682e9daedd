import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, FIXED_SHAPE_FONT_SCALE, motion, sizes, tones } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';

import { AppText } from './AppText';

const WARNING_THRESHOLD_SECONDS = 20;
// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 500;
const STROKE_WIDTH = 4;
const CENTER = sizes.countdownRing / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  /** Epoch milliseconds on the device clock. */
  deadlineMs: number;
  totalMs: number;
}

export function CountdownRing({ deadlineMs, totalMs }: CountdownRingProps): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const remainingMs = Math.min(Math.max(deadlineMs - nowMs, 0), totalMs);
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const isExpiring = remainingSeconds <= WARNING_THRESHOLD_SECONDS;

  const targetOffset = CIRCUMFERENCE * (1 - remainingSeconds / Math.ceil(totalMs / 1000));
  const dashOffset = useSharedValue(targetOffset);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(targetOffset, { duration: motion.durationMs }));
  }, [dashOffset, targetOffset]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSeconds} ${remainingSeconds === 1 ? 'second' : 'seconds'} left`}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={sizes.countdownRing} height={sizes.countdownRing}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={isExpiring ? tones.warning.fill : tones.primary.fill}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant="label"
        color={isExpiring ? 'warning' : 'default'}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {remainingSeconds} s
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.countdownRing,
    height: sizes.countdownRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
