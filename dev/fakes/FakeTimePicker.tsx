import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing, textColors, typography } from '@/constants/theme';
import type { TimePickerProps } from '@/services/appServices';

import { DevButton } from './DevButton';

const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)$/;

function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Replaces the system time picker with a 24-hour text field. */
export function FakeTimePicker(props: TimePickerProps): ReactElement {
  const { title, initialMinutes, onConfirm, onCancel } = props;
  const [text, setText] = useState(formatMinutes(initialMinutes));
  const [error, setError] = useState<string>();

  function confirmTime(): void {
    const match = TIME_PATTERN.exec(text.trim());
    if (match) onConfirm(Number(match[1]) * 60 + Number(match[2]));
    else setError('Enter a time from 00:00 to 23:59');
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <AppText variant="heading">{title}</AppText>
          <TextInput
            accessibilityLabel="Time"
            autoFocus
            value={text}
            onChangeText={setText}
            onSubmitEditing={confirmTime}
            style={styles.input}
          />
          {error && <AppText color="danger">{error}</AppText>}
          <DevButton label="Confirm" isHighlighted onPress={confirmTime} />
          <DevButton label="Cancel" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  input: { ...typography.title, padding: spacing.sm, color: textColors.default },
});
