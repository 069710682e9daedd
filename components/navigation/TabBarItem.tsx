import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, FIXED_SHAPE_FONT_SCALE, radii, sizes, spacing, tones } from '@/constants/theme';
import type { IconName } from '@/types/icons';

export interface TabAppearance {
  icon: IconName;
  selectedIcon: IconName;
  isRaised?: boolean;
}

interface TabBarItemProps extends TabAppearance {
  label: string;
  badge?: number | string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  icon,
  selectedIcon,
  isRaised = false,
  label,
  badge,
  isSelected,
  onPress,
}: TabBarItemProps): ReactElement {
  const iconName = isSelected ? selectedIcon : icon;

  return (
    <PressableScale
      role="tab"
      aria-label={badge ? `${label}, ${badge} new` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isRaised && styles.raisedTab]}
    >
      <View>
        {isRaised ? (
          <View style={styles.raisedOutline}>
            <LinearGradient
              colors={colors.headerGradient}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.raisedButton}
            >
              {isSelected && <View style={styles.selectionRing} />}
              <Icon name={iconName} size={26} />
            </LinearGradient>
          </View>
        ) : (
          <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
            <Icon name={iconName} size={24} color={isSelected ? 'primary' : 'secondary'} />
          </View>
        )}
        {badge ? <CountBadge value={badge} /> : null}
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'default' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.tabBar,
    paddingBottom: 10,
  },
  raisedTab: { minWidth: sizes.control + 2 * spacing.xs },
  indicator: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    height: 32,
    marginBottom: spacing.xs,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: tones.primary.tint },
  raisedOutline: {
    padding: spacing.xs,
    borderRadius: sizes.control,
    backgroundColor: colors.tabBar,
  },
  raisedButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.control / 2,
  },
  selectionRing: {
    ...StyleSheet.absoluteFill,
    borderRadius: sizes.control / 2,
    borderWidth: 2,
    borderColor: tones.primary.text,
  },
});
