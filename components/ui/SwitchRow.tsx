import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, tones } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from '@/types/icons';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the platform's switch is smaller than 48 dp. */
export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              disabled={disabled}
              thumbColor={colors.switchThumb}
              trackColor={{ false: colors.controlOutline, true: tones.primary.fill }}
              ios_backgroundColor={colors.controlOutline}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
