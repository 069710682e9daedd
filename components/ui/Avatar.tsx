import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, FIXED_SHAPE_FONT_SCALE, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';

// Hermes has no Intl.Segmenter. This matches a flag, or one code point followed by its combining
// marks, skin tone modifiers and zero-width-joiner sequences.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

interface AvatarProps {
  name: string;
  isLarge?: boolean;
  /** Shows a status dot in this tone. */
  statusTone?: Tone;
}

export function Avatar({ name, isLarge = false, statusTone }: AvatarProps): ReactElement {
  const initial = FIRST_GRAPHEME_PATTERN.exec(name.trim().toUpperCase())?.[0];

  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        color="onAvatar"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {initial}
      </AppText>
      {statusTone && (
        <View style={[styles.statusDot, { backgroundColor: tones[statusTone].fill }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.avatar,
  },
  large: { width: 64, height: 64, borderRadius: 32 },
  statusDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.headerGradient[0],
  },
});
