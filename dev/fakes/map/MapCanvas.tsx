import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { mapColors, mapStrokes } from '@/constants/mapStyle';
import type { SiteMapProps } from '@/services/appServices';
import {
  getOffsetMeters,
  NO_INSETS,
  type MapCamera,
  type MapSize,
} from '@/services/native/map/mapCamera';
import { SITE_PIN_HEIGHT, SITE_PIN_WIDTH, SitePin } from '@/services/native/map/SitePin';
import { WORKER_MARKER_SIZE, WorkerMarker } from '@/services/native/map/WorkerMarker';
import type { Coordinates } from '@/types/geo';

import { ScaleGrid } from './ScaleGrid';

interface MapCanvasProps {
  content: SiteMapProps;
  camera: MapCamera;
  size: MapSize;
}

export function MapCanvas({ content, camera, size }: MapCanvasProps): ReactElement {
  const { site, siteIcon, areaRadiusMeters, workerPosition, route, insets = NO_INSETS } = content;

  function projectPoint(point: Coordinates): { left: number; top: number } {
    const { east, north } = getOffsetMeters(camera.center, point);
    return {
      left: size.width / 2 + east / camera.metersPerDp,
      top: (insets.top + size.height - insets.bottom) / 2 - north / camera.metersPerDp,
    };
  }

  const sitePoint = projectPoint(site);
  const routeProps = {
    points: route?.points
      .map(projectPoint)
      .flatMap(({ left, top }) => [left, top])
      .join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <ScaleGrid
          origin={sitePoint}
          metersPerDp={camera.metersPerDp}
          size={size}
          bottomInset={insets.bottom}
        />
        {areaRadiusMeters !== undefined && (
          <Circle
            cx={sitePoint.left}
            cy={sitePoint.top}
            r={areaRadiusMeters / camera.metersPerDp}
            fill={mapColors.area}
            stroke={mapColors.route}
            strokeWidth={mapStrokes.areaWidth}
            strokeDasharray={mapStrokes.areaDashPattern}
          />
        )}
        {route && !route.isEstimate && (
          <Polyline
            {...routeProps}
            stroke={mapColors.routeCasing}
            strokeWidth={mapStrokes.routeCasingWidth}
          />
        )}
        {route && (
          <Polyline
            {...routeProps}
            testID={route.isEstimate ? 'map-estimated-route' : 'map-road-route'}
            stroke={mapColors.route}
            strokeWidth={mapStrokes.routeWidth}
            strokeDasharray={route.isEstimate ? mapStrokes.estimateDashPattern : undefined}
          />
        )}
      </Svg>
      {workerPosition && (
        <View
          style={[
            styles.workerMarker,
            projectPoint(workerPosition),
            { transform: [{ rotate: `${workerPosition.headingDegrees ?? 0}deg` }] },
          ]}
        >
          <WorkerMarker hasHeading={workerPosition.headingDegrees !== null} />
        </View>
      )}
      <View testID="map-site" style={[styles.sitePin, sitePoint]}>
        <SitePin icon={siteIcon} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  workerMarker: {
    position: 'absolute',
    marginLeft: -WORKER_MARKER_SIZE / 2,
    marginTop: -WORKER_MARKER_SIZE / 2,
  },
  sitePin: { position: 'absolute', marginLeft: -SITE_PIN_WIDTH / 2, marginTop: -SITE_PIN_HEIGHT },
});
