import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, tones, typography } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { TimeRange } from '@/types/models';
import { getDurationMinutes, isValidRange } from '@/utils/workingHours';
import { formatHourOfDay } from '@/utils/workingHoursFormats';

const GRID_LINE_HOURS = [6, 12, 18];
const AXIS_HOURS = [0, ...GRID_LINE_HOURS, 24];
const NARROW_AXIS_HOURS = [0, 12, 24];
const AXIS_LABEL_WIDTH = 48;
const BAR_RADIUS = 5;

function toPercentOfDay(minutes: number): `${number}%` {
  return `${(minutes / minutesInDay) * 100}%`;
}

export function TimelineAxis(): ReactElement {
  const axisHours = useIsNarrowWindow() ? NARROW_AXIS_HOURS : AXIS_HOURS;

  return (
    <View aria-hidden style={styles.axis}>
      {axisHours.map((hour) => (
        <AppText
          key={hour}
          variant="caption"
          color="secondary"
          align="center"
          allowFontScaling={false}
          style={[styles.axisLabel, { start: toPercentOfDay(hour * minutesInHour) }]}
        >
          {formatHourOfDay(hour)}
        </AppText>
      ))}
    </View>
  );
}

export function DayTimeline({ ranges }: { ranges: TimeRange[] }): ReactElement {
  return (
    <View style={styles.track}>
      {GRID_LINE_HOURS.map((hour) => (
        <View
          key={hour}
          style={[styles.gridLine, { start: toPercentOfDay(hour * minutesInHour) }]}
        />
      ))}
      {ranges.filter(isValidRange).map((range, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              start: toPercentOfDay(range.startMin),
              width: toPercentOfDay(getDurationMinutes(range)),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginStart: -AXIS_LABEL_WIDTH / 2 },
  track: { height: 16, borderRadius: BAR_RADIUS, backgroundColor: colors.page, overflow: 'hidden' },
  gridLine: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.border },
  bar: {
    position: 'absolute',
    height: '100%',
    minWidth: 2,
    borderRadius: BAR_RADIUS,
    backgroundColor: tones.primary.fill,
  },
});
