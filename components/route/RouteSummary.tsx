import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/utils/dateFormats';
import { formatDistance, formatDuration } from '@/utils/measurements';
import type { RouteProgress } from '@/utils/routeProgress';

const ETA_REFRESH_INTERVAL_MS = 10_000;
/** Below this, GPS error makes a distance and an ETA meaningless. */
const MIN_REMAINING_METERS = 30;

export function RouteSummary({ progress }: { progress: RouteProgress }): ReactElement {
  const { remainingMeters, remainingMinutes, isEstimate } = progress;
  const nowMs = useNow(ETA_REFRESH_INTERVAL_MS);

  if (remainingMeters < MIN_REMAINING_METERS) {
    return <AppText variant="title">You’re at the site</AppText>;
  }
  if (remainingMinutes === null) {
    return (
      <View accessible>
        <AppText variant="display">{formatDistance(remainingMeters)}</AppText>
        <AppText variant="secondary" color="warning">
          Direct distance · no route yet
        </AppText>
      </View>
    );
  }
  return (
    <View accessible>
      <View style={styles.figures}>
        <AppText variant="display">{formatDuration(remainingMinutes)}</AppText>
        <AppText variant="heading" color="label" style={styles.distance}>
          {formatDistance(remainingMeters)}
        </AppText>
        <AppText color="secondary">ETA {formatTime(addMinutes(nowMs, remainingMinutes))}</AppText>
      </View>
      {isEstimate && (
        <AppText variant="secondary" color="warning">
          Straight-line estimate
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  distance: { flexGrow: 1 },
});
