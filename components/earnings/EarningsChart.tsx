import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing, tones } from '@/constants/theme';
import type { Earnings } from '@/types/models';
import {
  formatBestBucket,
  formatChartSummary,
  getChartBars,
  type ChartBar,
} from '@/utils/earningsChart';
import type { PeriodUnit } from '@/utils/earningsPeriods';

export const CHART_HEIGHT = 124;
const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.62;
/** Keeps the first and the last label inside the chart. */
const SIDE_INSET = spacing.xs;
const LABEL_WIDTH = 64;
const LABEL_CHARACTER_WIDTH = 8;

interface EarningsChartProps {
  earnings: Earnings;
  unit: PeriodUnit;
  today: Date;
}

function renderLabel(text: string, { isToday }: ChartBar): ReactElement {
  return (
    <AppText
      variant="caption"
      color={isToday ? 'default' : 'secondary'}
      align="center"
      allowFontScaling={false}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

function createBarItem(bar: ChartBar, hasAmountLabel: boolean): barDataItem {
  const earningsColor = bar.isToday ? tones.primary.text : tones.primary.fill;
  return {
    value: bar.total,
    frontColor: bar.total === 0 ? colors.border : earningsColor,
    labelComponent: () => renderLabel(bar.axisLabel, bar),
    topLabelComponent: hasAmountLabel ? () => renderLabel(bar.amountLabel, bar) : undefined,
  };
}

/** Fits any bucket count without scrolling. Where amounts do not fit, it names the best bucket. */
export function EarningsChart({ earnings, unit, today }: EarningsChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const bars = getChartBars(earnings, unit, today);
  const columnWidth = (width - 2 * SIDE_INSET) / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barGap = columnWidth - barWidth;
  // Replaces initialSpacing, which the library sets on two nested views that may both apply it.
  const leadingSpacer = {
    value: 0,
    frontColor: 'transparent',
    barWidth: SIDE_INSET,
    spacing: barGap / 2,
  };
  const hasAmountLabels = bars.every(
    ({ amountLabel }) => amountLabel.length * LABEL_CHARACTER_WIDTH <= columnWidth,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatChartSummary(earnings, unit)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <View aria-hidden>
          {!hasAmountLabels && (
            <AppText
              variant="caption"
              color="secondary"
              align="center"
              allowFontScaling={false}
              style={styles.bestBucket}
            >
              {formatBestBucket(earnings, unit)}
            </AppText>
          )}
          <BarChart
            data={[leadingSpacer, ...bars.map((bar) => createBarItem(bar, hasAmountLabels))]}
            maxValue={Math.max(1, ...bars.map(({ total }) => total))}
            width={width}
            height={MAX_BAR_HEIGHT}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={Math.min(spacing.xs, barWidth / 2)}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={spacing.xl}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  label: { width: LABEL_WIDTH, alignSelf: 'center' },
  bestBucket: { position: 'absolute', width: '100%' },
});
