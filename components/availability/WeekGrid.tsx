import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import type { TimeRange } from '@/types/models';
import { getWeekdayRanges, isValidRange, WEEKDAYS, type WeeklyHours } from '@/utils/workingHours';
import { formatFullWeekday, formatRanges, formatWeekday } from '@/utils/workingHoursFormats';

import { DayTimeline, TimelineAxis } from './DayTimeline';
import { WeekdaySheet } from './WeekdaySheet';

const NAME_COLUMN_WIDTH = 48;
const CHEVRON_COLUMN_WIDTH = 28;

interface WeekdayRowProps {
  weekday: number;
  ranges: TimeRange[];
  onPress: () => void;
}

function WeekdayRow({ weekday, ranges, onPress }: WeekdayRowProps): ReactElement {
  const isToday = weekday === new Date().getDay();
  const textColor = ranges.length === 0 ? 'secondary' : 'default';

  return (
    <PressableScale
      aria-label={`${formatFullWeekday(weekday)}, ${formatRanges(ranges)}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant="bodyStrong"
        color={isToday ? 'primary' : textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        style={styles.name}
      >
        {formatWeekday(weekday)}
      </AppText>
      <View style={styles.hours}>
        <DayTimeline ranges={ranges} />
        <AppText variant="caption" color={ranges.every(isValidRange) ? textColor : 'danger'}>
          {formatRanges(ranges)}
        </AppText>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" color="secondary" />
      </View>
    </PressableScale>
  );
}

interface WeekGridProps {
  weeklyHours: WeeklyHours;
  onChange: (weekdays: number[], ranges: TimeRange[]) => void;
}

export function WeekGrid({ weeklyHours, onChange }: WeekGridProps): ReactElement {
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  return (
    <Card style={styles.card}>
      <View style={styles.axis}>
        <TimelineAxis />
      </View>
      {WEEKDAYS.map((weekday) => (
        <WeekdayRow
          key={weekday}
          weekday={weekday}
          ranges={getWeekdayRanges(weeklyHours, weekday)}
          onPress={() => setEditedWeekday(weekday)}
        />
      ))}
      {editedWeekday !== null && (
        <WeekdaySheet
          weekday={editedWeekday}
          ranges={getWeekdayRanges(weeklyHours, editedWeekday)}
          onChange={onChange}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  axis: {
    marginStart: NAME_COLUMN_WIDTH,
    marginEnd: CHEVRON_COLUMN_WIDTH,
    marginBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.control },
  name: { width: NAME_COLUMN_WIDTH },
  hours: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  chevron: { width: CHEVRON_COLUMN_WIDTH, alignItems: 'flex-end' },
});
