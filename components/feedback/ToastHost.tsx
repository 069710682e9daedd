import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useSwipeToDismiss } from '@/components/ui/useSwipeToDismiss';
import { spacing } from '@/constants/theme';
import { dismissToast, useToastStore, type VisibleToast } from '@/stores/toastStore';

const TOAST_DURATION_MS = 6000;

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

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

function useIsTopmostHost(): boolean {
  const hostId = useId();

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
}

/** The app's root and each open modal mount one. Only the last one mounted shows the toasts. */
export function ToastHost(): ReactElement | null {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostHost();

  if (!isTopmost) {
    return null;
  }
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
