import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';

const ICON_SIZES = { small: 16, medium: 20, large: 24, hero: 32 } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: radii.badge },
  medium: { width: 40, height: 40, borderRadius: radii.tile },
  large: { width: 48, height: 48, borderRadius: radii.button },
  hero: { width: 72, height: 72, borderRadius: radii.chip },
});
