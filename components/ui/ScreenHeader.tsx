import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { GradientHeader } from './GradientHeader';
import { IconButton } from './IconButton';

// The header does not scroll, so its height is limited to leave room for the content.
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: LIMITED_FONT_SCALE };

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered below the title row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <GradientHeader>
      <View style={styles.row}>
        {onBack && (
          <IconButton variant="header" icon="chevron-back" label="Back" onPress={onBack} />
        )}
        {onClose && <IconButton variant="header" icon="close" label="Close" onPress={onClose} />}
        {leading}
        <View style={styles.text}>
          <AppText role="heading" variant="title" {...TEXT_LIMITS} numberOfLines={children ? 1 : 2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="headerSubtitle" {...TEXT_LIMITS}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
