import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';

import { googleMapStyle, mapColors } from '@/constants/mapStyle';
import type { SiteMapProps } from '@/services/appServices';

import { getBuildSettings } from '../buildSettings';
import { getMapCamera, NO_INSETS, type MapSize } from './mapCamera';
import { MapOverlays } from './MapOverlays';

// At zoom level 0 the equator is 256 dp long.
const EQUATOR_METERS_PER_DP = 40_075_017 / 256;

function toGoogleCamera(latitude: number, longitude: number, metersPerDp: number): Camera {
  const latitudeScale = Math.cos((latitude * Math.PI) / 180);
  return {
    center: { latitude, longitude },
    zoom: Math.log2((EQUATOR_METERS_PER_DP * latitudeScale) / metersPerDp),
    heading: 0,
    pitch: 0,
  };
}

function GoogleMap({ content, size }: { content: SiteMapProps; size: MapSize }): ReactElement {
  const { cameraMode, insets = NO_INSETS, onPan, onTilesLoaded } = content;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { center, metersPerDp } = getMapCamera(content, size);

  useEffect(() => {
    if (!isReady || cameraMode === 'free') return;
    mapRef.current?.animateCamera(toGoogleCamera(center.lat, center.lng, metersPerDp));
  }, [isReady, cameraMode, center.lat, center.lng, metersPerDp, insets.top, insets.bottom]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleMapStyle}
      initialCamera={toGoogleCamera(center.lat, center.lng, metersPerDp)}
      // On Android, a padding change before onMapReady dereferences a null map.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoaded?.()}
      onPanDrag={() => onPan?.()}
    >
      <MapOverlays content={content} metersPerDp={metersPerDp} />
    </MapView>
  );
}

export function GoogleSiteMap(props: SiteMapProps): ReactElement {
  const [size, setSize] = useState<MapSize>();
  // The Maps SDK crashes without a key, so such a build behaves as if the tiles had failed.
  const { hasGoogleMapsKey } = getBuildSettings();

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={props.accessibilityLabel}
      pointerEvents={props.onPan ? 'auto' : 'none'}
      style={styles.map}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {hasGoogleMapsKey && size && <GoogleMap content={props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});
