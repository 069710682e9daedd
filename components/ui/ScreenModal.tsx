import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/feedback/ToastHost';

interface ScreenModalProps {
  isVisible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * True from a blur while `isVisible` until the next focus. `useIsFocused` would also hide the
 * discard prompt of a form that is below the focused screen.
 */
function useHasLostFocus(isVisible: boolean): boolean {
  const navigation = useContext(NavigationContext);
  const [hasLostFocus, setHasLostFocus] = useState(false);

  useEffect(() => {
    if (!isVisible || navigation === undefined) {
      return undefined;
    }
    const unsubscribeBlur = navigation.addListener('blur', () => setHasLostFocus(true));
    const unsubscribeFocus = navigation.addListener('focus', () => setHasLostFocus(false));
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
      setHasLostFocus(false);
    };
  }, [isVisible, navigation]);

  return hasLostFocus;
}

/** A Modal that covers neither the toasts nor a screen that an alert opens. */
export function ScreenModal({
  isVisible,
  label,
  onClose,
  children,
}: ScreenModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const hasLostFocus = useHasLostFocus(isVisible);

  return (
    <Modal
      aria-label={label}
      visible={isVisible && !hasLostFocus}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
