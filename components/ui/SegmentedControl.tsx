import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  FIXED_SHAPE_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The fill of the segment while it is selected. */
  tone?: Tone;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isLarge?: boolean;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLarge = false,
  disabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  function renderSegment({ tone = 'primary', ...option }: SegmentOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const selectedFill = tone === 'neutral' ? colors.border : tones[tone].fill;
    const selectedColor = tone === 'neutral' ? 'default' : 'onAccent';
    const contentColor = isSelected ? selectedColor : 'secondary';

    return (
      <PressableScale
        key={option.value}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => selectValue(option.value)}
        style={[styles.target, isLarge && styles.largeTarget]}
      >
        <View
          style={[styles.segment, { backgroundColor: isSelected ? selectedFill : 'transparent' }]}
        >
          {option.icon && <Icon name={option.icon} color={contentColor} />}
          <AppText
            variant={isLarge ? 'button' : 'label'}
            color={contentColor}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </View>
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLarge && styles.largeTrack]}>
      {options.map(renderSegment)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.card },
  largeTrack: { backgroundColor: colors.page },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  largeTarget: { minHeight: sizes.row },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
