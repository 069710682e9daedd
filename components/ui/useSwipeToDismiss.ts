import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';

/** In dp. A shorter movement is a tap. */
const ACTIVATION_DISTANCE = 10;
const SWIPE_BY_DIRECTION = {
  up: { sign: -1, dismissDistance: 24 },
  down: { sign: 1, dismissDistance: 96 },
};
/** The release velocity extends a swipe by this much time, so that a short, fast one counts. */
const PROJECTION_SECONDS = 0.1;

interface SwipeToDismiss {
  gesture: PanGesture;
  /** Moves an Animated.View with the swipe. */
  swipeStyle: AnimatedStyle<ViewStyle>;
}

export function useSwipeToDismiss(direction: 'up' | 'down', onDismiss: () => void): SwipeToDismiss {
  const { sign, dismissDistance } = SWIPE_BY_DIRECTION[direction];
  const distance = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sign * distance.get() }],
  }));

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${direction}`)
    .activeOffsetY(sign * ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => distance.set(Math.max(0, sign * translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedDistance = sign * (translationY + velocityY * PROJECTION_SECONDS);
      if (isCompleted && projectedDistance >= dismissDistance) {
        scheduleOnRN(onDismiss);
      }
      // Also after a dismissal, which `onDismiss` may refuse.
      distance.set(withTiming(0, { duration: motion.durationMs }));
    });

  return { gesture, swipeStyle };
}
