import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenModal } from './ScreenModal';
import { useSwipeToDismiss } from './useSwipeToDismiss';

const DRAG_HANDLE_WIDTH = 36;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, a swipe, the backdrop, Android's back and VoiceOver's escape. */
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gesture, swipeStyle } = useSwipeToDismiss('down', onClose);

  return (
    <ScreenModal isVisible={isVisible} label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, swipeStyle]}
        >
          <GestureDetector gesture={gesture}>
            <View style={styles.header}>
              <View style={styles.dragHandle} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.section, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  dragHandle: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: DRAG_HANDLE_WIDTH,
    height: 4,
    marginLeft: -DRAG_HANDLE_WIDTH / 2,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
