import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, textColors, typography } from '@/constants/theme';
import type { TimePickerProps } from '@/services/appServices';

// A fixed date, because today can lack an hour when the clocks go forward.
function toDate(minutes: number): Date {
  return new Date(2024, 0, 10, 0, minutes);
}

function toMinutes(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

// The library's Android component resets the dialog whenever a callback prop changes.
function AndroidTimeDialog({ initialMinutes, onConfirm, onCancel }: TimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toDate(initialMinutes),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => handleConfirm(toMinutes(date)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialMinutes]);

  return null;
}

function ToolbarButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

function IosTimeSheet({
  title,
  initialMinutes,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [date, setDate] = useState(toDate(initialMinutes));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <ToolbarButton label="Cancel" onPress={onCancel} />
            <Text accessibilityRole="header" style={styles.title}>
              {title}
            </Text>
            <ToolbarButton label="Done" onPress={() => onConfirm(toMinutes(date))} />
          </View>
          <DateTimePicker
            mode="time"
            display="spinner"
            themeVariant="dark"
            value={date}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSheet;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
  title: { ...typography.button, flex: 1, textAlign: 'center', color: textColors.default },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { ...typography.button, color: textColors.primary },
});
