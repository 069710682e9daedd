import CheapRuler from 'cheap-ruler';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Marker, Polyline, type LatLng } from 'react-native-maps';

import { mapColors, mapStrokes } from '@/constants/mapStyle';
import type { SiteMapProps } from '@/services/appServices';
import type { Coordinates } from '@/types/geo';

import { SitePin } from './SitePin';
import { WorkerMarker } from './WorkerMarker';

const OUTLINE_SEGMENT_COUNT = 72;

interface MapOverlaysProps {
  content: SiteMapProps;
  metersPerDp: number;
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

// Google Maps cannot dash a circle's stroke, so the outline is a polyline.
function getAreaOutline(center: Coordinates, radiusMeters: number): LatLng[] {
  const ruler = new CheapRuler(center.lat, 'meters');
  return Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearing = (360 * index) / OUTLINE_SEGMENT_COUNT;
    const [lng, lat] = ruler.destination([center.lng, center.lat], radiusMeters, bearing);
    return toLatLng({ lat, lng });
  });
}

export function MapOverlays({ content, metersPerDp }: MapOverlaysProps): ReactElement {
  const { site, siteIcon, areaRadiusMeters, workerPosition, route } = content;
  // lineDashPattern is in meters on iOS and in physical pixels on Android.
  const dashUnitsPerDp = Platform.OS === 'ios' ? metersPerDp : PixelRatio.get();

  return (
    <>
      {areaRadiusMeters !== undefined && (
        <>
          <Circle
            center={toLatLng(site)}
            radius={areaRadiusMeters}
            fillColor={mapColors.area}
            strokeColor={mapColors.area}
          />
          <Polyline
            coordinates={getAreaOutline(site, areaRadiusMeters)}
            strokeColor={mapColors.route}
            strokeWidth={mapStrokes.areaWidth}
            lineCap="butt"
            lineDashPattern={mapStrokes.areaDashPattern.map((dp) => dp * dashUnitsPerDp)}
          />
        </>
      )}
      {route && (
        <Polyline
          // Android keeps a dash pattern after the prop is removed, so the line is remounted.
          key={route.isEstimate ? 'estimate' : 'road'}
          coordinates={route.points.map(toLatLng)}
          strokeColor={mapColors.route}
          strokeWidth={mapStrokes.routeWidth}
          lineCap="butt"
          lineDashPattern={
            route.isEstimate
              ? mapStrokes.estimateDashPattern.map((dp) => dp * dashUnitsPerDp)
              : undefined
          }
        />
      )}
      {workerPosition && (
        <Marker
          coordinate={toLatLng(workerPosition)}
          anchor={{ x: 0.5, y: 0.5 }}
          rotation={workerPosition.headingDegrees ?? 0}
          flat
          zIndex={1}
        >
          <WorkerMarker hasHeading={workerPosition.headingDegrees !== null} />
        </Marker>
      )}
      <Marker coordinate={toLatLng(site)} anchor={{ x: 0.5, y: 1 }} zIndex={2}>
        <SitePin icon={siteIcon} />
      </Marker>
    </>
  );
}
