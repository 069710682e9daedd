import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/theme';

interface ProgressBarProps {
  /** A fraction, clamped to the range 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 4, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: 4 },
});
