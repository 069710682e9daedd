import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import type { TimeRange } from '@/types/models';
import { getRangeErrorMessage, setRangeBound } from '@/utils/workingHours';
import { formatRangeBound } from '@/utils/workingHoursFormats';

const BOUNDS = ['startMin', 'endMin'] as const;
const LABEL_BY_BOUND = { startMin: 'Start', endMin: 'End' };

interface TimeRangeRowProps {
  range: TimeRange;
  /** Starts at 1. It distinguishes the rows' accessible names. */
  rangeNumber: number;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
}

export function TimeRangeRow(props: TimeRangeRowProps): ReactElement {
  const { range, rangeNumber, onChange, onRemove } = props;
  const { TimePicker } = useServices();
  const [editedBound, setEditedBound] = useState<keyof TimeRange | null>(null);
  const errorMessage = getRangeErrorMessage(range);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {BOUNDS.map((bound) => (
          <PressableScale
            key={bound}
            aria-label={`${LABEL_BY_BOUND[bound]} of range ${rangeNumber}, ${formatRangeBound(range, bound)}`}
            onPress={() => setEditedBound(bound)}
            style={[styles.time, errorMessage !== null && styles.invalidTime]}
          >
            <AppText variant="caption" color="secondary">
              {LABEL_BY_BOUND[bound]}
            </AppText>
            <AppText variant="bodyStrong">{formatRangeBound(range, bound)}</AppText>
          </PressableScale>
        ))}
        <IconButton icon="trash-outline" label={`Remove range ${rangeNumber}`} onPress={onRemove} />
      </View>
      <FieldError message={errorMessage} />
      {/* iOS presents a modal over a sheet only when it is a descendant of that sheet. */}
      {editedBound !== null && (
        <TimePicker
          title={`${LABEL_BY_BOUND[editedBound]} time`}
          initialMinutes={range[editedBound]}
          onConfirm={(minutes) => {
            setEditedBound(null);
            onChange(setRangeBound(range, editedBound, minutes));
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  invalidTime: { borderColor: tones.danger.text },
});
