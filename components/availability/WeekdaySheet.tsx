import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { TimeRange } from '@/types/models';
import { toggleItem } from '@/utils/selection';
import { isValidRange, WEEKDAYS } from '@/utils/workingHours';
import { formatFullWeekday, formatWeekday } from '@/utils/workingHoursFormats';

import { TimeRangesEditor } from './TimeRangesEditor';

interface WeekdaySheetProps {
  weekday: number;
  ranges: TimeRange[];
  /** Called on every edit, so that dismissing the sheet loses no hours. */
  onChange: (weekdays: number[], ranges: TimeRange[]) => void;
  onClose: () => void;
}

export function WeekdaySheet(props: WeekdaySheetProps): ReactElement {
  const { weekday, ranges, onChange, onClose } = props;
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter((otherWeekday) => otherWeekday !== weekday);

  function finishEditing(): void {
    onChange(targetWeekdays, ranges);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={formatFullWeekday(weekday)}
      onClose={onClose}
      footer={
        <Button label="Done" disabled={!ranges.every(isValidRange)} onPress={finishEditing} />
      }
    >
      <TimeRangesEditor
        ranges={ranges}
        onChange={(nextRanges) => onChange([weekday], nextRanges)}
      />
      <SectionHeader title="Copy to other days" />
      <ChipGroup>
        {otherWeekdays.map((otherWeekday) => (
          <Chip
            key={otherWeekday}
            role="checkbox"
            label={formatWeekday(otherWeekday)}
            isSelected={targetWeekdays.includes(otherWeekday)}
            onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, otherWeekday))}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexBasis: '30%' },
});
