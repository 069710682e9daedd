import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { useSwipeToDismiss } from '@/components/ui/useSwipeToDismiss';
import { spacing } from '@/constants/theme';
import { dismissToast, useToastStore, type VisibleToast } from '@/stores/toastStore';

const TOAST_DURATION_MS = 6000;

function TimedToast({ id, onPress, ...content }: VisibleToast): ReactElement {
  const { gesture, swipeStyle } = useSwipeToDismiss('up', () => dismissToast(id));

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  function handlePress(): void {
    dismissToast(id);
    onPress?.();
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={swipeStyle}>
        <Toast {...content} onPress={handlePress} />
      </Animated.View>
    </GestureDetector>
  );
}

export function ToastHost(): ReactElement {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toasts.map((toast) => (
        <TimedToast key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
