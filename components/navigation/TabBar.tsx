import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';

import { TabBarItem, type TabAppearance } from './TabBarItem';

const MIN_WIDTH_FOR_FULL_GUTTER = 360;

const TAB_APPEARANCES: Record<string, TabAppearance> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Earnings: { icon: 'wallet-outline', selectedIcon: 'wallet' },
  Job: { icon: 'briefcase-outline', selectedIcon: 'briefcase', isRaised: true },
  Support: { icon: 'help-buoy-outline', selectedIcon: 'help-buoy' },
  Profile: { icon: 'person-outline', selectedIcon: 'person' },
};

function getTabAppearance(routeName: string): TabAppearance {
  const appearance = TAB_APPEARANCES[routeName];
  if (!appearance) throw new Error(`TAB_APPEARANCES has no entry for routeName ${routeName}`);
  return appearance;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const { width } = useWindowDimensions();
  const sideMargin = width < MIN_WIDTH_FOR_FULL_GUTTER ? spacing.sm : spacing.gutter;
  const bottomMargin = Math.max(insets.bottom, spacing.md);

  function selectTab(route: Route<string>, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(route.name, route.params);
  }

  // The container is as tall as the raised tab and only the background is shorter, because Android
  // does not reliably deliver touches outside the bounds of a parent.
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent: { layout } }) =>
        reportLayout?.({ width: layout.width, height: layout.height + bottomMargin })
      }
      style={[styles.container, { left: sideMargin, right: sideMargin, bottom: bottomMargin }]}
    >
      <View style={styles.background}>
        <BlurView tint="dark" style={StyleSheet.absoluteFill} />
        <View style={styles.overlay} />
      </View>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          {...getTabAppearance(route.name)}
          label={route.name}
          badge={descriptors[route.key]?.options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBar,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  overlay: { flex: 1, backgroundColor: colors.tabBarOverlay },
});
