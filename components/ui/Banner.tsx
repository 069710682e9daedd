import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  fontFamilies,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  tones,
  type Tone,
} from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** For the `banner` slot of Screen. It has its own margins, so an empty slot takes no space. */
export function Banner({ message, icon, tone = 'warning' }: BannerProps): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="status" style={styles.banner}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tones[tone].tint }]} />
      {icon && <Icon name={icon} size={16} color={tone} />}
      <AppText
        variant="secondary"
        color={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    // The tint is translucent, so an opaque base keeps the text legible over a map.
    backgroundColor: colors.page,
  },
  message: { flexShrink: 1, fontFamily: fontFamilies.medium },
});
