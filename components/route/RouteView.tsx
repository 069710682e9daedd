import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { IconButton } from '@/components/ui/IconButton';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useRouteGuidance } from '@/hooks/jobs/useRouteGuidance';
import { useServices } from '@/hooks/useAppRuntime';
import type { SiteMapProps } from '@/services/appServices';
import { useConnectivityStore } from '@/stores/connectivityStore';
import type { RoutableJob } from '@/utils/jobState';
import { formatCoordinates } from '@/utils/measurements';

import { ArrivalControls } from './ArrivalControls';
import { MapFailureNotice } from './MapFailureNotice';
import { PositionNotice } from './PositionNotice';
import { RouteSummary } from './RouteSummary';
import { RouteTopBar } from './RouteTopBar';

export function RouteView({ job }: { job: RoutableJob }): ReactElement {
  const { SiteMap } = useServices();
  const insets = useSafeAreaInsets();
  const site = { lat: job.lat, lng: job.lng };
  const { position, progress, line } = useRouteGuidance(job.id, site);
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const [cameraMode, setCameraMode] = useState<SiteMapProps['cameraMode']>(
    job.state === 'en_route' ? 'follow' : 'overview',
  );
  const [overlayHeight, setOverlayHeight] = useState<number>(sizes.touchTarget);
  const [hasTiles, setHasTiles] = useState(false);
  const handleTilesLoaded = useCallback(() => setHasTiles(true), []);
  const isFollowing = cameraMode === 'follow';
  const paddingTop = insets.top + spacing.sm;
  // Deactivation rejects on Android once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, { paddingTop }]}>
        <View style={styles.map}>
          <SiteMap
            accessibilityLabel="Map of your route to the site"
            site={site}
            siteIcon={job.category.icon}
            workerPosition={position}
            route={line}
            cameraMode={cameraMode}
            insets={{ top: paddingTop + overlayHeight, bottom: radii.sheet }}
            onPan={() => setCameraMode('free')}
            onTilesLoaded={handleTilesLoaded}
          />
        </View>
        <View onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}>
          <RouteTopBar job={job} />
          <ConnectionBanner />
        </View>
        <View style={styles.mapControls}>
          {!hasTiles && <MapFailureNotice site={site} position={position} />}
          {hasTiles && position !== null && (
            <View style={styles.cameraButton}>
              <IconButton
                icon={isFollowing ? 'expand-outline' : 'locate'}
                label={isFollowing ? 'Show whole route' : 'Recenter on me'}
                onPress={() => setCameraMode(isFollowing ? 'overview' : 'follow')}
              />
            </View>
          )}
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {progress ? <RouteSummary progress={progress} /> : <PositionNotice />}
        <SummaryRow
          icon="location"
          tone="warning"
          title={job.addressFull ?? job.addressArea}
          // Tiles can fail after the first ones have loaded, and the map does not report that.
          subtitle={hasTiles && !isConnected ? formatCoordinates(site) : undefined}
        />
        <ArrivalControls job={job} position={position} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  mapArea: { flexGrow: 1 },
  // Extends under the panel's rounded corners.
  map: { ...StyleSheet.absoluteFill, bottom: -radii.sheet },
  mapControls: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  cameraButton: { alignSelf: 'flex-end', marginTop: 'auto' },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  panelContent: { gap: spacing.md, padding: spacing.gutter },
});
