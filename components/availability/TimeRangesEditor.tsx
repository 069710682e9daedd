import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import type { TimeRange } from '@/types/models';
import { MAX_RANGES_PER_DAY, suggestNextRange } from '@/utils/workingHours';

import { TimeRangeRow } from './TimeRangeRow';

interface TimeRangesEditorProps {
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export function TimeRangesEditor({ ranges, onChange }: TimeRangesEditorProps): ReactElement {
  function replaceRange(rangeIndex: number, nextRange: TimeRange): void {
    onChange(ranges.map((range, index) => (index === rangeIndex ? nextRange : range)));
  }

  function removeRange(rangeIndex: number): void {
    onChange(ranges.filter((_range, index) => index !== rangeIndex));
  }

  return (
    <>
      {ranges.length === 0 && (
        <Card>
          <SummaryRow icon="moon" tone="neutral" title="Day off" subtitle="No working hours" />
        </Card>
      )}
      {ranges.map((range, index) => (
        <TimeRangeRow
          key={index}
          range={range}
          rangeNumber={index + 1}
          onChange={(nextRange) => replaceRange(index, nextRange)}
          onRemove={() => removeRange(index)}
        />
      ))}
      <View style={styles.actions}>
        {ranges.length < MAX_RANGES_PER_DAY ? (
          <Button
            variant="text"
            icon="add"
            label="Add hours"
            onPress={() => onChange([...ranges, suggestNextRange(ranges)])}
          />
        ) : (
          <AppText variant="secondary" color="secondary">
            {`Up to ${MAX_RANGES_PER_DAY} ranges a day`}
          </AppText>
        )}
        {ranges.length > 0 && (
          <Button variant="text" label="Take day off" onPress={() => onChange([])} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
