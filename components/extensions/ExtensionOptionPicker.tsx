import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, FIXED_SHAPE_FONT_SCALE, radii, spacing, tones } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { ExtensionOption } from '@/types/models';
import { formatMoney } from '@/utils/money';

interface ExtensionOptionPickerProps {
  options: ExtensionOption[];
  currency: string;
  selectedMinutes: number;
  disabled: boolean;
  onSelect: (minutes: number) => void;
}

export function ExtensionOptionPicker({
  options,
  currency,
  selectedMinutes,
  disabled,
  onSelect,
}: ExtensionOptionPickerProps): ReactElement {
  function selectOption(minutes: number): void {
    playSelectionHaptic();
    onSelect(minutes);
  }

  function renderOption({ minutes, charge }: ExtensionOption): ReactElement {
    const isSelected = minutes === selectedMinutes;
    const textColor = disabled && !isSelected ? 'secondary' : 'default';
    const chargeText = `+${formatMoney(charge, currency)}`;

    return (
      <PressableScale
        key={minutes}
        role="radio"
        aria-label={`${minutes} min, ${chargeText}`}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => selectOption(minutes)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {isSelected && (
          <View style={styles.checkmark}>
            <Icon name="checkmark-circle" color="primary" />
          </View>
        )}
        <AppText variant="display" color={textColor}>
          {minutes}
        </AppText>
        <AppText variant="secondary" color={textColor}>
          min
        </AppText>
        <AppText
          variant="label"
          color={isSelected ? 'primary' : 'secondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.charge}
        >
          {chargeText}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" aria-label="Extra time" style={styles.options}>
      {options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: {
    paddingVertical: spacing.gutter - 1,
    borderWidth: 2,
    borderColor: tones.primary.fill,
    backgroundColor: tones.primary.tint,
  },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  charge: { marginTop: spacing.sm },
});
