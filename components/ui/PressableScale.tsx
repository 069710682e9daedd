import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/constants/theme';

const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  function showFeedback(isPressed: boolean): void {
    opacity.set(isPressed ? PRESSED_OPACITY : 1);
    scale.set(withTiming(isPressed ? pressedScale : 1, { duration: motion.durationMs / 2 }));
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => showFeedback(true)}
      onPressOut={() => showFeedback(false)}
      style={[style, feedbackStyle]}
    />
  );
}
