import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { useRefreshControl } from './useRefreshControl';

// Measured from the caret, so it covers the rest of the focused field and its error text.
const CARET_MARGIN = 120;
const SHORT_WINDOW_CARET_MARGIN = 64;

interface ScreenProps {
  header?: ReactNode;
  banner?: ReactNode;
  children: ReactNode;
  /** Pinned above the keyboard, the home indicator and the tab bar. */
  footer?: ReactNode;
  /** Pass `false` when `children` contains its own list. `onRefresh` then has no effect. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  banner,
  children,
  footer,
  isScrollable = true,
  onRefresh,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(TabBarLayoutContext)?.height ?? insets.bottom;
  const caretMargin = useIsShortWindow() ? SHORT_WINDOW_CARET_MARGIN : CARET_MARGIN;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      {header}
      {banner}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={caretMargin + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.xs : spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? footerHeight : 0}
          style={styles.fill}
        >
          <View style={[styles.content, styles.fill]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ marginBottom: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
  },
});
